import { beforeEach, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import { PROFILE_NAMES } from "../../dev/simulation/link-profiles";
import { generatedLayout } from "../../dev/vehicles/generated-layout";
import { CH, finger, lose, revise, says } from "./helpers";

let rig = new Rig();
beforeEach(async () => {
  rig = await Rig.connected();
});

const isRunning = (ch = CH.liftUp) => rig.van.outputs.get(ch).on;
const untilStopped = () => rig.clock.until(() => !isRunning(), 5000);

async function holding() {
  const touch = finger(rig, "lift-up");
  await rig.clock.advance(1030);
  expect([isRunning(), says(rig, "lift-up")]).toEqual([true, "Running"]);
  return touch;
}

test("a lift stops the output within one connection event", async () => {
  (await holding()).lift();
  expect(await untilStopped()).toBeLessThanOrEqual(15);
});

test.each(PROFILE_NAMES)(
  "two holds last through dimming and a layout fetch on %s",
  async (profile) => {
    rig = await Rig.connected({ profile, layoutText: generatedLayout(64, 1) });
    rig.app.layouts.refresh();
    await rig.clock.advance(1500);
    finger(rig, "b3");
    finger(rig, "b7");
    for (let step = 0; step < 300; step++) {
      rig.app.controls.setLevel("b2", step % 100);
      await rig.clock.advance(20);
    }
    expect([isRunning(3), isRunning(7)]).toEqual([true, true]);
  },
);

test.each([
  ["the release is lost", (touch) => lose(rig, /"on":false/) && touch.lift()],
  ["the radio fades", () => rig.van.set({ inRange: false })],
  ["the app freezes", () => rig.process.setMode("frozen")],
  ["timers stop", () => rig.process.setMode("timers-stopped")],
])("the output is off within 600 ms when %s", async (_, mishap) => {
  mishap(await holding());
  expect(await untilStopped()).toBeLessThanOrEqual(600);
});

test("a lift that only the UI thread has seen ends the hold at the next renewal", async () => {
  (await holding()).down = false;
  expect(await untilStopped()).toBeLessThanOrEqual(115);
});

test("an app that thaws with the finger still down grants nothing, and the tile says Stopped", async () => {
  const touch = await holding();
  rig.process.setMode("frozen");
  await rig.clock.advance(2000);
  const renewals = rig.hear("hold");
  rig.process.setMode("running");
  await rig.clock.advance(30);
  expect(renewals[0].until).toBeLessThan(rig.van.up());
  await rig.clock.advance(1000);
  expect([isRunning(), says(rig, "lift-up")]).toEqual([false, "Stopped"]);
  touch.lift();
  await holding();
});

test("a touch that reaches the app late runs for only what is left of its lease", async () => {
  finger(rig, "lift-up", 400);
  rig.process.setMode("frozen");
  await rig.clock.until(isRunning);
  expect(await untilStopped()).toBeLessThanOrEqual(200);
});

test("after a drop nothing more is sent, and a new press is needed", async () => {
  const touch = await holding();
  rig.van.hangUp();
  const heard = rig.hear("set", "hold");
  await rig.clock.advance(6000);
  touch.lift();
  await rig.clock.advance(500);
  expect([rig.phase, isRunning(), heard]).toEqual(["connected", false, []]);
  await holding();
});

test("a lost press is retried with a fresh lease while held, and not after the lift", async () => {
  lose(rig, /"on":true.*"until"/, 1);
  const touch = finger(rig, "lift-up");
  await rig.clock.advance(2500);
  expect(isRunning()).toBe(true);
  touch.lift();
  await rig.clock.advance(100);

  lose(rig, /"on":true.*"until"/, 1);
  const heard = rig.hear("set");
  const second = finger(rig, "lift-up");
  await rig.clock.advance(1400);
  second.lift();
  await rig.clock.advance(3000);
  expect(heard).toMatchObject([{ on: false }]);
});

test("a press in a held button's interlock group is ignored, and so is its lift", async () => {
  await holding();
  const other = finger(rig, "lift-down");
  other.lift();
  await rig.clock.advance(1000);
  expect([other.accepted, isRunning(), isRunning(CH.liftDown)]).toEqual([false, true, false]);
});

test("leaving the foreground and a new layout each end a hold", async () => {
  await holding();
  rig.phone.set({ inForeground: false });
  expect(await untilStopped()).toBeLessThanOrEqual(15);
  rig.phone.set({ inForeground: true });

  await holding();
  revise(rig);
  expect(await untilStopped()).toBeLessThanOrEqual(1100);
});

test("a pulse is one lease of half a second with no renewal, and a nudge lasts 120 ms", async () => {
  const heard = rig.hear("set", "hold");
  rig.app.controls.pulse("lift-up");
  await rig.clock.until(isRunning);
  expect(await untilStopped()).toBeCloseTo(480, -2);
  await rig.clock.advance(3000);
  expect(heard).toHaveLength(1);

  rig.app.controls.nudge("lift-up", 0);
  await rig.clock.until(isRunning);
  expect(await untilStopped()).toBe(120);
});

test("a hold that follows a quick tap takes over from it", async () => {
  rig.app.controls.nudge("lift-up", 0);
  await rig.clock.advance(60);
  await holding();
});

test("a momentary button cannot be latched", () => {
  expect([rig.app.controls.toggle("lift-up"), rig.app.controls.setLevel("lift-up", 100)]).toEqual([
    false,
    false,
  ]);
});
