import * as v from "valibot";

export const CHANNEL_TYPES = ["toggle", "momentary", "dimmer"] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];

/** In the order of their digits in a status. */
export const FAULTS = ["none", "overcurrent", "open", "lockout"] as const;
/** "unknown" is a fault that a newer unit has a name for and this app has not. */
export type Fault = (typeof FAULTS)[number] | "unknown";

export const FULL_LEVEL = 100;

export const ChannelNumber = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(63));

export const ReportedChannelSchema = v.object({
  channel: ChannelNumber,
  type: v.picklist(CHANNEL_TYPES),
});
export type ReportedChannel = v.InferOutput<typeof ReportedChannelSchema>;

export interface Output {
  on: boolean;
  level: number;
}

export interface ChannelReport extends Output {
  channel: number;
  fault: Fault;
}

const DIGITS_PER_CHANNEL = 3;
const ON_BIT = 0x80;

/** Reads a status's `all`. Null when it does not describe exactly these channels. */
export function readChannelTable(
  all: string,
  ascending: readonly ReportedChannel[],
): ChannelReport[] | null {
  if (all.length !== ascending.length * DIGITS_PER_CHANNEL) return null;
  return ascending.map(({ channel }, index) => {
    const start = index * DIGITS_PER_CHANNEL;
    const digits = Number.parseInt(all.slice(start, start + DIGITS_PER_CHANNEL), 16);
    const output = digits >> 4;
    return {
      channel,
      on: output >= ON_BIT,
      level: Math.min(output % ON_BIT, FULL_LEVEL),
      fault: FAULTS[digits & 0xf] ?? "unknown",
    };
  });
}
