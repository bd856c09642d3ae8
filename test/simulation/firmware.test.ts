import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import { sampleImage } from "../../dev/simulation/sample-image";
import { seededRandom } from "../../dev/simulation/seeded-random";
import { checkImage } from "../../src/domain/firmware/check-image";
import { isRunning } from "../../src/domain/firmware/firmware-job";
import { CH, finger, lose, relaunch, says, walkAway } from "./helpers";

const file = sampleImage({ version: "2.4.0", bodyBytes: 80_000, padTo: 131_072 });
const { image } = await checkImage(file, async () => {});

let rig = new Rig();
beforeEach(async () => {
  rig = await Rig.connected();
});

const job = () => rig.app.firmware.store.getState();
const until = (reached) => rig.clock.until(() => reached(job()), 400_000);
const halfway = ({ bytesSent }) => bytesSent > 40_000;

async function outcome() {
  await until((now) => !isRunning(now));
  return job().error?.kind ?? job().state;
}

async function updateUntil(reached) {
  rig.app.firmware.start(image);
  await until(reached);
}

test("an update transfers, verifies and reboots, and is done once the gateway reports the image", async () => {
  const states = new Set();
  const refreshes = [];
  rig.app.firmware.store.subscribe(({ state }) => states.add(state));
  rig.process.on("connect", (refresh) => refreshes.push(refresh));
  rig.app.firmware.start(image);
  expect(rig.phone.state.keptAwake).toBe(1);
  await outcome();
  expect([...states]).toEqual(["transferring", "verifying", "rebooting", "done"]);
  expect([
    rig.van.flash.running.version,
    rig.app.units.all[0].firmwareVersion,
    job().fileSize,
  ]).toEqual(["2.4.0", "2.4.0", 80_663]);
  expect([refreshes, rig.phone.state.keptAwake, rig.app.claims.all]).toEqual([[true], 0, []]);
});

test("progress is reported at most ten times a second, and buttons work meanwhile", async () => {
  rig = await Rig.connected({ profile: "iPhone" });
  await updateUntil(({ bytesSent }) => bytesSent > 0);
  let reports = 0;
  rig.app.firmware.store.subscribe(() => reports++);
  rig.app.controls.toggle("beacon");
  finger(rig, "lift-up");
  await rig.clock.advance(2000);
  expect([job().state, says(rig, "beacon"), rig.van.outputs.get(CH.liftUp).on]).toEqual([
    "transferring",
    "On",
    true,
  ]);
  expect(reports).toBeLessThanOrEqual(20);
});

test("a gateway may be silent for 40 s while it erases, also in the background", async () => {
  rig.van.set({ eraseMs: 40_000 });
  rig.app.firmware.start(image);
  rig.phone.set({ inForeground: false });
  expect(await outcome()).toBe("done");
});

test("a lost link fails the job, and trying again goes on from what the gateway holds", async () => {
  rig.van.set({ dropAtByte: 40_000 });
  rig.app.firmware.start(image);
  expect(await outcome()).toBe("link-lost");
  await rig.clock.advance(10_000);
  expect([job().state, rig.van.flash.running.version]).toEqual(["failed", "2.3.1"]);

  const offsets = [];
  rig.van.traffic.on("chunk", (offset) => offsets.push(offset));
  rig.app.firmware.start(image);
  expect(await outcome()).toBe("done");
  expect(Math.min(...offsets)).toBeGreaterThanOrEqual(40_000);
});

test("five times 1.5 s without progress fail the job", async () => {
  await updateUntil(halfway);
  rig.radio.interfere = (packet) => (packet[0] === 1 ? [] : [packet]);
  expect(await until((now) => !isRunning(now))).toBe(7500);
  expect(job().error).toEqual({ kind: "stalled" });
});

test.each([
  ["van", 11.49, 80, "low-power"],
  ["van", 11.5, 20, "done"],
  ["van", 12.6, 19, "low-power"],
  ["van", 12.6, null, "done"],
  ["crane", 22.9, 80, "low-power"],
  ["crane", 23, 80, "done"],
  ["familyCar", 12.6, 80, "idle"],
])(
  "the %s at %d V with the phone at %s %% ends as %s",
  async (name, volts, batteryPercent, expected) => {
    rig[name].set({ volts });
    rig.phone.set({ batteryPercent });
    await rig.open(rig[name]);
    await rig.clock.advance(1100);
    rig.app.firmware.start(image);
    expect(await outcome()).toBe(expected);
  },
);

test("power is checked again before the commit", async () => {
  const commits = rig.hear("fw.commit");
  await updateUntil(halfway);
  rig.phone.set({ batteryPercent: 12 });
  expect([await outcome(), job().error.gate.source, commits]).toEqual(["low-power", "phone", []]);
});

