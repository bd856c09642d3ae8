import { chromium } from "@playwright/test";
import { Operator } from "../dev/automation/operator";
import { serve } from "../dev/automation/serve";
import { tour } from "../dev/automation/tour";
import { chromiumOptions } from "./chromium";
import { runExpo } from "./expo-offline";

/** Stops of the tour, in the order in which the README shows them. */
const SHOWN = [
  "dark panel",
  "light dimmer",
  "dark reconnecting",
  "light edit-look",
  "light devices",
  "dark settings",
  "light weight",
  "dark firmware",
];

async function main(): Promise<void> {
  runExpo("dev", ["export", "--platform", "web"], "quiet");
  const [site, browser] = await Promise.all([serve(), chromium.launch(chromiumOptions())]);
  const open = async (
    path: string,
    width: number,
    height: number,
    colorScheme: "light" | "dark",
  ): Promise<Operator> => {
    const page = await browser.newPage({
      viewport: { width, height },
      colorScheme,
      hasTouch: true,
      locale: "en-GB",
    });
    await page.goto(site.url + path);
    return Operator.at(page);
  };
  const settled = async ({ page }: Operator, path?: string): Promise<Buffer> => {
    await page.waitForTimeout(600);
    return page.screenshot({ path });
  };

  const pictures = new Map<string, Buffer>();
  for (const scheme of ["dark", "light"] as const) {
    const app = await open("/?bare", 390, 760, scheme);
    await tour(app, async (stop) => {
      if (SHOWN.includes(`${scheme} ${stop}`))
        pictures.set(`${scheme} ${stop}`, await settled(app));
    });
  }
  const sheet = await browser.newPage({ viewport: { width: 1640, height: 1568 } });
  const images = SHOWN.map(
    (name) =>
      `<img style="border-radius:28px" src="data:image/png;base64,${pictures.get(name)?.toString("base64")}">`,
  );
  await sheet.setContent(
    `<body style="margin:16px;display:flex;flex-wrap:wrap;gap:16px;background:#6b6f74">${images.join("")}`,
  );
  await sheet.screenshot({ path: "docs/images/screens.png" });

  const bench = await open("/", 1440, 860, "dark");
  await bench.connect();
  for (const id of ["beacon", "cargo-light"]) await bench.tile(id).click();
  for (const name of ["Car", "CarPlay"])
    await bench.page.getByRole("radio", { name, exact: true }).click();
  await settled(bench, "docs/images/workbench.png");

  await browser.close();
  site.close();
}

void main();
