import { beforeEach, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import { CH, inject, lose, says, text } from "./helpers";

let rig = new Rig();
let sets = [];
beforeEach(async () => {
  rig = await Rig.connected();
  sets = rig.hear("set");
});

test("a tap shows as pending at once, and as on when the unit confirms it", async () => {
  rig.app.controls.toggle("beacon");
  expect(says(rig, "beacon")).toBe("Sending");
  await rig.clock.advance(100);
  expect(sets).toMatchObject([{ ch: CH.beacon, on: true, lvl: 100 }]);
  expect(says(rig, "beacon")).toBe("On");
});

test("an unanswered command is retried once with its seq, then named and reverted at 3 s", async () => {
  rig.van.set({ ignoreCommands: true });
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(2999);
  expect(says(rig, "beacon")).toBe("Sending");
  await rig.clock.advance(1);
  expect(says(rig, "beacon")).toBe("Off");
  expect(rig.notices).toEqual([{ kind: "no-response", labels: ["Beacon"] }]);
  expect(rig.phone.state.lastHaptic).toBe("failure");
  await rig.clock.advance(5000);
  expect(sets.map(({ seq, at }) => [seq, at - sets[0].at])).toEqual([
    [sets[0].seq, 0],
    [sets[0].seq, 1500],
  ]);
});

test("a retry whose first try had arrived does not undo a wall switch", async () => {
  lose(rig, /^{"ch".*"seq"/, 1);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(500);
  rig.van.outputs.drive(CH.beacon, false);
  await rig.clock.advance(2000);
  expect(sets).toHaveLength(2);
  expect([rig.van.outputs.get(CH.beacon).on, says(rig, "beacon")]).toEqual([false, "Off"]);
});

test("a newer command cancels the retry of an older one", async () => {
  lose(rig, /"op":"set"/, 1);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(300);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(4000);
  expect(sets).toMatchObject([{ on: false, lvl: 0 }]);
  expect(rig.notices).toEqual([]);
});

test("an ON cancels the retry of another ON in its interlock group", async () => {
  lose(rig, /"op":"set"/, 1);
  rig.app.controls.toggle("fan-in");
  await rig.clock.advance(300);
  rig.app.controls.toggle("fan-out");
  await rig.clock.advance(4000);
  expect([says(rig, "fan-in"), says(rig, "fan-out")]).toEqual(["Off", "On"]);
});

test("an interlock and a wall switch show as soon as the unit reports them", async () => {
  rig.van.outputs.drive(CH.fanIn, true);
  await rig.clock.advance(30);
  expect(says(rig, "fan-in")).toBe("On");
  rig.app.controls.toggle("fan-out");
  await rig.clock.advance(60);
  expect([says(rig, "fan-in"), says(rig, "fan-out")]).toEqual(["Off", "On"]);
});

test("channels do not wait for each other's answers", async () => {
  lose(rig, /"ch":2,/);
  rig.app.controls.toggle("beacon");
  rig.app.controls.toggle("heater");
  await rig.clock.advance(60);
  expect([says(rig, "beacon"), says(rig, "heater")]).toEqual(["Sending", "On"]);
});

test("a refusal gives the fault as its reason and is not retried", async () => {
  rig.van.outputs.setFault(CH.beacon, "overcurrent");
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(4000);
  expect(sets).toHaveLength(1);
  expect(rig.notices).toEqual([{ kind: "refused", label: "Beacon", fault: "overcurrent" }]);
  expect(says(rig, "beacon")).toBe("Overcurrent");
});

test("a fault without a known name shows as a fault, from a state and from a status", async () => {
  rig.van.outputs.setFault(CH.beacon, "overheated");
  await rig.clock.advance(30);
  expect(says(rig, "beacon")).toBe("Fault");
  await rig.clock.advance(2000);
  expect(says(rig, "beacon")).toBe("Fault");
});

test("an answer after the time-out still updates the tile", async () => {
  rig.van.set({ ignoreCommands: true });
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(3100);
  await inject(rig, `{"ch":2,"on":true,"lvl":100,"fault":"none","seq":${sets[0].seq}}`);
  expect(says(rig, "beacon")).toBe("On");
});

test("an answer with another level is no refusal, and an err is one", async () => {
  rig.van.set({ ignoreCommands: true });
  rig.app.controls.setLevel("cargo-light", 43);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(30);
  await inject(
    rig,
    `{"ch":3,"on":true,"lvl":40,"fault":"none","seq":${sets[0].seq}}`,
    `{"t":"err","code":"busy","seq":${sets[1].seq}}`,
  );
  expect(says(rig, "cargo-light")).toBe("40 %");
  expect(rig.notices).toEqual([{ kind: "rejected", label: "Beacon", code: "busy" }]);
});

test("a lost notification heals with the next status, and a replayed status changes nothing", async () => {
  const old = lose(rig, /"status"/, 1);
  await rig.clock.until(() => old.length > 0);
  lose(rig, /^{"ch"/);
  rig.van.outputs.drive(CH.beacon, true);
  await rig.clock.advance(500);
  expect(says(rig, "beacon")).toBe("Off");
  await inject(rig, ...old);
  expect(says(rig, "beacon")).toBe("On");
});

test("malformed and unknown messages are dropped without ending the link", async () => {
  await inject(
    rig,
    "{not json",
    '{"ch":99,"on":true,"lvl":1}',
    '{"t":"weather"}',
    Uint8Array.of(9),
    new Uint8Array(),
  );
  expect(rig.phase).toBe("connected");
  const logged = rig.app.linkLog.store
    .getState()
    .entries.filter(({ event }) => event === "malformed");
  expect(logged.map(({ detail, count }) => [detail, count])).toEqual([
    ["packet", 2],
    ["ch", 1],
    ["JSON", 1],
  ]);
});

test("a lost link ends pending commands under one notice, and nothing is restored after it", async () => {
  rig.app.controls.toggle("beacon");
  rig.app.controls.toggle("heater");
  rig.van.hangUp();
  await rig.clock.advance(10_000);
  expect(rig.notices).toEqual([{ kind: "no-response", labels: ["Beacon", "Heater"] }]);
  expect([rig.phase, sets]).toEqual(["connected", []]);
});

test("no retry leaves after a long freeze", async () => {
  lose(rig, /"op":"set"/, 1);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(100);
  rig.process.setMode("frozen");
  await rig.clock.advance(20_000);
  rig.process.setMode("running");
  await rig.clock.advance(3000);
  expect([rig.phase, sets]).toEqual(["connected", []]);
  expect(rig.notices).toMatchObject([{ kind: "no-response" }]);
});

test("a write that hangs holds the next command up for a second at most", async () => {
  const write = rig.link.writeCommand;
  rig.link.writeCommand = () => {
    rig.link.writeCommand = write;
    return new Promise(() => {});
  };
  rig.app.controls.toggle("beacon");
  rig.app.controls.toggle("heater");
  await rig.clock.advance(990);
  expect(sets).toEqual([]);
  await rig.clock.advance(600);
  expect([says(rig, "beacon"), says(rig, "heater")]).toEqual(["On", "On"]);
});

test("seq wraps to 1, and skips the number that the unit would take for a repeat", async () => {
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(100);
  for (let count = 0; count < 65_534; count++) rig.app.controls.setLevel("cargo-light", 50);
  rig.app.controls.toggle("beacon");
  await rig.clock.advance(500);
  expect(sets.findLast(({ ch }) => ch === CH.beacon).seq).toBe(sets[0].seq + 1);
  expect(says(rig, "beacon")).toBe("Off");
});

test("dimming sends the first value at once, then one every 115 ms, and always the last", async () => {
  const left = [];
  rig.process.on("write", (packet) => left.push([rig.clock.now(), JSON.parse(text(packet)).lvl]));
  const start = rig.clock.now();
  for (let level = 100; level >= 40; level--) {
    rig.app.controls.setLevel("cargo-light", level);
    await rig.clock.advance(16);
    const { pending, known } = rig.app.controls.store.getState()[CH.cargoLight];
    expect((pending ?? known).level).toBe(level);
  }
  await rig.clock.advance(300);
  expect(left.map(([at]) => at - start)).toEqual(
    Array.from({ length: 10 }, (_, index) => index * 115),
  );
  expect([left[0][1], left.at(-1)[1], says(rig, "cargo-light")]).toEqual([100, 40, "40 %"]);
});

test("a dimmer's tap switches between off and its last level", async () => {
  rig.app.controls.setLevel("cargo-light", 35);
  for (const _ of [1, 2]) {
    await rig.clock.advance(200);
    rig.app.controls.toggle("cargo-light");
  }
  await rig.clock.advance(200);
  expect(sets.map(({ on, lvl }) => [on, lvl])).toEqual([
    [true, 35],
    [false, 0],
    [true, 35],
  ]);
});

test("a dimmer that was slid down to off comes back at the level the slide began at", async () => {
  for (const level of [75, 30, 2, 0]) {
    rig.app.controls.setLevel("cargo-light", level, 75);
    await rig.clock.advance(200);
  }
  rig.app.controls.toggle("cargo-light");
  await rig.clock.advance(200);
  expect(says(rig, "cargo-light")).toBe("75 %");
});

test("a level set at the vehicle after a slide to off is the one that a tap brings back", async () => {
  rig.app.controls.setLevel("cargo-light", 0, 75);
  for (const on of [true, false]) {
    await rig.clock.advance(200);
    rig.van.outputs.drive(CH.cargoLight, on, 30);
  }
  await rig.clock.advance(200);
  rig.app.controls.toggle("cargo-light");
  await rig.clock.advance(200);
  expect(says(rig, "cargo-light")).toBe("30 %");
});

test("clicks are off by default, and then follow the setting and each button's soundOn", () => {
  const { cues, preferences } = rig.app;
  cues.switched({ soundOn: true }, "on");
  expect(rig.phone.state).toMatchObject({ clicks: 0, mixingSession: false, lastHaptic: "on" });
  preferences.change({ sounds: true, haptics: false });
  cues.switched({ soundOn: true }, "off");
  cues.switched({ soundOn: false }, "off");
  expect(rig.phone.state).toMatchObject({ clicks: 1, mixingSession: true, lastHaptic: "on" });
});
