import type { PanelButton } from "../layout/resolve-panel";
import type { Connection } from "../link/connection";
import type { RequestResult } from "../link/requests";
import type { CommandNotice, Notices } from "../notices";
import type { Cancel } from "../ports/cancel";
import type { ChannelBoard } from "./channel-board";

/** The unit remembers one seq per channel, but we cannot know which of the last few reached it. */
const SEQS_REMEMBERED = 16;

export interface Command {
  button: Pick<PanelButton, "label" | "channel" | "type" | "interlockedWith">;
  /** 0 is off. */
  level: number;
  /** The end of a momentary press's lease in the unit's clock, read as each try leaves. */
  until?(): number;
  /** For a lease that is over before a retry could leave. */
  once?: boolean;
  /** It was refused, went unanswered, or gave way to another in its interlock group. */
  onUnconfirmed?(): void;
}

function noticeFor(
  { button: { label }, level }: Command,
  result: RequestResult<"state">,
): CommandNotice | null {
  if (result.kind === "refused") return { kind: "rejected", label, code: result.code };
  if (result.kind !== "answered") return { kind: "no-response", labels: [label] };
  return result.answer.on === level > 0
    ? null
    : { kind: "refused", label, fault: result.answer.fault };
}

/** One connection's `set` commands: at most one waits per channel, and the newest wins. */
export class Commands {
  private readonly waiting = new Map<number, { command: Command; cancel: Cancel }>();
  private readonly recentSeqs = new Map<number, readonly number[]>();

  constructor(
    private readonly connection: Connection,
    private readonly board: ChannelBoard,
    private readonly notices: Notices,
  ) {
    connection.on("closed", () => {
      const labels = [...this.waiting.values()].map(({ command }) => command.button.label);
      for (const channel of this.waiting.keys()) this.end(channel, "unconfirmed");
      if (labels.length > 0) notices.post({ kind: "no-response", labels });
    });
  }

  /** Returns the command's seq. */
  send(command: Command): number {
    const { button, level } = command;
    const { channel } = button;
    const on = level > 0;

    // Not through `end`: the tile must not fall back to the confirmed value in between.
    this.waiting.get(channel)?.cancel();
    for (const rival of (on && button.interlockedWith) || []) {
      if (this.waiting.get(rival)?.command.level) this.end(rival, "unconfirmed");
    }

    const request = this.connection.requests.send(
      {
        expects: "state",
        paced: button.type === "dimmer",
        avoidSeqs: this.recentSeqs.get(channel),
        tries: command.once ? 1 : undefined,
        body: (seq) => {
          this.recentSeqs.set(
            channel,
            [...(this.recentSeqs.get(channel) ?? []), seq].slice(-SEQS_REMEMBERED),
          );
          return { op: "set", ch: channel, on, lvl: level, until: command.until?.() };
        },
      },
      (result) => {
        // A lost link ends every command at once, under one notice.
        if (result.kind === "link-lost") return;
        const notice = noticeFor(command, result);
        this.end(channel, notice ? "unconfirmed" : "confirmed");
        if (notice) this.notices.post(notice);
      },
    );
    this.waiting.set(channel, { command, cancel: request.cancel });
    this.board.mark(channel, { pending: { on, level } });
    return request.seq;
  }

  private end(channel: number, end: "confirmed" | "unconfirmed"): void {
    const waiting = this.waiting.get(channel);
    this.waiting.delete(channel);
    waiting?.cancel();
    this.board.mark(channel, { pending: undefined });
    if (end === "unconfirmed") waiting?.command.onUnconfirmed?.();
  }
}
