import type { ListDetail } from "@/lib/domain/entities";
import { buildDemoDataset } from "./demo-dataset";
import { buildExtremeDataset } from "./extreme-dataset";
import { generateSyntheticDataset, type SyntheticOptions } from "./synthetic-dataset";

export type DatasetOptions =
  { name: "empty" | "demo" | "extreme" } | ({ name: "synthetic" } & SyntheticOptions);

export function buildDataset(options: DatasetOptions, now: Date): Iterable<ListDetail> {
  if (options.name === "empty") return [];
  if (options.name === "synthetic") return generateSyntheticDataset(options, now);
  return options.name === "demo" ? buildDemoDataset(now) : buildExtremeDataset(now);
}
