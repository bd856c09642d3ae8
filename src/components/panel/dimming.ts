import { createStore } from "zustand/vanilla";
import type { Auxhand } from "../../composition/start-app";
import { FULL_LEVEL } from "../../domain/protocol/channel";

const FELT_EVERY_PERCENT = 10;
const ADJUST_STEP = 10;

/** One dimmer being set, from its slider or by the finger that opened it. */
export class Dimming {
  /** The level under the finger, which the slider shows in place of the unit's until the lift. */
  readonly finger = createStore<number | null>(() => null);
  private startLevel = 0;

  constructor(
    private readonly app: Pick<Auxhand, "controls" | "cues">,
    readonly buttonId: string,
  ) {}

  readonly slide = (percent: number): void => {
    const level = Math.min(FULL_LEVEL, Math.max(0, Math.round(percent)));
    const before = this.finger.getState();
    if (before === null) this.startLevel = this.app.controls.levelOf(this.buttonId);
    if (level === before || !this.app.controls.setLevel(this.buttonId, level, this.startLevel))
      return;
    this.finger.setState(level);
    const band = (value: number): number => Math.floor(value / FELT_EVERY_PERCENT);
    if (before === null || band(before) !== band(level)) this.app.cues.feel("step");
  };

  readonly lift = (): void => this.finger.setState(null);
}

/** The next round level, for a screen reader's swipe. */
export function steppedLevel(level: number, direction: 1 | -1): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(level / ADJUST_STEP) + direction) * ADJUST_STEP;
}
