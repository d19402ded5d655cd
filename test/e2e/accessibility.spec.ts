import { expect } from "@playwright/test";
import { findAccessibilityFaults } from "./support/accessibility-audit";
import { test } from "./support/preview";
import { showScene } from "./support/scene-steps";
import { SCENES } from "./support/scenes";

// "large" is the light theme with large text at 320 points, so the two cover both themes.
for (const appearanceName of ["dark", "large"]) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${appearanceName}/${sceneName} has no accessibility fault`, async ({ page }) => {
      await showScene(page, scene, appearanceName);
      await expect.poll(() => findAccessibilityFaults(page), { timeout: 5000 }).toEqual([]);
    });
  }
}

test("the audit reports each kind of fault", async ({ page }) => {
  await page.setContent(`<div id="root" style="background: #fff">
    <div tabindex="0" dir="auto" style="width: 20px; color: #ccc">Overflowing</div>
  </div>`);

  const faultKinds = (await findAccessibilityFaults(page)).map((fault) => fault.split(":")[0]);

  expect(faultKinds).toEqual([
    "control lacks a label or role",
    "target too small",
    "low contrast",
    "wrong font",
    "horizontal overflow",
  ]);
});
