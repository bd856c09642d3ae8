import { expect } from "@playwright/test";
import { pointIn } from "../../dev/automation/fingers";
import { sampleImage } from "../../dev/simulation/sample-image";
import { coloursOf, output, received, test } from "./fixtures";

test("1. Empty start", async ({ app }) => {
  await expect(app.text("No units yet — tap Scan near the vehicle.")).toBeVisible();
  await expect(app.button("Scan")).toBeVisible();
});

test("2. Bluetooth permission denied", async ({ app, page }) => {
  await page.evaluate(() => workbench.radio.set({ permitted: false }));
  await app.scan();
  await expect(app.text("Bluetooth permission is needed")).toBeVisible();
  await app.button("Open settings").click();
  expect(await page.evaluate(() => workbench.phone.state.openedSettings)).toBe("app");
});

test("3. Connect and load layout", async ({ app, page }) => {
  await app.connect("Family car");
  await expect(page.getByTestId(/^tile-/)).toContainText([
    "LED bar",
    "Reversing lights",
    "Cool box",
    "Boot light",
  ]);
  expect(await coloursOf(app.tile("led-bar"))).toContain("rgb(245, 166, 35)");
  expect(await coloursOf(app.tile("cool-box"))).toContain("rgb(20, 163, 160)");
});

test("4. Toggle", async ({ app }) => {
  await app.connect();
  await app.tile("beacon").tap();
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, On");
  expect(await received(app, "set")).toMatchObject([{ ch: 2, on: true, lvl: 100 }]);
  expect(await output(app, 2)).toEqual({ on: true, lvl: 100 });
});

test("5. No response", async ({ app, page }) => {
  await app.connect();
  await page.evaluate(() => workbench.ignoreCommands(true));
  await app.tile("beacon").tap();
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, Sending");
  await expect(page.getByTestId("toast")).toContainText(/No response.*Beacon/);
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, Off");
  expect(await received(app, "set")).toHaveLength(2);
});

test("6. Dimmer", async ({ app, page }) => {
  await app.connect();
  await app.longPress("cargo-light");
  const slider = page.getByRole("slider");
  const [from, to] = [await pointIn(slider, 0.95), await pointIn(slider, 0.4)];
  await app.fingers.down(from);
  await app.fingers.moveBy(to.x - from.x, 0, 90);
  await app.fingers.up();

  await expect(slider).toHaveAttribute("aria-valuenow", "40");
  await expect.poll(async () => (await received(app, "set")).at(-1)?.lvl).toBe(40);
  const sets = await received(app, "set");
  expect(sets.length).toBeGreaterThan(10);
  expect(sets.filter(({ at }, index) => at - sets[index - 10]?.at < 1000)).toEqual([]);
});

test("7. Edit appearance", async ({ app, page }) => {
  await app.connect();
  await app.edit("fan-in");
  await page.getByRole("textbox", { name: "Label" }).fill("Roof fan");
  await page.getByRole("textbox", { name: "Hex colour" }).fill("#2E7D32");
  await app.button("Save").click();
  await app.openSettings("Refresh layout");
  await expect(page.getByTestId("toast")).toContainText("Layout is up to date");
  await page.reload();
  await expect(app.tile("fan-in")).toHaveAccessibleName("Roof fan, Off");
  expect(await coloursOf(app.tile("fan-in"))).toContain("rgb(46, 125, 50)");
});

for (const [read, stallLayout, outcome] of [
  ["good", false, "Layout is up to date"],
  ["stalled", true, "Could not load the layout"],
]) {
  test(`8. Refresh offline, with a ${read} read`, async ({ app, page }) => {
    await app.connect();
    await page.evaluate((conditions) => workbench.van.set(conditions), { stallLayout });
    await page.evaluate(() => workbench.phone.set({ airplaneMode: true }));
    await app.openSettings("Refresh layout");
    await expect(page.getByTestId("toast")).toContainText(outcome, { timeout: 15_000 });
    await expect(app.row("Refresh layout")).toContainText("Version 7 · 12 buttons");
  });
}

test("9. Feedback without mail", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openSettings("Send Feedback");
  await expect(app.text("No mail account to write from")).toBeVisible();
  await app.button("Copy").click();
  await expect(page.getByTestId("toast")).toContainText("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    await page.getByTestId("feedback-text").textContent(),
  );
});

test("10. Weight", async ({ app, page }) => {
  await app.connect();
  await page.evaluate(() => workbench.weigh(1800, 2000, 3500));
  await expect(page.getByTestId("weight-card").getByText("Overweight by 300 kg")).toHaveCSS(
    "color",
    "rgb(185, 35, 24)",
  );
});

test("11. Firmware failure", async ({ app, page }) => {
  await app.connect();
  await page.evaluate(() => workbench.van.set({ dropAtByte: 100_000 }));
  await app.openSettings("Gateway firmware");
  await app.chooseFile(
    "Choose file",
    "update.bin",
    sampleImage({ version: "2.4.0", bodyBytes: 200_000 }),
  );
  await app.button("Update").click();
  await expect(page.getByRole("alert")).toContainText(/Update failed.*The link was lost/);
  await app.back();
  await app.row("Connection Information").click();
  await expect(page.getByRole("group", { name: "Connection state, Connected" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Firmware version, 2.3.1" })).toBeVisible();
});

test("12. Sounds and music", async ({ app, page }) => {
  await app.connect();
  await page.evaluate(() => workbench.phone.set({ musicPlaying: true }));
  await app.openSettings();
  await page.getByRole("switch", { name: "Button sounds" }).click();
  await app.back();
  await app.tile("beacon").tap();
  await expect
    .poll(() => page.evaluate(() => workbench.phone.state))
    .toMatchObject({ clicks: 1, musicPlaying: true });
});
