import { beforeEach, describe, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import { generatedLayout } from "../../dev/vehicles/generated-layout";
import { CH, relaunch, restyle, revise, says, walkAway } from "./helpers";

let rig = new Rig();
beforeEach(async () => {
  rig = await Rig.connected();
});

const snapshot = () => rig.app.layouts.store.getState();
const untilFailed = () => rig.clock.until(() => snapshot().fetch.phase === "failed");

describe("fetching", () => {
  test("an unchanged version is not fetched again, but Refresh always fetches", async () => {
    const asked = rig.hear("layout");
    await relaunch(rig);
    await rig.clock.advance(5000);
    expect([rig.phase, asked]).toEqual(["connected", []]);
    rig.app.layouts.refresh();
    await rig.untilLayout();
    expect(asked).toMatchObject([{ off: 0 }]);
  });

  test("a new version is fetched by itself, with its channels, and says what changed", async () => {
    revise(rig, (_, button) => {
      button("beacon").label = "Strobe";
      Object.assign(button("heater"), { id: "kettle", ch: 40 });
    });
    rig.van.outputs.drive(40, true);
    await rig.untilLayout();
    expect([says(rig, "kettle"), says(rig, "cargo-lock")]).toEqual(["On", "Unlocked"]);
    expect(rig.notices).toEqual([
      {
        kind: "layout-loaded",
        change: { version: 8, added: 1, removed: 1, changed: 1, rearranged: false },
      },
    ]);
  });

  test("a stalled read fails at 10 s, keeps the cache, and is not tried again unasked", async () => {
    rig.van.set({ stallLayout: true });
    revise(rig);
    await rig.clock.until(() => snapshot().fetch.phase === "fetching");
    expect(await untilFailed()).toBe(10_000);
    await rig.clock.advance(100);
    const asked = rig.hear("layout");
    await rig.clock.advance(30_000);
    expect([asked, snapshot().layout.version, rig.phase]).toEqual([[], 7, "connected"]);
    expect(rig.notices).toEqual([{ kind: "layout-failed", problem: { kind: "timed-out" } }]);
  });

  test.each([
    ["not-json", () => rig.van.loadLayout('{"v":8,"buttons":[')],
    ["damaged", () => rig.van.layoutFile.setState({ version: 8, crc: 1 })],
    ["too-many-buttons", () => rig.van.loadLayout(generatedLayout(257, 8))],
  ])("a layout that is %s keeps the cache and its overrides", async (kind, arrange) => {
    await restyle(rig, "beacon", { label: "Strobe" });
    arrange();
    await rig.clock.advance(30_000);
    expect(rig.notices).toMatchObject([{ kind: "layout-failed", problem: { kind } }]);
    expect([snapshot().layout.version, rig.app.panel.find("beacon").label]).toEqual([7, "Strobe"]);
  });

  test("a layout over 64 KiB is refused before a byte is read", async () => {
    rig.van.loadLayout(generatedLayout(4, 7).padEnd(65_537));
    rig.app.layouts.refresh();
    expect(await untilFailed()).toBeLessThan(100);
    expect(snapshot().fetch.problem).toEqual({ kind: "too-large", found: 65_537, limit: 65_536 });
  });

  test("a large layout loads over a slow link, going on from the bytes in hand", async () => {
    rig = await Rig.launched({
      profile: "slow",
      layoutText: generatedLayout(64, 1).replaceAll("Winch", "絞盤 🪝"),
    });
    const asked = rig.hear("layout");
    rig.van.set({ dropAtByte: 3000 });
    await rig.open(rig.van);
    expect(asked.length).toBeGreaterThan(3);
    expect(asked.filter(({ off }) => off === 0)).toHaveLength(1);
    expect(rig.app.panel.find("b63").label).toBe("絞盤 🪝 64");
  });

  test("a layout that changes in mid-fetch is read again from its start", async () => {
    rig.van.loadLayout(generatedLayout(64, 8));
    await rig.clock.until(() => snapshot().fetch.percent > 40);
    rig.van.loadLayout(generatedLayout(30, 9));
    await rig.untilLayout();
    expect(rig.app.panel.store.getState().buttons).toHaveLength(30);
    expect(rig.notices).toMatchObject([{ kind: "layout-loaded" }]);
  });
});

describe("overrides", () => {
  const overrideKeys = () =>
    [...rig.storage.entries.keys()].filter((key) => key.includes("/override/"));

  test("are made offline, survive refresh and restart, and leave the rest to the unit", async () => {
    walkAway(rig);
    await restyle(rig, "fan-in", { label: "Roof fan" });
    revise(rig, (_, button) =>
      Object.assign(button("fan-in"), { label: "Vent", colour: "#112233" }),
    );
    rig.van.set({ inRange: true });
    await relaunch(rig);
    await rig.untilLayout();
    expect(rig.app.panel.find("fan-in")).toMatchObject({ label: "Roof fan", colour: "#112233" });
    await rig.app.panel.reset("fan-in");
    expect([rig.app.panel.find("fan-in").label, overrideKeys()]).toEqual(["Vent", []]);
  });

  test("are deleted with their button, but not while it is only left out", async () => {
    await restyle(rig, "beacon", { label: "Strobe" });
    revise(rig, (_, button) => Object.assign(button("beacon"), { type: "rotary" }));
    await rig.untilLayout();
    expect([rig.app.panel.store.getState().leftOut, overrideKeys().length]).toEqual([
      [{ label: "Beacon", reason: "unknown-type" }],
      1,
    ]);
    revise(rig, (layout) => layout.buttons.splice(2, 1));
    await rig.untilLayout();
    expect(overrideKeys()).toEqual([]);
  });

  test("take type, interlock and lock status from the channel they are moved to", async () => {
    await restyle(rig, "beacon", { channel: CH.liftUp });
    await restyle(rig, "heater", { channel: CH.lock });
    await restyle(rig, "cargo-lock", { icon: "door" });
    expect(rig.app.panel.find("beacon")).toMatchObject({
      type: "momentary",
      interlockedWith: [CH.liftDown],
    });
    expect([rig.app.panel.find("heater").lock, rig.app.panel.find("cargo-lock").lock]).toEqual([
      true,
      true,
    ]);
  });

  test.each([{ label: "Dump valve" }, { type: "dimmer" }])(
    "stop working until kept when the target channel gets %o",
    async (change) => {
      await restyle(rig, "beacon", { channel: CH.sideLight });
      revise(rig, (_, button) => Object.assign(button("side-light"), change));
      await rig.untilLayout();
      expect([says(rig, "beacon"), rig.app.controls.toggle("beacon")]).toEqual(["Check", false]);
      const shown = rig.app.panel.find("beacon");
      revise(rig, (_, button) => Object.assign(button("side-light"), { label: "Tipper" }));
      await rig.untilLayout();
      expect(await rig.app.panel.keep(shown)).toBe(false);
      await rig.app.panel.keep(rig.app.panel.find("beacon"));
      rig.app.controls.toggle("beacon");
      await rig.clock.advance(100);
      expect(rig.van.outputs.get(CH.sideLight).on).toBe(true);
    },
  );
});
