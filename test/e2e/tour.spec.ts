import { expect } from "@playwright/test";
import axe from "axe-core";
import { tour } from "../../dev/automation/tour";
import { test } from "./fixtures";

/** Text that is cut short or runs off the screen, and controls smaller than a gloved finger. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const clipped = shown("[dir=auto]").filter(
    (node) =>
      node.scrollWidth > node.clientWidth + 1 ||
      node.scrollHeight > node.clientHeight * 1.3 ||
      node.getBoundingClientRect().right > innerWidth,
  );
  const small = shown("[role=button],[role=switch],[role=radio],[role=slider]").filter(
    (node) => Math.min(node.offsetWidth, node.offsetHeight) < 48,
  );
  return [
    ...clipped.map((node) => `clipped: ${node.textContent}`),
    ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`),
  ];
}

const SET_UPS = [
  ["a light phone", { colorScheme: "light" }],
  ["a dark tablet", { colorScheme: "dark", viewport: { width: 1024, height: 768 } }],
  [
    "a small phone in French at 200 % text",
    {
      colorScheme: "dark",
      viewport: { width: 360, height: 640 },
      locale: "fr-FR",
      path: "/?bare&textScale=2",
    },
  ],
];

for (const [name, options] of SET_UPS) {
  test.describe(name, () => {
    test.use(options);

    test("every screen is accessible and fits, and only the gateway's page is requested", async ({
      app,
      page,
      site,
    }) => {
      test.slow();
      const faults = [];
      const requests = new Set();
      page.on("request", (request) => requests.add(request.url()));
      await page.reload();
      await page.evaluate(axe.source);

      await tour(app, async (stop) => {
        const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
        const found = [
          ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
          ...(await page.evaluate(layoutFaults)),
        ];
        faults.push(...found.map((fault) => `${stop}: ${fault}`));
      });

      expect(faults).toEqual([]);
      // The app's own files, which a phone has inside the app.
      const own = [
        `${site}/?`,
        `${site}/_expo/`,
        `${site}/assets/`,
        `${site}/favicon.ico`,
        "blob:",
      ];
      expect([...requests].filter((url) => !own.some((start) => url.startsWith(start)))).toEqual([
        `${site}/gateway.html`,
      ]);
    });
  });
}
