/** Checks the size and the sources of the Hermes bundles that `npm run export:phones` writes. */
import assert from "node:assert/strict";
import { globSync, readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|scripts)\//;

for (const platform of ["ios", "android"]) {
  const [bundlePath] = globSync(`build/phones/**/${platform}/*.hbc`);
  assert(bundlePath, `Bundle not found: platform=${platform}`);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert(
    sources.includes("/index.tsx"),
    `Source map lacks the production entry: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert(
    size <= MAX_BUNDLE_BYTES,
    `Bundle too large: platform=${platform}, bytes=${size}, maximum=${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: bytes=${size}, module_count=${sources.length}`);
}
