import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { prebuildBeforeAll } from "../support/prebuild";

const INTERNET = "android.permission.INTERNET";

const outputDirectory = prebuildBeforeAll("android");
const getSourcePath = (path) => join(outputDirectory, "app/src", path);

function readPermissions(manifestPaths) {
  const tags = manifestPaths.flatMap(
    (path) => readFileSync(path, "utf8").match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
  const isRemoval = (tag) => tag.includes('tools:node="remove"');
  return {
    declared: tags.filter((tag) => !isRemoval(tag)).map(getName),
    removed: tags.filter(isRemoval).map(getName),
  };
}

function getEffectivePermissions(buildType, dependencyManifestPaths = []) {
  const appManifestPaths = ["main", buildType].map((sourceSet) =>
    getSourcePath(`${sourceSet}/AndroidManifest.xml`),
  );
  const { declared } = readPermissions([...appManifestPaths, ...dependencyManifestPaths]);
  const { removed } = readPermissions(appManifestPaths);
  return declared.filter((name) => !removed.includes(name));
}

test("the release build declares no permission", () => {
  expect(getEffectivePermissions("release")).toEqual([]);
});

test("every permission that a dependency adds is removed from the release build", () => {
  const manifestPaths = globSync("node_modules/**/src/{main,release}/AndroidManifest*.xml");

  expect(readPermissions(manifestPaths).declared).toContain(INTERNET);
  expect(getEffectivePermissions("release", manifestPaths)).toEqual([]);
});

test("the debug build keeps INTERNET, to reach Metro", () => {
  expect(getEffectivePermissions("debug")).toContain(INTERNET);
});

test.each([
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
])("the manifest sets %s", (attribute) => {
  expect(readFileSync(getSourcePath("main/AndroidManifest.xml"), "utf8")).toContain(attribute);
});

test.each(["cloud-backup", "device-transfer"])(
  "the %s rules exclude every storage domain",
  (section) => {
    const [, sectionXml] = readFileSync(
      getSourcePath("main/res/xml/data_extraction_rules.xml"),
      "utf8",
    ).split(section);
    const excludedDomains = [...sectionXml.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
      ([, domain]) => domain,
    );

    expect(excludedDomains).toEqual(["root", "file", "database", "sharedpref", "external"]);
  },
);
