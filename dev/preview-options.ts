import type { Preferences } from "@/lib/domain/entities";
import type { Repository } from "@/lib/domain/repository";
import type { DatasetOptions } from "./sample-data/datasets";

export type RepositoryFault = "pending" | "error" | "corrupt" | "too_new";

/** Browser tests, screenshots and benchmarks assign this to `globalThis.steelcartPreview`. */
export type PreviewOptions = {
  dataset?: DatasetOptions;
  preferences?: Partial<Preferences>;
  /** Read at each call, so a fault can be switched on while the app runs. */
  faults?: Partial<Record<keyof Repository, RepositoryFault>>;
};

declare global {
  var steelcartPreview: PreviewOptions | undefined;
}
