import { expect } from "@playwright/test";
import crane from "../../dev/vehicles/crane-truck.json";
import { received, test } from "./fixtures";

test.use({ path: "/", viewport: { width: 1500, height: 950 } });

for (const [platform, inGrid, perList] of [
  ["CarPlay", 6, 12],
  ["Android Auto", 2, 6],
]) {
  test.describe(platform, () => {
    const cell = (page, name) => page.getByTestId("head-unit").getByRole("button", { name });
    test.beforeEach(async ({ app, page }) => {
      await app.connect();
      for (const name of ["Car", platform])
        await page.getByRole("radio", { name, exact: true }).click();
    });

    test("all of 24 buttons can be pressed", async ({ app, page }) => {
      await page.evaluate((layout) => workbench.loadLayout(JSON.stringify(layout)), crane);
      for (const [index, { label, ch, type, icon, interlockGroup }] of crane.buttons.entries()) {
        if (index >= inGrid && (index - inGrid) % perList === 0) {
          if (index > inGrid) await cell(page, "Previous screen").click();
          await cell(page, `Buttons ${index + 1}–`).click();
        }
        await cell(page, new RegExp(`^${label}`)).click();
        if (icon === "lock") await cell(page, /^Lock$/).click();
        if (type === "momentary" && interlockGroup) await cell(page, /^Run$/).click();
        await expect
          .poll(async () => (await received(app, "set"))[index])
          .toMatchObject({ ch, on: true });
      }
      expect(await received(app, "hold")).toEqual([]);
      await expect(app.tile("deck-light")).toHaveAccessibleName("Deck light, 25 %");
      await expect(app.tile("right-leg-down")).toHaveAccessibleName("Right leg down, Hold");
    });

    test("a small layout can be seen as a list that follows the phone", async ({ app, page }) => {
      await page.evaluate(
        (layout) =>
          workbench.loadLayout(JSON.stringify({ ...layout, buttons: layout.buttons.slice(0, 4) })),
        crane,
      );
      await cell(page, "PTO").waitFor();
      await cell(page, "As a list").click();
      await app.tile("pto").click();
      await expect(cell(page, "PTO")).toHaveAccessibleName("PTO On");
    });
  });
}
