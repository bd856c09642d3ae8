import { createStore } from "zustand/vanilla";
import type { LayoutChange, LayoutProblem } from "./layout/layout";
import type { Fault } from "./protocol/channel";
import type { RefusalCode } from "./protocol/unit-messages";

export type CommandNotice =
  | { kind: "no-response"; labels: readonly string[] }
  | { kind: "refused"; label: string; fault: Fault }
  | { kind: "rejected"; label: string; code: RefusalCode };

export type Notice =
  | CommandNotice
  | { kind: "layout-loaded"; change: LayoutChange }
  | { kind: "layout-failed"; problem: LayoutProblem }
  | { kind: "firmware-ended"; installed: boolean; version: string }
  | { kind: "save-failed" | "load-failed" | "damaged-record" };

export function isCommandNotice(notice: Notice): notice is CommandNotice {
  return notice.kind === "no-response" || notice.kind === "refused" || notice.kind === "rejected";
}

/** Passing news for the user. The phone shows it as a toast and the car as an alert. */
export class Notices {
  readonly store = createStore<{ latest: Notice | null }>(() => ({ latest: null }));

  post(notice: Notice): void {
    this.store.setState({ latest: notice });
  }
}
