/** The longest texts and largest amounts that the app accepts, beside the smallest. */
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import type { ListDetail } from "@/lib/domain/entities";
import * as limits from "@/lib/domain/limits";
import { buildSampleList, parseSampleItem } from "./sample-list";
import { createSeededRandom } from "./seeded-random";

function buildText(start: string, length: number): string {
  return start.padEnd(length, " with everything that a very large celebration needs").trim();
}

export function buildExtremeDataset(now: Date): ListDetail[] {
  const random = createSeededRandom(2);
  const largestItem = parseSampleItem("9999 pack Largest 1000000.00");
  return [
    buildSampleList(
      random,
      subDays(now, 1),
      { name: "W".repeat(limits.MAX_LIST_NAME_LENGTH), budget: 1 },
      [parseSampleItem("[x] Apple 0.01")],
    ),
    buildSampleList(
      random,
      subMinutes(now, 5),
      {
        name: buildText("Wedding", limits.MAX_LIST_NAME_LENGTH),
        type: "event",
        budget: limits.MAX_BUDGET,
        note: buildText("A note", limits.MAX_LIST_NOTE_LENGTH),
      },
      [
        {
          ...largestItem,
          name: buildText("Champagne", limits.MAX_ITEM_NAME_LENGTH),
          note: buildText("A note", limits.MAX_ITEM_NOTE_LENGTH),
          bought: true,
        },
        { ...largestItem, name: "W".repeat(limits.MAX_ITEM_NAME_LENGTH) },
        parseSampleItem("[x] Crème fraîche 🥛"),
      ],
    ),
  ];
}
