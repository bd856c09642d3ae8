import { beforeEach, describe, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import { attemptTimes, CH, lose, relaunch, says, walkAway } from "./helpers";

let rig = new Rig();

describe("once connected", () => {
  beforeEach(async () => {
    rig = await Rig.connected();
    await rig.clock.advance(5000);
  });

  test("a lost link is tried every 3 s for 60 s, and then waits for the user", async () => {
    const attempts = attemptTimes(rig);
    const lostAt = rig.clock.now();
    walkAway(rig);
    expect([rig.phase, says(rig, "beacon")]).toEqual(["reconnecting", "Was off"]);
    expect(await rig.untilPhase("failed", 70_000)).toBe(60_000);
    rig.van.set({ inRange: true });
    await rig.clock.advance(30_000);
    expect(attempts.map((at) => at - lostAt)).toEqual(
      Array.from({ length: 20 }, (_, index) => index * 3000),
    );
    expect(rig.app.link.status).toEqual({ phase: "failed", problem: "unreachable" });
    expect(rig.app.linkLog.store.getState().entries[0]).toMatchObject({
      event: "missed",
      count: 20,
    });
  });

  test("a power cut is noticed by silence, long before the phone's stack reports it", async () => {
    rig.van.restart();
    expect(await rig.untilPhase("reconnecting")).toBeLessThanOrEqual(3600);
    expect(await rig.untilPhase("connected")).toBeLessThan(1000);
  });

  test("an app that thaws does not mistake its own freeze for silence", async () => {
    const attempts = attemptTimes(rig);
    rig.process.setMode("frozen");
    await rig.clock.advance(15_000);
    rig.process.setMode("running");
    await rig.clock.advance(1000);
    expect([rig.phase, attempts]).toEqual(["connected", []]);
  });

  test("an attempt that has reached the unit is not cut off by the next", async () => {
    const attempts = attemptTimes(rig);
    rig.radio.set({ pairing: "waiting" });
    rig.van.hangUp();
    await rig.clock.advance(20_000);
    rig.app.garage.open(rig.van.spec.id);
    rig.radio.set({ pairing: "accepted" });
    await rig.untilPhase("connected", 500);
    expect(attempts).toHaveLength(1);
  });

  test("coming to the foreground starts the attempts again", async () => {
    walkAway(rig);
    await rig.untilPhase("failed", 70_000);
    rig.van.set({ inRange: true });
    rig.phone.set({ inForeground: false });
    rig.phone.set({ inForeground: true });
    expect(await rig.untilPhase("connected")).toBeLessThan(500);
  });

  test("Bluetooth going off is named, and coming on reconnects", async () => {
    rig.radio.set({ power: "off" });
    await rig.clock.advance(100_000);
    expect(rig.app.link.status).toEqual({ phase: "failed", problem: "off" });
    rig.radio.set({ power: "on" });
    expect(await rig.untilPhase("connected")).toBeLessThan(500);
  });

  test("after Disconnect nothing reconnects by itself", async () => {
    rig.app.link.disconnect();
    rig.phone.set({ inForeground: false });
    rig.phone.set({ inForeground: true });
    await rig.clock.advance(10_000);
    expect([rig.phase, rig.van.lamps.getState().phones]).toEqual(["disconnected", 0]);
  });

  test.each(["running", "timers-stopped"])(
    "the link is given up after 30 s in the background (%s)",
    async (mode) => {
      rig.phone.set({ inForeground: false });
      rig.process.setMode(mode);
      expect(Math.floor((await rig.untilPhase("released")) / 1000)).toBe(30);
      expect(rig.van.isAdvertising).toBe(true);
      rig.process.setMode("running");
      rig.phone.set({ inForeground: true });
      expect(await rig.untilPhase("connected")).toBeLessThan(500);
    },
  );

  test("a claim keeps the link in the background until it is let go", async () => {
    const letGo = rig.app.claims.take();
    rig.phone.set({ inForeground: false });
    await rig.clock.advance(120_000);
    letGo();
    expect(await rig.untilPhase("released")).toBe(30_000);
  });

  test("with timers stopped, statuses fire time-outs and native events drive reconnection", async () => {
    rig.process.setMode("timers-stopped");
    rig.van.set({ ignoreCommands: true });
    rig.app.controls.toggle("beacon");
    expect(await rig.clock.until(() => rig.notices.length > 0)).toBeLessThanOrEqual(5000);
    walkAway(rig);
    await rig.clock.advance(20_000);
    rig.van.set({ inRange: true });
    await rig.untilPhase("connected", 1000);
    rig.van.hangUp();
    expect(await rig.untilPhase("connected")).toBeLessThan(500);
  });

  test("switching units carries nothing over from the last one", async () => {
    rig.van.outputs.drive(CH.lock, true);
    await rig.clock.advance(100);
    rig.app.layouts.refresh();
    rig.app.garage.open(rig.familyCar.spec.id);
    const { controls, panel, scale, linkLog, layouts } = rig.app;
    expect([
      controls.store.getState(),
      panel.store.getState().buttons,
      scale.store.getState(),
      linkLog.store.getState().entries,
    ]).toEqual([{}, [], { kind: "none" }, []]);
    expect(layouts.store.getState()).toEqual({ layout: null, fetch: { phase: "idle" } });
    await rig.untilLayout(rig.familyCar);
    expect([Object.keys(controls.store.getState()), rig.van.lamps.getState().phones]).toEqual([
      ["0", "1", "2", "3"],
      0,
    ]);
  });

  test("launch shows the cached panel with unknown states and connects, unless told not to", async () => {
    await relaunch(rig);
    expect([rig.phase, says(rig, "beacon")]).toEqual(["connecting", "Unknown"]);
    await rig.untilPhase("connected");
    rig.app.units.change(rig.van.spec.id, { autoConnect: false });
    await relaunch(rig);
    await rig.clock.advance(5000);
    expect(rig.phase).toBe("disconnected");
  });
});

describe("a first connection", () => {
  beforeEach(async () => {
    rig = await Rig.launched();
  });

  test.each([
    ["off", () => rig.radio.set({ power: "off" })],
    ["unsupported", () => rig.radio.set({ power: "unsupported" })],
    ["denied", () => rig.radio.set({ permitted: false })],
    ["pairing-refused", () => rig.radio.set({ pairing: "refused" })],
    ["pairing-refused", () => rig.radio.set({ pairing: "waiting" })],
    ["stale-bond", () => rig.radio.set({ pairing: "stale" })],
    ["newer-protocol", () => rig.van.set({ protocol: 2 })],
  ])("fails as %s without retrying or saving the unit", async (problem, arrange) => {
    arrange();
    await rig.clock.advance(10);
    const attempts = attemptTimes(rig);
    rig.app.garage.open(rig.van.spec.id);
    await rig.clock.advance(90_000);
    expect([rig.app.link.status, attempts.length, rig.app.units.all]).toEqual([
      { phase: "failed", problem },
      1,
      [],
    ]);
    expect(rig.van.lamps.getState().phones).toBe(0);
  });

  test("pairing survives the dialog taking the foreground for longer than 30 s", async () => {
    rig.radio.set({ pairing: "waiting" });
    rig.app.garage.open(rig.van.spec.id);
    await rig.untilPhase("pairing", 1000);
    rig.phone.set({ inForeground: false });
    await rig.clock.advance(45_000);
    rig.radio.set({ pairing: "accepted" });
    expect(await rig.untilPhase("connected")).toBeLessThan(200);
  });

  test("hello is repeated every second, and five unanswered ones end the attempt", async () => {
    const lost = lose(rig, /hello|^\p{Cc}/u, 10);
    const attempts = attemptTimes(rig);
    rig.app.garage.open(rig.van.spec.id);
    await rig.untilPhase("connected");
    expect([lost.length, Math.floor((attempts[1] - attempts[0]) / 1000)]).toEqual([10, 5]);
  });

  test("a scan keeps its rows in place, names them, and stops by itself", async () => {
    const { scanner } = rig.app;
    scanner.start();
    await rig.clock.advance(14_999);
    expect(
      scanner.store.getState().sightings.map(({ name, serialTail }) => `${name} ${serialTail}`),
    ).toEqual(["Service van 004217", "Family car 010386", "Crane truck 000593"]);
    await rig.clock.advance(1);
    expect(scanner.store.getState().status).toEqual({ phase: "finished" });
  });
});
