import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { TYPE_SCALE } from "@/lib/theme/tokens";

// Without the extension, tailwind-merge takes `text-caption` for a colour.
const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] } },
});

export function mergeClassNames(...classValues: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classValues));
}