test("Cancel works until the commit and not after it", async () => {
  await updateUntil(({ state }) => state === "verifying");
  rig.app.firmware.cancel();
  await rig.clock.advance(20_000);
  expect([job().state, rig.van.flash.running.version, rig.phase]).toEqual([
    "cancelled",
    "2.3.1",
    "connected",
  ]);

  await updateUntil(({ state }) => state === "rebooting");
  rig.app.firmware.cancel();
  expect(await outcome()).toBe("done");
});

test("an image that crashes on trial is reported as reverted", async () => {
  rig.van.set({ newImageCrashes: true });
  rig.app.firmware.start(image);
  expect([await outcome(), rig.van.flash.running.version]).toEqual(["reverted", "2.3.1"]);
});

test("a commit whose answer is lost still ends as done, and one that never arrives does not", async () => {
  lose(rig, /fw\.commit/);
  rig.app.firmware.start(image);
  expect(await outcome()).toBe("not-installed");
  lose(rig, /never/);
  await updateUntil(({ state }) => state === "rebooting");
  lose(rig, /"t":"ok"/);
  expect(await outcome()).toBe("done");
});

test("the gateway is awaited for 120 s, and a later return still settles the job", async () => {
  await updateUntil(() => rig.van.lamps.getState().booting);
  walkAway(rig);
  await rig.clock.advance(115_000);
  expect([job().state, rig.phase]).toEqual(["rebooting", "reconnecting"]);
  expect(await outcome()).toBe("no-return");
  await rig.clock.advance(60_000);
  rig.van.set({ inRange: true });
  await rig.open(rig.van);
  expect(job().state).toBe("done");
});

test.each([
  ["interrupted", halfway],
  ["done", () => rig.van.lamps.getState().booting],
])("after the app is killed, the next connection reports %s, once", async (expected, moment) => {
  await updateUntil(moment);
  await relaunch(rig);
  await rig.untilPhase("connected");
  expect(await outcome()).toBe(expected);
  await relaunch(rig);
  await rig.untilPhase("connected");
  expect(job().state).toBe("idle");
});

test("an update whose commit was never stored is still found to be done", async () => {
  await updateUntil(halfway);
  rig.storage.failing = "writes";
  await until(() => rig.van.lamps.getState().booting);
  await relaunch(rig);
  await rig.untilPhase("connected");
  expect(job().state).toBe("done");
});

test("a file over 16 MiB is refused unread, and a shared file waits for a gateway", async () => {
  const { store } = rig.app.firmwareFile;
  rig.phone.set({
    sharedFile: { name: "film.mp4", size: 16 * 1024 * 1024 + 1, read: () => expect.unreachable() },
  });
  expect(store.getState().status).toMatchObject({ phase: "refused", problem: "too-large" });

  await rig.open(rig.familyCar);
  rig.phone.share("update", file);
  rig.app.firmwareFile.markSeen();
  await rig.open(rig.crane);
  expect(store.getState()).toMatchObject({
    unseen: true,
    status: { phase: "ready", image: { version: "2.4.0" } },
  });
});

const MISHAPS = {
  drop: () => rig.van.hangUp(),
  powerCut: () => rig.van.restart(),
  cancel: () => rig.app.firmware.cancel(),
  kill: () => relaunch(rig),
  crash: () => rig.van.set({ newImageCrashes: true }),
  loss: (random) => noisy(random, () => []),
  repeats: (random) => noisy(random, (packet) => [packet, packet]),
  corruption: (random) =>
    noisy(random, (packet) => [
      packet[0] === 1 && packet.length > 9 ? packet.with(7, ~packet[7]) : packet,
    ]),
};

function noisy(random, spoil) {
  rig.radio.interfere = (packet) => (random() < 0.04 ? spoil(packet) : [packet]);
}

test("whatever goes wrong at whatever stage, the gateway runs a whole image and the job tells the truth", async () => {
  const mishap = fc.tuple(fc.noBias(fc.nat(3400)), fc.constantFrom(...Object.keys(MISHAPS)));
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(mishap, { minLength: 1, maxLength: 3 }),
      fc.nat(),
      async (mishaps, seed) => {
        rig = await Rig.connected();
        const old = rig.van.flash.running.hash;
        const startedAt = rig.clock.now();
        rig.app.firmware.start(image);
        for (const [at, name] of mishaps.toSorted(([a], [b]) => a - b)) {
          await rig.clock.advance(startedAt + at - rig.clock.now());
          if (isRunning(job())) await MISHAPS[name](seededRandom(seed));
        }
        await rig.clock.advance(150_000);
        expect(["done", "failed", "cancelled"]).toContain(job().state);
        expect(rig.van.flash.running.hash).toBe(job().state === "done" ? image.hash : old);
        expect([rig.app.claims.all, rig.phone.state.keptAwake]).toEqual([[], 0]);
        seen.add(job().error?.kind ?? job().state);
      },
    ),
    { numRuns: 500, seed: 4 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      "done",
      "cancelled",
      "link-lost",
      "refused",
      "reverted",
      "interrupted",
    ]),
  );
});
