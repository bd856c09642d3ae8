import { Rig } from "../../../dev/rig";
import { seededRandom } from "../../../dev/simulation/seeded-random";
import { UnitFraming } from "../../../dev/simulation/unit-framing";
import { CH } from "../helpers";

const CHANNEL_OF = { "lift-up": CH.liftUp, "lift-down": CH.liftDown };

function record(rig) {
  const history = { sent: [], runs: [], touches: [], freezes: [] };
  const framing = new UnitFraming(244);
  let connection = 0;
  rig.process.on("connect", () => connection++);
  rig.process.on("write", (packet) => {
    const message = framing.unframe(packet);
    if (message?.op === "set") history.sent.push({ ...message, connection, at: rig.clock.now() });
  });
  rig.van.outputs.store.subscribe((outputs, before) => {
    for (const ch of Object.values(CHANNEL_OF)) {
      if (outputs[ch].on === before[ch].on) continue;
      if (outputs[ch].on)
        history.runs.push({ ch, from: rig.clock.now(), to: Number.POSITIVE_INFINITY });
      else history.runs.findLast((run) => run.ch === ch).to = rig.clock.now();
    }
  });
  return history;
}

function actsOn(rig, history, random, later) {
  const { clock, van, process, radio } = rig;
  const { controls } = rig.app;
  const otherPhone = () => van.attach({ mtu: 247, notify() {}, hangUp() {}, vanish() {} });
  const touch = (id, ms) => {
    history.touches.push({ ch: CHANNEL_OF[id], from: clock.now(), to: clock.now() + ms });
    return history.touches.at(-1);
  };
  const setMode = (mode) => {
    const open = history.freezes.find(({ to }) => to === undefined);
    if (open && mode !== "frozen") open.to = clock.now();
    if (!open && mode === "frozen") history.freezes.push({ from: clock.now() });
    process.setMode(mode);
  };
  const suspend = (mode, ms) => {
    setMode(mode);
    later(ms, () => setMode("running"));
  };
  const spoil = ({ rate, ms }, copies) => {
    radio.interfere = (packet) => Array(random() < rate ? copies : 1).fill(packet);
    later(ms, () => Object.assign(radio, { interfere: (packet) => [packet] }));
  };

  return {
    tap: ({ id }) => process.deliver(() => controls.toggle(id)),
    drag: ({ id, from, ms }) => {
      for (let at = 0; at < ms; at += 30)
        later(at, () => process.deliver(() => controls.setLevel(id, (from + at / 30) % 101)));
    },
    hold: ({ id, ms }) => {
      // A tile follows one finger at a time.
      if (history.touches.some(({ ch, to }) => ch === CHANNEL_OF[id] && to >= clock.now())) return;
      const held = touch(id, ms);
      process.deliver(() => {
        held.accepted = controls.press(id, {
          ageMs: clock.now() - held.from,
          isDown: () => clock.now() < held.to,
        });
      });
      later(ms, () => process.deliver(() => controls.release(id)));
    },
    nudge: ({ id }) => {
      const { from } = touch(id, 0);
      process.deliver(() => controls.nudge(id, clock.now() - from));
    },
    pulse: ({ id }) => process.deliver(() => touch(id, 0) && controls.pulse(id)),
    wallSwitch: ({ ch, on }) => van.outputs.drive(ch, on),
    otherPhone: ({ ch, on }) => {
      const session = otherPhone();
      session.write(
        new TextEncoder().encode(JSON.stringify({ op: "set", ch, on, lvl: on ? 70 : 0, seq: 1 })),
      );
      van.detach(session);
    },
    loss: (step) => spoil(step, 0),
    duplicates: (step) => spoil(step, 2),
    fade: ({ ms }) => {
      van.set({ inRange: false });
      later(ms, () => van.set({ inRange: true }));
    },
    freeze: ({ ms }) => suspend("frozen", ms),
    stopTimers: ({ ms }) => suspend("timers-stopped", ms),
    reboot: () => van.restart(),
    hangUp: () => van.hangUp(),
  };
}

/** Runs the real domain through a schedule, then lets things calm down for three seconds. */
export async function play({ profile, driftPpm, seed, steps }) {
  const rig = await Rig.connected({ profile });
  const { clock, van } = rig;
  van.setClockRate(1 + driftPpm / 1e6);
  const history = record(rig);

  let calmFrom = 0;
  const acts = actsOn(rig, history, seededRandom(seed), (ms, task) => {
    calmFrom = Math.max(calmFrom, clock.now() + ms);
    clock.setTimer(ms, task);
  });
  for (const [pause, step] of steps) {
    await clock.advance(pause);
    acts[step.act](step);
  }

  await clock.advance(Math.max(0, calmFrom - clock.now()));
  // A link that the last mishap has doomed is not calm: it has to be found out and replaced first.
  for (let connection = null; connection === null || connection !== rig.app.link.connection;) {
    await clock.until(
      () =>
        rig.phase === "failed" || (rig.phase === "connected" && van.lamps.getState().phones > 0),
    );
    if (rig.phase === "failed") await rig.open(van);
    connection = rig.app.link.connection;
    await clock.advance(3000);
  }
  return { rig, ...history };
}
