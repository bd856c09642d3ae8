import { expect } from "@playwright/test";
import { SAMPLE_FILES } from "../../dev/workbench/sample-files";
import { expectOn, received, test } from "./fixtures";

const reword = ({ page }, from, to) =>
  page.evaluate(
    ([old, now]) =>
      workbench.loadLayout(
        workbench.van.spec.layoutText.replace('"v":7', '"v":8').replace(old, now),
      ),
    [from, to],
  );

test("a scan that finds nothing stops by itself and gives advice", async ({ app, page }) => {
  await page.evaluate(() => workbench.units.splice(0));
  await app.scan();
  await expect(app.text("Nothing found")).toBeVisible({ timeout: 20_000 });
  await expect(app.button("Scan")).toBeVisible();
});

test("Connection Information copies its report, with the last known values when offline", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.connect();
  await app.openSettings("Connection Information");
  await page.evaluate(() => workbench.radio.set({ power: "off" }));
  await expect(app.button("Identify")).toBeDisabled();
  await app.button("Copy").click();
  await expect(page.getByTestId("toast")).toContainText("Copied");
  const report = await page.evaluate(() => navigator.clipboard.readText());
  for (const line of [
    "Serial number: G1-004217",
    "Layout version: 7",
    "Connection state: Not connected",
    "MTU: 247",
    "Last error: Turn on Bluetooth.",
    "Link lost",
  ]) {
    expect(report).toContain(line);
  }
});

test("a saved row offers Disconnect and Forget", async ({ app, page }) => {
  await app.connect();
  await app.back();
  await app.button("Options for Service van").click();
  await app.button("Disconnect").click();
  await expect(app.row("Service van")).toContainText(/004217\s*Seen just now.*dBm/s);
  await app.button("Options for Service van").click();
  await app.button("Forget unit").click();
  await app.button("Forget").click();
  await page.reload();
  await expect(app.text("No units yet")).toBeVisible();
});

test("a minute out of range leaves stale weight and a Reconnect button that works", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.reload();
  await app.connect();
  await page.evaluate(() => workbench.inRange(false));
  await expect(page.getByTestId("link-state")).toHaveText("Reconnecting…");
  await expect(app.tile("beacon")).toBeDisabled();
  await page.clock.runFor(62_000);
  await expect(app.text("Last heard 1 min ago")).toBeVisible();
  await expect(page.getByTestId("weight-card")).toContainText("Stale · 1 min ago");
  await page.evaluate(() => workbench.inRange(true));
  await app.button("Reconnect").click();
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, Off");
});

test("with no cache, a bad layout names its cause and offers Retry", async ({ app, page }) => {
  await page.evaluate(() => workbench.loadLayout('{"v":7,"buttons":['));
  await app.scan();
  await app.row("Service van").click();
  await expect(app.text("It is not valid JSON")).toBeVisible();
  await page.evaluate(() =>
    workbench.loadLayout(workbench.van.spec.layoutText.replace('"toggle"', '"rotary"')),
  );
  await app.button("Retry").click();
  await expect(page.getByTestId(/^tile-/)).toHaveCount(11);
  await expect(app.text("Side light: unknown type")).toBeVisible();
});

test("a fault moves no tile, and stays in view while its tile is scrolled away", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await app.connect();
  const place = await app.tile("beacon").boundingBox();
  await page.evaluate(() => workbench.fault(0, "open"));
  await expect(app.tile("work-light-rear")).toHaveAccessibleName("Work light rear, Open circuit");
  expect(await app.tile("beacon").boundingBox()).toEqual(place);
  await app.tile("cargo-lock").scrollIntoViewIfNeeded();
  await expect(app.tile("work-light-rear")).not.toBeInViewport();
  await expect(app.text("Work light rear: Open circuit")).toBeInViewport();
});

test("an impossible weight is unavailable, and a vehicle without a scale has no card", async ({
  app,
  page,
}) => {
  await app.connect();
  await page.evaluate(() => workbench.weigh(-1, 0, 3500));
  await expect(page.getByTestId("weight-card")).toHaveText(/^WeightUnavailable\D*$/);
  await app.back();
  await app.connect("Boat");
  await expect(page.getByTestId("weight-card")).toHaveCount(0);
});

