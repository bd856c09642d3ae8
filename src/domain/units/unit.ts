import * as v from "valibot";
import { ReportedChannelSchema } from "../protocol/channel";
import { UNIT_KINDS } from "../protocol/unit-messages";

/** A saved unit, with the last that it said of itself. Times are wall time. */
export const UnitSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(UNIT_KINDS),
  serial: v.string(),
  firmwareVersion: v.string(),
  autoConnect: v.boolean(),
  savedAt: v.number(),
  lastConnectedAt: v.number(),
  lastSeenAt: v.number(),
  lastRssi: v.nullable(v.number()),
  mtu: v.number(),
  systemVolts: v.number(),
  volts: v.nullable(v.number()),
  roundTripMs: v.nullable(v.number()),
  layoutVersion: v.nullable(v.number()),
  pageUrl: v.nullable(v.string()),
  channels: v.array(ReportedChannelSchema),
});

export type Unit = v.InferOutput<typeof UnitSchema>;

/** The part of the serial number that a unit advertises. */
export function serialTailOf({ serial }: Pick<Unit, "serial">): string {
  return serial.slice(-6);
}
