import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { SCHEMES } from "../src/design-system/tokens/colours";
import { chromiumOptions } from "./chromium";

const { brand, onBrand } = SCHEMES.dark;
const mark = readFileSync("assets/identity/mark.svg", "utf8");

function badge(markPercent: number, background: string, radius = "0"): string {
  return `<div style="height:100vh;display:grid;place-items:center;color:${onBrand};background:${background};border-radius:${radius}">
    <div style="width:${markPercent}%;line-height:0">${mark}</div></div>`;
}

const HATCH = `<svg viewBox="0 0 2 2" style="display:block" fill="gray"><path d="M0 0h1L0 1zM2 0v1L1 2H0z"/></svg>`;

const PICTURES: ReadonlyArray<[path: string, size: number, html: string]> = [
  ["identity/icon.png", 1024, badge(68, brand)],
  // Android may crop an adaptive icon to a circle of 61 %, and tints this same picture for themes.
  ["identity/adaptive-icon.png", 1024, badge(48, "none")],
  ["identity/splash.png", 512, badge(68, brand, "28%")],
  ["identity/favicon.png", 64, badge(76, brand, "24%")],
  ["patterns/hatch.png", 18, HATCH],
  ["patterns/hatch@2x.png", 36, HATCH],
  ["patterns/hatch@3x.png", 54, HATCH],
];

chromium.launch(chromiumOptions()).then(async (browser) => {
  for (const [path, size, html] of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${html}</body>`);
    await page.screenshot({ path: `assets/${path}`, omitBackground: true });
  }
  await browser.close();
});
