import type { Cancel } from "../ports/cancel";
import { type ChannelReport, readChannelTable } from "../protocol/channel";
import type { MessageOf } from "../protocol/unit-messages";
import type { Timers } from "../time/timers";
import type { Requests } from "./requests";
import { SILENCE_LIMIT_MS } from "./silence-watch";

const HELLO_EVERY_MS = 1000;
const HELLO_TRIES = 5;
const TABLE_LIMIT_MS = HELLO_EVERY_MS * HELLO_TRIES + SILENCE_LIMIT_MS;

interface PictureListener {
  onInfo(info: MessageOf<"info">): void;
  /** A status, with every channel's state read from it. */
  onTable(info: MessageOf<"info">, status: MessageOf<"status">, table: ChannelReport[]): void;
  onFailed(detail: string): void;
}

/**
 * A status can be read only against the channel list in the info. This says hello whenever that
 * list may be out of date, and holds the latest status back until the answer is in.
 */
export class UnitPicture {
  private info: MessageOf<"info"> | null = null;
  private status: MessageOf<"status"> | null = null;
  private readonly newerThanStatus = new Map<number, ChannelReport>();
  private cancelHello: Cancel | undefined;
  private cancelDeadline: Cancel | undefined;

  constructor(
    private readonly requests: Requests,
    private readonly timers: Timers,
    private readonly listener: PictureListener,
  ) {}

  greet(): void {
    this.info = null;
    this.cancelDeadline ??= this.timers.after(TABLE_LIMIT_MS, () =>
      this.listener.onFailed("No status that fits the unit's channels"),
    );
    this.cancelHello?.();
    this.cancelHello = this.requests.send(
      {
        body: () => ({ op: "hello" }),
        expects: "info",
        waitMs: HELLO_EVERY_MS,
        tries: HELLO_TRIES,
      },
      (result) => {
        if (result.kind !== "answered") return this.listener.onFailed("No answer to hello");
        this.info = result.answer;
        this.listener.onInfo(result.answer);
        this.publish();
      },
    ).cancel;
  }

  /** False for a repeated or overtaken status, which would bring an old state back. */
  isNew(status: MessageOf<"status">): boolean {
    return !this.status || status.up > this.status.up;
  }

  takeStatus(status: MessageOf<"status">): void {
    const layoutChanged = this.status !== null && this.status.layout !== status.layout;
    this.status = status;
    this.newerThanStatus.clear();
    if (layoutChanged || (this.info && !this.publish())) this.greet();
  }

  takeState(report: ChannelReport): void {
    this.newerThanStatus.set(report.channel, report);
  }

  private publish(): boolean {
    if (!this.info || !this.status) return false;
    const table = readChannelTable(this.status.all, this.info.channels);
    if (!table) return false;
    this.cancelDeadline?.();
    this.cancelDeadline = undefined;
    const newest = table.map((report) => this.newerThanStatus.get(report.channel) ?? report);
    this.listener.onTable(this.info, this.status, newest);
    return true;
  }
}
