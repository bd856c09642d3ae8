import type { PanelButton } from "../layout/resolve-panel";
import type { Connection } from "../link/connection";
import type { Outgoing } from "../link/gatt-queue";
import type { Cancel } from "../ports/cancel";
import { FULL_LEVEL } from "../protocol/channel";
import type { ChannelBoard } from "./channel-board";
import type { Commands } from "./commands";

/** Ten short of the promised 600 ms, which covers drift between the two clocks. */
const LEASE_MS = 590;
const RENEW_EVERY_MS = 100;
const PULSE_MS = 500;
const NUDGE_MS = 120;

export interface Touch {
  /** How long ago the UI thread saw the hold begin. */
  ageMs: number;
  /** Reads a value that the UI thread writes, so it is true even while the lift is still queued. */
  isDown(): boolean;
}

type HoldPhase =
  | { name: "renewing" | "timed"; stop: Cancel }
  /** The press failed. The finger is still down, but only a new press runs the output. */
  | { name: "halted" };

interface Hold {
  button: PanelButton;
  phase: HoldPhase;
}

/** One connection's momentary presses, each a lease that the unit ends unless it is renewed. */
export class Holds {
  private readonly byChannel = new Map<number, Hold>();

  constructor(
    private readonly connection: Connection,
    private readonly commands: Commands,
    private readonly board: ChannelBoard,
  ) {
    connection.on("closed", () => {
      for (const hold of this.byChannel.values()) this.forget(hold);
    });
  }

  /** Whether a finger is on a button with this one's channel or in its interlock group. */
  blocks({ channel, interlockedWith }: PanelButton): boolean {
    return [channel, ...(interlockedWith ?? [])].some((other) => {
      const hold = this.byChannel.get(other);
      return hold !== undefined && hold.phase.name !== "timed";
    });
  }

  press(button: PanelButton, touch: Touch): void {
    const { timers, queue } = this.connection;
    let until = this.leaseFromTouch(touch.ageMs);
    let renewedAt = timers.now();
    let cancelTick: Cancel | undefined;
    let withdraw: Cancel | undefined;

    const stop = (): void => {
      cancelTick?.();
      withdraw?.();
    };
    const hold: Hold = { button, phase: { name: "renewing", stop } };
    const seq = this.start(hold, () => until);
    const renewal: Outgoing = { compose: () => ({ op: "hold", ch: button.channel, until, seq }) };

    const tick = (): void => {
      // The time is read before the finger, so a freeze between the two cannot lengthen a lease.
      const now = timers.now();
      if (!touch.isDown()) {
        this.release(button.id);
        return;
      }
      // From the previous renewal, so that an app thawing from a freeze grants nothing.
      until = this.leaseFrom(renewedAt);
      renewedAt = now;
      withdraw = queue.send(renewal);
      cancelTick = timers.after(RENEW_EVERY_MS, tick);
    };
    cancelTick = timers.after(RENEW_EVERY_MS, tick);
  }

  /** A tap that was over before it could count as a hold runs the output for a moment. */
  nudge(button: PanelButton, ageMs: number): void {
    const { timers } = this.connection;
    const until = this.leaseFromTouch(ageMs);
    const stop = timers.after(NUDGE_MS, () => this.release(button.id));
    this.start({ button, phase: { name: "timed", stop } }, () => until);
  }

  /** One lease and no renewal, for controls that have no release. It ends even if the app freezes. */
  pulse(button: PanelButton): void {
    const until = this.connection.unitClock.at(this.connection.timers.now()) + PULSE_MS;
    this.commands.send({ button, level: FULL_LEVEL, until: () => until, once: true });
  }

  release(buttonId: string): boolean {
    const hold = [...this.byChannel.values()].find(({ button }) => button.id === buttonId);
    if (!hold) return false;
    this.halt(hold);
    this.commands.send({ button: hold.button, level: 0 });
    this.forget(hold);
    return true;
  }

  releaseAll(): void {
    for (const { button } of this.byChannel.values()) this.release(button.id);
  }

  private leaseFrom(appTime: number): number {
    return this.connection.unitClock.at(appTime) + LEASE_MS;
  }

  private leaseFromTouch(ageMs: number): number {
    return this.leaseFrom(this.connection.timers.now() - Math.max(0, ageMs));
  }

  private start(hold: Hold, until: () => number): number {
    const { button } = hold;
    const nudged = this.byChannel.get(button.channel);
    if (nudged) this.halt(nudged);
    this.byChannel.set(button.channel, hold);
    const seq = this.commands.send({
      button,
      level: FULL_LEVEL,
      until,
      onUnconfirmed: () => {
        if (hold.phase.name === "renewing") this.halt(hold);
      },
    });
    this.board.mark(button.channel, { held: true });
    return seq;
  }

  private halt(hold: Hold): void {
    if (hold.phase.name !== "halted") hold.phase.stop();
    hold.phase = { name: "halted" };
  }

  private forget(hold: Hold): void {
    this.halt(hold);
    this.byChannel.delete(hold.button.channel);
    this.board.mark(hold.button.channel, { held: false });
  }
}
