import type { StoreApi } from "zustand/vanilla";
import type { Panel } from "../layout/panel";
import type { PanelButton } from "../layout/resolve-panel";
import type { Connection } from "../link/connection";
import type { LinkSupervisor } from "../link/supervisor";
import type { Notices } from "../notices";
import type { Clock } from "../ports/clock";
import { type ChannelType, FULL_LEVEL } from "../protocol/channel";
import { ChannelBoard, type ChannelEntries, shownOutput } from "./channel-board";
import { Commands } from "./commands";
import { Holds, type Touch } from "./holds";

interface Live {
  commands: Commands;
  holds: Holds;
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

  /** 0 is off. A toggle takes any other level as on. */
  setLevel(buttonId: string, level: number): boolean {
    const whole = Math.min(FULL_LEVEL, Math.max(0, Math.round(level) || 0));
    return this.act(buttonId, LATCHING, (button, live) => {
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

  private switchOutput(button: PanelButton, { commands }: Live, on: boolean): void {
    const lastLevel = button.type === "dimmer" && this.board.entry(button.channel)?.known?.level;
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
    connection.on("state", (report) => this.board.learn(report, this.clock.wallTime()));
    connection.on("status", (_, table) => this.board.learnAll(table, this.clock.wallTime()));
    // Info comes again when the unit's layout has changed, and a channel may now be something else.
    connection.on("info", () => holds.releaseAll());
    connection.on("ready", () => {
      this.live = { commands, holds };
    });
    connection.on("closed", () => {
      this.live = null;
    });
  }
}