test("the editor explains bad input, and asks before it drops what was typed", async ({
  app,
  page,
}) => {
  await app.connect();
  await app.edit("beacon");
  await page.getByRole("textbox", { name: "Label" }).fill("x".repeat(25));
  await page.getByRole("textbox", { name: "Hex colour" }).fill("green");
  await expect(page.getByRole("alert")).toHaveText([/at most 24 characters/, /3 or 6 hex digits/]);
  await expect(app.button("Save")).toBeDisabled();
  await app.back();
  await app.button("Discard").click();
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, Off");
});

test("a reassigned button whose channel changed works again only after Keep, and Reset restores it", async ({
  app,
  page,
}) => {
  await app.connect();
  await app.edit("beacon");
  await app.row("Channel 2").click();
  await page.getByRole("radio", { name: "Channel 8" }).click();
  await app.button("Save").click();
  await reword(app, '"Heater"', '"Tipper"');
  await expect(app.tile("beacon")).toHaveAccessibleName("Beacon, Check");
  await app.tile("beacon").tap();
  await expect(page.getByRole("dialog")).toContainText(/Heater.*Tipper/);
  expect(await received(app, "set")).toEqual([]);
  await app.button("Keep").click();
  await app.tile("beacon").tap();
  await expectOn(app, 8, true);
  await app.edit("beacon");
  await app.button("Reset").click();
  await app.tile("beacon").tap();
  await expectOn(app, 2, true);
});

test("theme, language and Keep screen on apply at once and after a restart", async ({
  app,
  page,
}) => {
  await app.connect();
  await app.openSettings();
  await page.getByRole("switch", { name: "Keep screen on" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await page.reload();
  await expect(page.getByTestId("frame")).toHaveCSS("background-color", "rgb(15, 17, 19)");
  await expect(page.getByTestId("link-state")).toHaveText("Connecté · 12,6 V");
  expect(await page.evaluate(() => workbench.phone.state.keptAwake)).toBe(1);
});

test("feedback has link details only if the user adds them, and never claims to be sent", async ({
  app,
  page,
}) => {
  const composed = () => page.evaluate(() => workbench.phone.state.composed);
  await page.evaluate(() => workbench.phone.set({ mailAccount: true }));
  await app.connect();
  await app.openSettings("Send Feedback");
  await expect.poll(composed).toMatchObject({ body: expect.not.stringContaining("G1-004217") });
  await page.getByRole("switch", { name: "Add link details" }).click();
  await app.button("Open mail").click();
  await expect
    .poll(composed)
    .toMatchObject({ body: expect.stringContaining("Serial number: G1-004217") });
  await expect(page.getByRole("main")).not.toContainText(/\bsent\b/i);
});

test("a file that starts the app is checked, and comes back once a gateway is connected", async ({
  app,
  page,
}) => {
  await page.addInitScript(
    (bytes) => {
      Object.defineProperty(globalThis, "workbench", {
        set: ({ phone }) => phone.share("shared.bin", Uint8Array.from(bytes)),
      });
    },
    [...SAMPLE_FILES["small-2.4.1.bin"]()],
  );
  await page.reload();
  await expect(page.getByRole("listitem")).toContainText(["Waiting for a gateway", "File checked"]);
  await app.back();
  await app.scan();
  await app.row("Motorhome").click();
  await expect(app.text("Motorhome · G1-002954")).toBeVisible();
  await expect(app.button("Update")).toBeEnabled();
});

test("a whole update survives leaving its screen, and switching units asks first", async ({
  app,
  page,
}) => {
  await app.connect();
  await app.openSettings("Gateway firmware");
  await app.chooseFile("Choose file", "no extension", SAMPLE_FILES["gateway-2.4.0.bin"]());
  await app.button("Update").click();
  await expect(app.text(/kB\/s · \d+ s left/)).toBeVisible();
  await app.back();
  await app.back();
  await app.tile("beacon").tap();
  await expectOn(app, 2, true);
  await app.back();
  await app.row("Boat").click();
  await expect(page.getByRole("dialog")).toContainText("Leave the firmware update?");
  await app.button("Cancel").click();

  await app.row("Service van").click();
  await app.openSettings("Gateway firmware");
  await expect(page.getByRole("listitem", { name: "Reboot, in progress" })).toBeVisible({
    timeout: 60_000,
  });
  await expect(app.button("Cancel")).toHaveCount(0);
  await expect(app.text("Updated to 2.4.0")).toBeVisible();
  expect(await page.evaluate(() => workbench.van.flash.running.version)).toBe("2.4.0");
});
