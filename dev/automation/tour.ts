import { SAMPLE_FILES } from "../workbench/sample-files";
import type { Operator } from "./operator";

type Look = (stop: string) => Promise<void>;

async function findAndPair(app: Operator, look: Look): Promise<void> {
  const { page, t } = app;
  await app.text(t("devices.empty")).waitFor();
  await look("empty");

  await page.evaluate(() => workbench.radio.set({ power: "off" }));
  await app.text(t("link.problems.off.title")).waitFor();
  await look("bluetooth-off");

  await page.evaluate(() => workbench.radio.set({ power: "on", permitted: false }));
  await app.scan();
  await app.text(t("link.problems.denied.title")).waitFor();
  await look("denied");

  await page.evaluate(() => workbench.radio.set({ permitted: true, pairing: "waiting" }));
  await app.scan();
  await app.row("Service van").waitFor();
  await look("scanning");

  await app.row("Service van").click();
  await app.text(t("link.pairingTitle")).waitFor();
  await look("pairing");

  await page.evaluate(() => workbench.radio.set({ pairing: "stale" }));
  await app.text(t("link.problems.stale-bond.title")).waitFor();
  await look("stale-bond");

  await page.evaluate(() => workbench.radio.set({ pairing: "accepted" }));
  await app.button(t("link.reconnect")).click();
  await app.tile("beacon").waitFor();
}

async function workThePanel(app: Operator, look: Look): Promise<void> {
  const { page, t } = app;
  for (const id of ["work-light-rear", "beacon", "fan-in", "cargo-lock"])
    await app.tile(id).click();
  await app.longPress("cargo-light");
  await app.button(t("common.percent", { value: 50 })).click();
  await look("dimmer");
  await app.button(t("common.done")).click();
  await page.getByTestId("weight-card").scrollIntoViewIfNeeded();
  await look("panel");

  await page.evaluate(() => {
    workbench.fault(1, "overcurrent");
    workbench.weigh(1800, 2000, 3500);
  });
  await app.text(t("panel.faults.overcurrent.name")).waitFor();
  await app.tile("side-light").click();
  await page.getByTestId("toast").waitFor();
  await look("fault");
  await page
    .getByTestId("toast")
    .evaluateAll((toasts) => toasts[0]?.querySelector("button")?.click());
  await page.evaluate(() => workbench.fault(1, "none"));
  await app.text(t("panel.faults.overcurrent.name")).waitFor({ state: "hidden" });

  await page.getByTestId("weight-card").click();
  await app.text(t("weight.front")).waitFor();
  await look("weight");
  await app.back();
}

async function editALook(app: Operator, look: Look): Promise<void> {
  const { page, t } = app;
  await app.button(t("panel.editButtons")).click();
  await look("edit-mode");
  await app.tile("fan-in").click();
  await page.getByRole("textbox", { name: t("appearance.label") }).fill("Roof fan");
  await page.getByRole("radio", { name: t("appearance.colours.green") }).click();
  await look("edit-look");
  await app.row(t("appearance.icon")).click();
  await look("icons");
  await page.getByRole("radio", { name: t("icons.names.fan"), exact: true }).click();
  await app.row(t("appearance.channel", { channel: 4 })).click();
  await look("channels");
  await app.button(t("common.cancel")).click();
  await app.button(t("appearance.save")).click();
  await app.button(t("common.done")).click();
}

async function visitSettings(app: Operator, look: Look): Promise<void> {
  const { page, t } = app;
  await app.openSettings();
  await look("settings");

  await app.row(t("link.info.title")).click();
  await look("connection");
  await app.back();

  await app.row(t("feedback.title")).click();
  await app.text(t("feedback.unavailable.title")).waitFor();
  await look("feedback");
  await app.back();

  await page.evaluate(() => workbench.phone.set({ gatewayWifi: "not joined" }));
  await app.row(t("settings.gatewayPage")).click();
  await app.text(t("gateway.unreachable")).waitFor();
  await look("gateway-unreachable");
  await page.evaluate(() => workbench.phone.set({ gatewayWifi: "joined" }));
  await app.button(t("common.retry")).click();
  await page.frameLocator("iframe").getByRole("heading").waitFor();
  await look("gateway");
  await app.back();

  await app.row(t("devices.forget")).click();
  await look("forget");
  await app.button(t("common.cancel")).click();
}

async function updateAndWalkAway(app: Operator, look: Look): Promise<void> {
  const { page, t } = app;
  await app.row(t("settings.firmware")).click();
  await app.chooseFile(t("firmware.choose"), "programmer.hex", SAMPLE_FILES["programmer.hex"]());
  await app.text(t("firmware.fileProblem")).waitFor();
  await look("firmware-refused");
  await app.chooseFile(
    t("firmware.choose"),
    "gateway-2.4.0.bin",
    SAMPLE_FILES["gateway-2.4.0.bin"](),
  );
  await app.text(t("firmware.steps.checked")).waitFor();
  await look("firmware-ready");
  await app.button(t("firmware.update")).click();
  await page.waitForFunction(
    () => Number(document.querySelector("[role=progressbar][aria-valuenow]")?.ariaValueNow) >= 20,
  );
  await look("firmware");

  await page.evaluate(() => {
    workbench.van.hangUp();
    workbench.inRange(false);
  });
  await look("firmware-failed");
  await app.back();
  await app.back();
  await page.getByTestId("weight-card").scrollIntoViewIfNeeded();
  await look("reconnecting");
  await page.evaluate(() => workbench.radio.set({ power: "off" }));
  await app.button(t("link.reconnect")).waitFor();
  await look("offline");
  await page.evaluate(() => workbench.radio.set({ power: "on" }));
  await app.back();
  await app.scan();
  await app.row("Motorhome").waitFor();
  await look("devices");
}

/** Walks from a fresh install through every screen and its main states, stopping to `look` at each. */
export async function tour(app: Operator, look: Look): Promise<void> {
  for (const leg of [findAndPair, workThePanel, editALook, visitSettings, updateAndWalkAway])
    await leg(app, look);
}
