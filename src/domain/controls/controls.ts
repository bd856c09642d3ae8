import type { StoreApi } from "zustand/vanilla";
import type { Panel } from "../layout/panel";
import type { PanelButton } from "../layout/resolve-panel";
import type { Connection } from "../link/connection";
import type { LinkSupervisor } from "../link/supervisor";
import type { Notices } from "../notices";
import type { Clock } from "../ports/clock";
import { type ChannelType, FULL_LEVEL } from "../protocol/channel";
import { ChannelBoard, type ChannelEntries, shownLevel, shownOutput } from "./channel-board";
import { Commands } from "./commands";
import { Holds, type Touch } from "./holds";

interface Live {
  commands: Commands;
  holds: Holds;
  slidOffFrom: Map<number, number>;
}

const LATCHING: readonly ChannelType[] = ["toggle", "dimmer"];

/**
 * The one path from intent to command, for phone and car. Intents name a button by id, so a
 * screen that is a moment behind cannot act on a stale definition. Each says whether it was sent.
 */
export class Controls {
  private readonly board = new ChannelBoard();
  readonly store: StoreApi<ChannelEntries> = this.board.store;
  private live: Live | null = null;

  constructor(
    link: LinkSupervisor,
    private readonly panel: Panel,
    private readonly notices: Notices,
    private readonly clock: Pick<Clock, "wallTime">,
  ) {
    link.on("unit", () => this.board.clear());
    link.on("connection", (connection) => this.follow(connection));
    panel.store.subscribe((now, before) => {
      if (now.buttons !== before.buttons) this.releaseAll();
    });
  }

  toggle(buttonId: string): boolean {
    return this.act(buttonId, LATCHING, (button, live) =>
      this.switchOutput(button, live, !shownOutput(this.board.entry(button.channel))?.on),
    );
  }

  /** The level that the button shows; 0 while it is off. */
  levelOf(buttonId: string): number {
    const button = this.panel.find(buttonId);
    return button ? shownLevel(button.type, this.board.entry(button.channel)) : 0;
  }

  /**
   * 0 is off, and a toggle takes any other level as on. A slide gives the level it began at:
   * if it ends at 0, the unit remembers only the faint last step on the way down.
   */
  setLevel(buttonId: string, level: number, slidFrom = 0): boolean {
    const whole = Math.min(FULL_LEVEL, Math.max(0, Math.round(level) || 0));
    return this.act(buttonId, LATCHING, (button, live) => {
      live.slidOffFrom.set(button.channel, whole === 0 ? slidFrom : 0);
      if (button.type === "dimmer") live.commands.send({ button, level: whole });
      else this.switchOutput(button, live, whole > 0);
    });
  }

  press(buttonId: string, touch: Touch): boolean {
    return this.act(buttonId, ["momentary"], (button, { holds }) => holds.press(button, touch));
  }

  nudge(buttonId: string, ageMs: number): boolean {
    return this.act(buttonId, ["momentary"], (button, { holds }) => holds.nudge(button, ageMs));
  }

  pulse(buttonId: string): boolean {
    return this.act(buttonId, ["momentary"], (button, { holds }) => holds.pulse(button));
  }

  release(buttonId: string): boolean {
    return this.live?.holds.release(buttonId) ?? false;
  }

  releaseAll(): void {
    this.live?.holds.releaseAll();
  }

  private switchOutput(button: PanelButton, { commands, slidOffFrom }: Live, on: boolean): void {
    const { type, channel } = button;
    const lastLevel =
      type === "dimmer" && (slidOffFrom.get(channel) || this.board.entry(channel)?.known?.level);
    slidOffFrom.delete(channel);
    commands.send({ button, level: on ? lastLevel || FULL_LEVEL : 0 });
  }

  private act(
    buttonId: string,
    types: readonly ChannelType[],
    send: (button: PanelButton, live: Live) => void,
  ): boolean {
    const { live } = this;
    const button = this.panel.find(buttonId);
    if (
      !live ||
      !button ||
      button.review ||
      !types.includes(button.type) ||
      live.holds.blocks(button)
    ) {
      return false;
    }
    send(button, live);
    return true;
  }

  private follow(connection: Connection): void {
    const commands = new Commands(connection, this.board, this.notices);
    const holds = new Holds(connection, commands, this.board);
    const slidOffFrom = new Map<number, number>();
    connection.on("state", (report) => {
      // Switched on by someone else, so the unit's own last level is the one to come back to.
      if (report.on && !this.board.entry(report.channel)?.pending)
        slidOffFrom.delete(report.channel);
      this.board.learn(report, this.clock.wallTime());
    });
    connection.on("status", (_, table) => this.board.learnAll(table, this.clock.wallTime()));
    // Info comes again when the unit's layout has changed, and a channel may now be something else.
    connection.on("info", () => holds.releaseAll());
    connection.on("ready", () => {
      this.live = { commands, holds, slidOffFrom };
    });
    connection.on("closed", () => {
      this.live = null;
    });
  }
}
