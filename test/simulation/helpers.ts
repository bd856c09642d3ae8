import { tileView } from "../../src/presentation/tile-view";

export const CH = {
  workLight: 0,
  sideLight: 1,
  beacon: 2,
  cargoLight: 3,
  fanIn: 4,
  fanOut: 5,
  liftUp: 9,
  liftDown: 10,
  lock: 11,
};

export const text = (packet) => new TextDecoder().decode(packet);

/** The word on a tile. */
export function says({ app, phase }, buttonId) {
  const button = app.panel.find(buttonId);
  return tileView(
    app.translator.t,
    button,
    app.controls.store.getState()[button.channel],
    phase === "connected",
  ).words;
}

/** Loses the next `count` packets whose text matches, and returns them. */
export function lose(rig, pattern, count = Number.POSITIVE_INFINITY) {
  const lost = [];
  rig.radio.interfere = (packet) => {
    if (lost.length >= count || !pattern.test(text(packet))) return [packet];
    lost.push(packet);
    return [];
  };
  return lost;
}

/** Slips packets in behind the next one that the unit sends. */
export async function inject(rig, ...packets) {
  const waiting = packets.map((packet) =>
    typeof packet === "string" ? new TextEncoder().encode(packet) : packet,
  );
  rig.radio.interfere = (packet, towards) =>
    towards === "phone" ? [packet, ...waiting.splice(0)] : [packet];
  await rig.clock.until(() => waiting.length === 0);
}

export function finger(rig, buttonId, ageMs = 0) {
  const touch = { down: true };
  touch.accepted = rig.app.controls.press(buttonId, { ageMs, isDown: () => touch.down });
  touch.lift = () => {
    touch.down = false;
    rig.process.deliver(() => rig.app.controls.release(buttonId));
  };
  return touch;
}

/** Serves the van's layout, changed, as its next version. */
export function revise(rig, change = () => {}) {
  const layout = JSON.parse(text(rig.van.layout.bytes));
  layout.v++;
  change(layout, (id) => layout.buttons.find((button) => button.id === id));
  rig.van.loadLayout(JSON.stringify(layout));
}

export function restyle({ app }, buttonId, changes) {
  const button = app.panel.find(buttonId);
  const { label, icon, colour, channel } = button;
  return app.panel.saveLook(button, { label, icon, colour, channel, ...changes });
}

export async function relaunch(rig) {
  await rig.kill();
  await rig.launch();
}

export function attemptTimes(rig) {
  const times = [];
  rig.process.on("connect", () => times.push(rig.clock.now()));
  return times;
}

export function walkAway(rig) {
  rig.van.hangUp();
  rig.van.set({ inRange: false });
}
