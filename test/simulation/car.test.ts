import { afterEach, beforeEach, describe, expect, test } from "vitest";
import glyphs from "../../assets/icons/glyphs.json";
import { Rig } from "../../dev/rig";
import { generatedLayout } from "../../dev/vehicles/generated-layout";
import { en } from "../../src/i18n/en";
import { CH, restyle, revise, walkAway } from "./helpers";

let rig = new Rig();
const titles = () => rig.car.top.items.map(({ title }) => title);
const item = (title) => rig.car.top.items.find((candidate) => candidate.title === title);
const output = (ch) => rig.van.outputs.get(ch);

async function press(...path) {
  for (const title of path) {
    rig.car.press(item(title).press);
    await rig.clock.advance(200);
  }
}

/** Goes to whichever screen holds the button, and presses it. */
async function operate(title) {
  for (const opener of titles().filter((name) => /^(More|Buttons)/.test(name))) {
    if (item(title)) break;
    await press(opener);
    if (!item(title)) rig.car.back();
    await rig.clock.advance(0);
  }
  await press(title);
}

describe.each([
  ["carPlay", 95],
  ["androidAuto", 35],
])("%s", (platform, mostShown) => {
  async function plugIn() {
    rig.car.plugIn(platform);
    await rig.clock.advance(0);
  }
  beforeEach(async () => {
    rig = await Rig.connected();
  });
  afterEach(() => expect(rig.car.store.getState().violation).toBeNull());

  test("the first frame has the phone's labels, colours, states and faults", async () => {
    await restyle(rig, "beacon", { label: "Strobe", colour: "#2E7D32", icon: "hazard" });
    rig.van.outputs.drive(CH.beacon, true);
    rig.van.outputs.setFault(CH.sideLight, "open");
    rig.van.outputs.setFault(CH.lock, "open");
    await rig.clock.advance(100);
    await plugIn();
    expect(item("Strobe").icon).toEqual({
      codePoint: glyphs["hazard-lights"],
      colour: "#FFFFFF",
      background: "#2E7D32",
    });
    expect([item("Side light").icon.codePoint, rig.car.top.items.at(-1).icon.codePoint]).toEqual([
      glyphs.alert,
      glyphs.alert,
    ]);
  });

  test("a dimmer steps by 25 from wherever it is", async () => {
    rig.van.outputs.drive(CH.workLight, true, 40);
    await rig.clock.advance(100);
    await plugIn();
    const levels = [];
    for (let step = 0; step < 5; step++) {
      await press("Work light rear");
      levels.push(output(CH.workLight).on ? output(CH.workLight).lvl : 0);
    }
    expect(levels).toEqual([50, 75, 100, 0, 25]);
  });

  test("a lock asks in both directions, and does what was asked even if the state changed", async () => {
    await plugIn();
    await operate("Cargo lock");
    expect([rig.car.top.title, output(CH.lock).on]).toEqual(["Lock Cargo lock?", false]);
    rig.van.outputs.drive(CH.lock, true);
    await rig.clock.advance(100);
    await press("Lock", "Cargo lock");
    expect([rig.car.top.title, output(CH.lock).on]).toEqual(["Unlock Cargo lock?", true]);
    await press("Cancel");
    expect(output(CH.lock).on).toBe(true);
  });

  test("a button that the user gave the lock icon asks too", async () => {
    await restyle(rig, "beacon", { icon: "lock" });
    await plugIn();
    await press("Beacon");
    expect([rig.car.top.kind, output(CH.beacon).on]).toEqual(["alert", false]);
  });

  test("a lift asks, then runs for half a second even if the app freezes", async () => {
    await plugIn();
    await operate("Lift up");
    await press("Run");
    expect(output(CH.liftUp).on).toBe(true);
    rig.process.setMode("frozen");
    await rig.clock.advance(300);
    expect(output(CH.liftUp).on).toBe(false);
  });

  test("a question is withdrawn when its button is redefined", async () => {
    await plugIn();
    await operate("Cargo lock");
    revise(rig, (_, button) => Object.assign(button("cargo-lock"), { ch: 30 }));
    await rig.untilLayout();
    expect(rig.car.top.kind).toBe("grid");
  });

  test("an unanswered press says No response, and no click sounds while the car is there", async () => {
    rig.app.preferences.change({ sounds: true });
    rig.van.set({ ignoreCommands: true });
    await plugIn();
    await press("Beacon");
    rig.app.cues.switched({ soundOn: true }, "on");
    await rig.clock.advance(3000);
    expect([rig.car.top.title, rig.phone.state.clicks, rig.phone.state.mixingSession]).toEqual([
      "No response · Beacon",
      0,
      false,
    ]);
    rig.car.plugIn(null);
    expect([rig.phone.state.mixingSession, rig.app.claims.all]).toEqual([true, []]);
  });

  test("a failed press on the phone stays on the phone, and the car's own notice goes by itself", async () => {
    rig.van.set({ ignoreCommands: true });
    await plugIn();
    rig.app.controls.toggle("heater");
    await rig.clock.advance(3100);
    await press("Beacon");
    await rig.clock.until(() => rig.car.top.kind === "alert");
    expect(await rig.clock.until(() => rig.car.top.kind === "grid")).toBe(7000);
  });

  test("a link that drops again and again never uses up the templates", async () => {
    await plugIn();
    for (let drop = 0; drop < 12; drop++) {
      walkAway(rig);
      await rig.clock.advance(100);
      expect(titles()[0]).toBe("Reconnecting…");
      rig.van.set({ inRange: true });
      await rig.untilPhase("connected");
      expect(rig.car.top.kind).toBe("grid");
    }
  });

  test("past the platform's room it says how many are not shown, and an empty layout says so", async () => {
    await plugIn();
    rig.van.loadLayout(generatedLayout(256, 8));
    await rig.untilLayout();
    await press(titles().at(-1));
    expect(titles().at(-1)).toBe(`${256 - mostShown} more not shown`);
    rig.van.loadLayout(generatedLayout(0, 9));
    await rig.untilLayout();
    expect(titles()).toEqual(["This layout has no buttons"]);
  });

  test("started by the car with no screen and no timers, it connects to the last gateway and stays", async () => {
    await rig.open(rig.familyCar);
    await rig.kill();
    rig.phone.set({ inForeground: false });
    rig.process.setMode("timers-stopped");
    rig.car.plugIn(platform);
    await rig.launch();
    await rig.clock.advance(90_000);
    await press("Beacon");
    expect([rig.car.top.title, output(CH.beacon).on]).toEqual(["Service van", true]);
  });

  test("it never takes the link from an open unit, but offers to", async () => {
    await rig.open(rig.familyCar);
    await plugIn();
    await rig.clock.advance(10_000);
    expect(titles()).toEqual(["Family car is a control unit", "Connect to Service van"]);
    await press("Connect to Service van");
    await rig.untilLayout();
    expect(rig.car.top.kind).toBe("grid");
  });

  test("with no gateway it says so", async () => {
    rig = await Rig.launched();
    await plugIn();
    expect(titles()).toEqual(["No gateway is set up"]);
  });
});

test("none of the car's words sends the driver to the phone", () => {
  expect(JSON.stringify(en.car)).not.toMatch(/phone|settings|tap /i);
});
