import { createStore } from "zustand/vanilla";
import {
  type ChannelReport,
  type ChannelType,
  type Fault,
  FULL_LEVEL,
  type Output,
} from "../protocol/channel";

interface ChannelState extends Output {
  fault: Fault;
  /** Wall time of the last change. */
  updatedAt: number;
}

export interface ChannelEntry {
  /** What the unit last said; absent while unknown. */
  known?: ChannelState;
  /** What was asked for and is not yet confirmed. */
  pending?: Output;
  /** A finger is on its momentary button. */
  held?: boolean;
}

export type ChannelEntries = Readonly<Partial<Record<number, ChannelEntry>>>;

/** What a control shows: the pending value, else the confirmed one. */
export function shownOutput(entry: ChannelEntry | undefined): Output | undefined {
  return entry?.pending ?? entry?.known;
}

/** From 0 for off to 100. Only a dimmer has levels in between. */
export function shownLevel(type: ChannelType, entry: ChannelEntry | undefined): number {
  const output = shownOutput(entry);
  if (!output?.on) return 0;
  return type === "dimmer" ? output.level : FULL_LEVEL;
}

function isNews(report: ChannelReport, known: ChannelState | undefined): boolean {
  return known?.on !== report.on || known.level !== report.level || known.fault !== report.fault;
}

/** Every channel's state. An entry keeps its identity until it changes. */
export class ChannelBoard {
  readonly store = createStore<ChannelEntries>(() => ({}));

  entry(channel: number): ChannelEntry | undefined {
    return this.store.getState()[channel];
  }

  mark(channel: number, changes: ChannelEntry): void {
    this.store.setState({ [channel]: { ...this.entry(channel), ...changes } });
  }

  learn(report: ChannelReport, updatedAt: number): void {
    const { channel, ...state } = report;
    if (isNews(report, this.entry(channel)?.known))
      this.mark(channel, { known: { ...state, updatedAt } });
  }

  /** Replaces all that is known: a channel missing from the table becomes unknown. */
  learnAll(table: readonly ChannelReport[], updatedAt: number): void {
    const changes: Record<number, ChannelEntry> = {};
    for (const [channel, entry] of Object.entries(this.store.getState())) {
      if (entry?.known) changes[Number(channel)] = { ...entry, known: undefined };
    }
    for (const report of table) {
      const { channel, ...state } = report;
      const entry = this.entry(channel);
      if (isNews(report, entry?.known))
        changes[channel] = { ...entry, known: { ...state, updatedAt } };
      else delete changes[channel];
    }
    if (Object.keys(changes).length > 0) this.store.setState(changes);
  }

  clear(): void {
    this.store.setState({}, true);
  }
}
