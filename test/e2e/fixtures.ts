import { test as base, expect } from "@playwright/test";
import { Operator } from "../../dev/automation/operator";
import { serve } from "../../dev/automation/serve";

export const test = base.extend({
  path: ["/?bare", { option: true }],
  site: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const site = await serve();
      await use(site.url);
      site.close();
    },
    { scope: "worker" },
  ],
  app: async ({ page, site, path, locale }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.goto(site + path);
    await use(await Operator.at(page, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

export const output = ({ page }, ch) =>
  page.evaluate((channel) => workbench.outputs()[channel], ch);

export const expectOn = (app, ch, on) =>
  expect.poll(async () => (await output(app, ch)).on, { intervals: [20] }).toBe(on);

export const received = ({ page }, op) =>
  page.evaluate(
    (wanted) =>
      workbench
        .received()
        .flatMap(({ at, message }) => (message.op === wanted ? { at, ...message } : [])),
    op,
  );

/** Every background colour drawn inside a tile. */
export const coloursOf = (tile) =>
  tile
    .locator("div")
    .evaluateAll((parts) => parts.map((part) => getComputedStyle(part).backgroundColor));
