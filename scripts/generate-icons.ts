/** Renders every icon and splash image from assets/icon.svg. */
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { findChromiumPath } from "@/dev/browser/chromium";

const CART_ONLY = "#background { display: none }";

/** Android masks an adaptive icon to about two thirds of its size. */
const ADAPTIVE_CART = `${CART_ONLY} #cart { transform: scale(0.66); transform-origin: center }`;

const IMAGES = [
  { name: "icon", size: 1024, css: "" },
  { name: "logo", size: 228, css: "" },
  { name: "splash", size: 768, css: CART_ONLY },
  { name: "adaptive-background", size: 432, css: "#cart { display: none }" },
  { name: "adaptive-foreground", size: 432, css: ADAPTIVE_CART },
  {
    name: "adaptive-monochrome",
    size: 432,
    css: `${ADAPTIVE_CART} #cart { fill: white; stroke: white }`,
  },
];

async function generateIcons(): Promise<void> {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { name, size, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
