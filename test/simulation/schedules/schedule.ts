import fc from "fast-check";
import { PROFILE_NAMES } from "../../../dev/simulation/link-profiles";

const act = (name, fields = {}) => fc.record({ act: fc.constant(name), ...fields });
const lasting = (max) => ({ ms: fc.integer({ min: 1, max }) });
const latching = fc.constantFrom(0, 2, 3, 4, 5);
const momentary = fc.constantFrom("lift-up", "lift-down");

const everyday = [
  act("tap", {
    id: fc.constantFrom("beacon", "fan-in", "fan-out", "cargo-light", "work-light-rear"),
  }),
  act("tap", { id: fc.constantFrom("fan-in", "fan-out") }),
  act("drag", {
    id: fc.constantFrom("cargo-light", "work-light-rear"),
    from: fc.nat(100),
    ...lasting(1500),
  }),
  act("hold", { id: momentary, ...lasting(3000) }),
  act("wallSwitch", { ch: latching, on: fc.boolean() }),
  act("otherPhone", { ch: latching, on: fc.boolean() }),
];

const hostile = [
  act("loss", { rate: fc.constantFrom(0.1, 0.5, 1), ...lasting(3000) }),
  act("duplicates", { rate: fc.constantFrom(0.2, 1), ...lasting(3000) }),
  act("fade", lasting(6000)),
  act("freeze", lasting(5000)),
  act("stopTimers", lasting(5000)),
  fc.oneof(
    act("reboot"),
    act("hangUp"),
    act("pulse", { id: momentary }),
    act("nudge", { id: momentary }),
  ),
];

function scheduleOf(healthy, acts) {
  return fc.record({
    healthy: fc.constant(healthy),
    seed: fc.nat(),
    profile: fc.constantFrom(...PROFILE_NAMES),
    driftPpm: fc.integer({ min: -500, max: 500 }),
    steps: fc.array(fc.tuple(fc.oneof(fc.nat(120), fc.nat(1800)), fc.oneof(...acts)), {
      minLength: 1,
      maxLength: 24,
      size: "max",
    }),
  });
}

/** A pause and an act, over and over. One schedule in four has nothing go wrong. */
export const schedules = fc.oneof(
  { weight: 1, arbitrary: scheduleOf(true, everyday) },
  { weight: 3, arbitrary: scheduleOf(false, [...everyday, ...hostile]) },
);
