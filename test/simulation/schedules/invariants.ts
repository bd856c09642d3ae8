import assert from "node:assert/strict";
import fc from "fast-check";
import { CH } from "../helpers";
import { play } from "./play";
import { schedules } from "./schedule";

const RIVAL = {
  [CH.fanIn]: CH.fanOut,
  [CH.fanOut]: CH.fanIn,
  [CH.liftUp]: CH.liftDown,
  [CH.liftDown]: CH.liftUp,
};

/** The stretches of a touch during which the app was awake, and the moment it began. */
function attended({ from, to }, freezes) {
  const stretches = [[from, from]];
  let start = from;
  for (const freeze of freezes.filter((each) => each.to > from && each.from < to)) {
    if (freeze.from >= start) stretches.push([start, freeze.from]);
    start = freeze.to;
  }
  return start <= to ? [...stretches, [start, to]] : stretches;
}

const INVARIANTS = {
  "no output is on 600 ms after the finger lifted or the app froze": ({ runs, touches, freezes }) =>
    runs.every(({ ch, from, to }) => {
      const stretches = touches
        .filter((touch) => touch.ch === ch)
        .flatMap((touch) => attended(touch, freezes));
      let coveredTo = from;
      for (const [start, end] of stretches.sort(([a], [b]) => a - b)) {
        if (start <= coveredTo) coveredTo = Math.max(coveredTo, end + 600);
      }
      return coveredTo >= to;
    }),

  "what is shown equals the unit after 3 s of calm": ({ rig }) =>
    Object.entries(rig.van.outputs.store.getState()).every(([ch, { on, lvl }]) => {
      const { known, pending, held } = rig.app.controls.store.getState()[ch];
      return known.on === on && known.level === lvl && !pending && !held;
    }),

  "no retry undoes a later intent": ({ sent }) =>
    sent.every((message, index) =>
      sent.slice(0, index).every((earlier) => {
        const conflicts =
          earlier.ch === message.ch ||
          (earlier.on && message.on && RIVAL[earlier.ch] === message.ch);
        return (
          !conflicts || earlier.connection !== message.connection || earlier.seq <= message.seq
        );
      }),
    ),

  "never more than ten dimmer commands leave in a second": ({ sent }) =>
    sent
      .filter(({ ch }) => ch === CH.workLight || ch === CH.cargoLight)
      .every(({ at }, index, all) => index < 10 || at - all[index - 10].at > 1000),

  "a healthy hold never drops": ({ touches, runs }, { healthy }) =>
    !healthy ||
    touches
      .filter(({ accepted, from, to }) => accepted && to - from > 400)
      .every((touch) =>
        runs.some(
          ({ ch, from, to }) => ch === touch.ch && from <= touch.from + 400 && to >= touch.to,
        ),
      ),

  "no timer or listener is left behind": async ({ rig }) => {
    rig.app.stop();
    await rig.clock.advance(0);
    return rig.process.open.size === 0 && rig.radio.links.size === 0;
  },
};

export function checkSchedules(numRuns, seed) {
  const holds = fc.asyncProperty(schedules, async (schedule) => {
    const history = await play(schedule);
    for (const [invariant, check] of Object.entries(INVARIANTS))
      assert.ok(await check(history, schedule), `Broken: ${invariant}`);
  });
  return fc.assert(holds, { numRuns, seed });
}
