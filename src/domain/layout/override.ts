import * as v from "valibot";
import { CHANNEL_TYPES, ChannelNumber } from "../protocol/channel";
import { StoredColour } from "./colours";

export const OverrideSchema = v.object({
  buttonId: v.string(),
  label: v.optional(v.string()),
  icon: v.optional(v.string()),
  colour: v.optional(StoredColour),
  /** The channel it was reassigned to, as the unit described that channel when the user chose it. */
  target: v.optional(
    v.object({
      channel: ChannelNumber,
      label: v.nullable(v.string()),
      type: v.picklist(CHANNEL_TYPES),
    }),
  ),
});

export type ButtonOverride = v.InferOutput<typeof OverrideSchema>;
