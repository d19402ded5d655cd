import { test } from "./support/preview";
import { APPEARANCES, showScene } from "./support/scene-steps";
import { SCENES } from "./support/scenes";

for (const appearanceName of Object.keys(APPEARANCES)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`captures ${appearanceName}/${sceneName}`, async ({ page }) => {
      await showScene(page, scene, appearanceName);
      await page.screenshot({ path: `screenshots/${appearanceName}/${sceneName}.png` });
    });
  }
}
