import type { WireMessage } from "../simulation/unit-framing";
import { addVans, type World } from "./world";

const MESSAGES_KEPT = 20_000;

interface Received {
  at: number;
  message: WireMessage;
}

/** `window.workbench`. Its functions act on the Service van; the rest of the world is there too. */
export interface ScriptHandle extends World {
  loadLayout(text: string): void;
  received(): Received[];
  outputs(): Record<number, { on: boolean; lvl: number }>;
  wallSwitch(ch: number, on: boolean): void;
  fault(ch: number, name: string): void;
  ignoreCommands(yes: boolean): void;
  inRange(yes: boolean): void;
  weigh(front: number, rear: number, max: number): void;
  addVans(count: number): void;
}

declare global {
  var workbench: ScriptHandle;
}

export function scriptHandle(world: World): ScriptHandle {
  const { van, clock } = world;
  const received: Received[] = [];
  van.traffic.on("received", (message) => {
    if (received.push({ at: clock.wallTime(), message }) > MESSAGES_KEPT) received.shift();
  });

  return {
    ...world,
    loadLayout: (text) => van.loadLayout(text),
    received: () => [...received],
    outputs: () =>
      Object.fromEntries(
        Object.entries(van.outputs.store.getState()).map(([ch, { on, lvl }]) => [ch, { on, lvl }]),
      ),
    wallSwitch: (ch, on) => van.outputs.drive(ch, on),
    fault: (ch, name) => van.outputs.setFault(ch, name),
    ignoreCommands: (ignoreCommands) => van.set({ ignoreCommands }),
    inRange: (inRange) => van.set({ inRange }),
    weigh: (front, rear, max) => van.set({ weights: { front, rear, max }, scaleSilent: false }),
    addVans: (count) => addVans(world, count),
  };
}
