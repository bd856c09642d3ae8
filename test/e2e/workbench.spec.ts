import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { generatedLayout } from "../../dev/vehicles/generated-layout";
import { test } from "./fixtures";

test.use({ path: "/", viewport: { width: 1500, height: 950 } });

const flip = (page, name) => page.getByRole("switch", { name, exact: true }).click();
const pick = (page, name) =>
  page.getByRole("complementary").getByRole("radio", { name, exact: true }).click();
const type = (page, name, text) => page.getByRole("textbox", { name }).fill(text);
const fact = (page, name) => page.getByRole("group", { name });

test("outputs, wall switches, faults and packets follow the connected vehicle", async ({
  app,
  page,
}) => {
  await app.connect("Family car");
  await app.tile("led-bar").click();
  await expect(page.getByTestId("output-0")).toContainText(/LED bar.*100 %/);
  await expect(page.getByTestId("packets")).toContainText(
    /←.{"ch":0,"on":true.*→.{"op":"set","ch":0/,
  );
  await flip(page, "Wall switch 2");
  await expect(app.tile("cool-box")).toHaveAccessibleName("Cool box, On");
  await app.button("Next fault on 2").click();
  await expect(app.tile("cool-box")).toHaveAccessibleName("Cool box, Overcurrent");
  await app.openSettings("Connection Information");
  await app.button("Identify").click();
  await expect(app.text("LED blinking")).toBeVisible();
});

test("radio, permission and pairing", async ({ app, page }) => {
  await flip(page, "Bluetooth off");
  await expect(app.text("Turn on Bluetooth.")).toBeVisible();
  await flip(page, "Bluetooth off");
  await expect(app.text("Turn on Bluetooth.")).toHaveCount(0);
  await flip(page, "Permission denied");
  await app.scan();
  await expect(app.button("Open settings")).toBeVisible();
  await flip(page, "Permission denied");

  await app.button("Park twenty more vans").click();
  await pick(page, "waiting");
  await app.scan();
  await expect(page.getByRole("button", { name: "Service van" })).toHaveCount(21);
  await app.row("004217").click();
  await app.button("Cancel").click();
  await pick(page, "refused");
  await app.row("004217").click();
  await expect(app.text("Pairing was refused")).toBeVisible();
  await pick(page, "stale");
  await app.button("Reconnect").click();
  await expect(app.text("The unit has forgotten this phone")).toBeVisible();
});

test("link profile, ignored commands, a drop at a byte, and range", async ({ app, page }) => {
  await pick(page, "iPhone");
  await type(page, "Drop at byte", "600");
  await app.connect();
  await flip(page, "Ignore commands");
  await app.tile("beacon").click();
  await expect(page.getByTestId("toast")).toContainText("No response");
  await app.openSettings("Connection Information");
  await expect(fact(page, "MTU, 185")).toBeVisible();
  await expect(app.text("Link lost")).toBeVisible();
  await flip(page, "Out of range");
  await expect(fact(page, "Connection state, Reconnecting…")).toBeVisible();
});

test("volts, scale, layout and power", async ({ app, page }) => {
  await pick(page, "Vehicle");
  await flip(page, "Silent scale");
  await app.connect();
  await expect(page.getByTestId("weight-card")).toContainText("Unavailable");
  await flip(page, "Silent scale");
  for (const [name, kg] of [
    ["Front", "1000"],
    ["Rear", "1200"],
    ["Limit", "2000"],
  ])
    await type(page, `${name}, kg`, kg);
  await expect(page.getByTestId("weight-card")).toContainText("Overweight by 200 kg");
  await type(page, "Vehicle volts", "11,2");
  await expect(page.getByTestId("link-state")).toHaveText("Connected · 11.2 V");

  await app.chooseFile("Load a layout file", "mine.json", Buffer.from(generatedLayout(5, 8)));
  await expect(page.getByTestId(/^tile-b\d/)).toHaveCount(5);
  await flip(page, "Stall layout reads");
  await type(page, "Layout version", "9");
  await expect(app.text("These buttons may be out of date")).toBeVisible({ timeout: 20_000 });
  await app.button("Cut the power").click();
  await expect(app.text("rebooting")).toBeVisible();
});

test("mail, music, Wi-Fi and the foreground", async ({ app, page }) => {
  await app.connect();
  await pick(page, "Phone");
  await app.touch("lift-up");
  await expect(page.getByTestId("output-9")).toContainText("100 %");
  await page.getByRole("switch", { name: "App in front" }).dispatchEvent("click");
  await expect(page.getByTestId("output-9")).toContainText("off");
  await app.fingers.up();

  for (const name of ["App in front", "Mail account", "Music playing", "Airplane mode"])
    await flip(page, name);
  await expect(page.getByRole("switch", { name: "Music playing" })).toBeChecked();
  await app.openSettings("Send Feedback");
  await expect(fact(page, "Mail composed, Auxhand feedback")).toBeVisible();
  await app.back();
  await app.row("Gateway configuration page").click();
  await expect(app.text("Join the gateway's Wi-Fi, then retry.")).toBeVisible();
  await flip(page, "Airplane mode");
  await pick(page, "silent");
  await app.button("Retry").click();
  await expect(app.text("Opening the gateway’s page…")).toBeVisible();
  await expect(app.button("Retry")).toBeVisible({ timeout: 15_000 });
});

test("sample firmware, the phone's battery and an image that crashes", async ({ app, page }) => {
  await app.connect();
  await pick(page, "Phone");
  await type(page, "Phone charge", "12");
  await pick(page, "Files");
  await flip(page, "New image crashes");
  await fact(page, "damaged.bin").getByRole("button", { name: "Share" }).click();
  await expect(app.text("It is damaged")).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    fact(page, "older-2.2.0.bin").getByRole("button", { name: "Download" }).click(),
  ]);
  await app.chooseFile(
    "Choose file",
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );
  await expect(
    page.getByRole("listitem", { name: "Phone battery, not met, 12 % · needs 20 %" }),
  ).toBeVisible();
  await expect(app.button("Update")).toBeDisabled();
  await pick(page, "Phone");
  await type(page, "Phone charge", "");
  await app.button("Update").click();
  await expect(page.getByRole("dialog")).toContainText("Install an older version?");
  await app.button("Install").click();
  await expect(app.text("went back to the old one")).toBeVisible({ timeout: 30_000 });
});

test("frame, text size and Reset", async ({ app, page }) => {
  await app.connect();
  await pick(page, "View");
  for (const choice of ["tablet", "landscape", "200 %"]) await pick(page, choice);
  expect(await page.getByTestId("device").boundingBox()).toMatchObject({
    width: 1024,
    height: 768,
  });
  await expect(app.text("380 kg payload left")).toHaveCSS("font-size", "32px");
  await app.button("Reset to a fresh install").click();
  await expect(app.text("No units yet")).toBeVisible();
});
