import * as v from "valibot";
import { CHANNEL_TYPES, ChannelNumber } from "../protocol/channel";
import type { RefusalCode } from "../protocol/unit-messages";
import { StoredColour } from "./colours";

export const LAYOUT_BYTE_LIMIT = 64 * 1024;
export const BUTTON_LIMIT = 256;

const ButtonSchema = v.object({
  id: v.string(),
  channel: ChannelNumber,
  type: v.picklist(CHANNEL_TYPES),
  label: v.string(),
  /** As the unit names it, in lower case: a later release may know an icon that this one does not. */
  icon: v.string(),
  colour: StoredColour,
  order: v.number(),
  interlockGroup: v.nullable(v.number()),
  soundOn: v.boolean(),
});

/** A button that cannot be operated safely. What it says of its channel still counts. */
const LeftOutSchema = v.object({
  reason: v.picklist([
    "unreadable",
    "no-id",
    "repeated-id",
    "unknown-type",
    "bad-channel",
    "bad-interlock",
  ]),
  id: v.nullable(v.string()),
  label: v.string(),
  channel: v.nullable(ChannelNumber),
  type: v.nullable(v.picklist(CHANNEL_TYPES)),
  icon: v.string(),
  interlockGroup: v.nullable(v.number()),
});

export const LayoutSchema = v.object({
  version: v.number(),
  fetchedAt: v.number(),
  columns: v.pipe(v.number(), v.integer(), v.minValue(1)),
  weigh: v.boolean(),
  /** In the order shown. */
  buttons: v.array(ButtonSchema),
  leftOut: v.array(LeftOutSchema),
});

export type LayoutButton = v.InferOutput<typeof ButtonSchema>;
export type LeftOutButton = v.InferOutput<typeof LeftOutSchema>;
export type Layout = v.InferOutput<typeof LayoutSchema>;

export type LayoutProblem =
  | {
      kind:
        | "timed-out"
        | "link-lost"
        | "damaged"
        | "empty"
        | "not-utf8"
        | "not-json"
        | "no-buttons";
    }
  | { kind: "slow"; percent: number }
  | { kind: "refused"; code: RefusalCode }
  | { kind: "too-large" | "too-many-buttons"; found: number; limit: number };

export interface LayoutChange {
  version: number;
  added: number;
  removed: number;
  changed: number;
  /** The order, the columns or the weight card. */
  rearranged: boolean;
}
