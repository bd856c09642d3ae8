import * as v from "valibot";
import {
  ChannelNumber,
  type ChannelType,
  FAULTS,
  FULL_LEVEL,
  type ReportedChannel,
} from "./channel";

const PROTOCOL_VERSION = 1;

export const UNIT_KINDS = ["controlUnit", "gateway"] as const;

const REFUSAL_CODES = [
  "bad-request",
  "no-channel",
  "busy",
  "low-battery",
  "too-large",
  "bad-hash",
  "bad-image",
  "flash",
  "other",
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const ChannelList = v.nullish(v.array(ChannelNumber), []);

/** A channel listed under two types takes the later, so that a doubtful one cannot latch. */
function listChannels(byType: Record<ChannelType, number[]>): ReportedChannel[] {
  const types = new Map<number, ChannelType>();
  for (const type of ["toggle", "dimmer", "momentary"] as const) {
    for (const channel of byType[type]) types.set(channel, type);
  }
  return [...types].sort(([a], [b]) => a - b).map(([channel, type]) => ({ channel, type }));
}

const UnitMessageSchema = v.variant("t", [
  v.object({
    t: v.literal("status"),
    up: Count,
    volts: v.nullish(v.pipe(v.number(), v.finite()), null),
    layout: Count,
    all: v.pipe(v.string(), v.regex(/^[0-9a-f]*$/i)),
  }),
  v.object({
    t: v.literal("state"),
    ch: ChannelNumber,
    on: v.boolean(),
    lvl: v.pipe(Count, v.maxValue(FULL_LEVEL)),
    fault: v.fallback(v.nullish(v.picklist([...FAULTS, "unknown"]), "none"), "unknown"),
  }),
  v.object({
    t: v.literal("info"),
    sn: v.string(),
    name: v.string(),
    kind: v.fallback(v.picklist(UNIT_KINDS), "controlUnit"),
    fw: v.string(),
    img: v.nullish(v.pipe(v.string(), v.toLowerCase()), null),
    mtu: Count,
    system: v.nullish(Count, 12),
    channels: v.pipe(
      v.object({ toggle: ChannelList, dimmer: ChannelList, momentary: ChannelList }),
      v.transform(listChannels),
    ),
    url: v.nullish(v.string(), null),
  }),
  // An impossible weight must replace the last good one, so its figures are judged later.
  v.object({
    t: v.literal("weigh"),
    front: v.optional(v.unknown()),
    rear: v.optional(v.unknown()),
    max: v.optional(v.unknown()),
  }),
  v.object({ t: v.literal("layout"), v: Count, size: Count, crc: Count }),
  v.object({ t: v.literal("fw"), off: Count }),
  v.object({ t: v.literal("ok") }),
  v.object({ t: v.literal("err"), code: v.fallback(v.picklist(REFUSAL_CODES), "other") }),
]);

const KNOWN_TYPES = new Set<string>(
  UnitMessageSchema.options.map(({ entries }) => entries.t.literal),
);

/** A channel's state is the one message without a `t`. */
const Envelope = v.looseObject({ t: v.optional(v.string(), "state"), seq: v.nullish(Count, null) });

export type UnitMessage = v.InferOutput<typeof UnitMessageSchema>;
export type MessageOf<Type extends UnitMessage["t"]> = Extract<UnitMessage, { t: Type }>;

export type Decoded =
  | { kind: "message"; message: UnitMessage; seq: number | null }
  | { kind: "newer-protocol" }
  | { kind: "ignored" }
  | { kind: "malformed"; detail: string };

const decoder = new TextDecoder();

export function decodeUnitMessage(bytes: Uint8Array): Decoded {
  try {
    const envelope = v.parse(Envelope, JSON.parse(decoder.decode(bytes)));
    if (!KNOWN_TYPES.has(envelope.t)) return { kind: "ignored" };
    // Before the schema: a newer protocol's info may have another shape.
    if (envelope.t === "info" && Number(envelope.proto) > PROTOCOL_VERSION) {
      return { kind: "newer-protocol" };
    }
    return { kind: "message", message: v.parse(UnitMessageSchema, envelope), seq: envelope.seq };
  } catch (error) {
    const field = v.isValiError(error) ? v.getDotPath(error.issues[0]) : null;
    return { kind: "malformed", detail: field ?? "JSON" };
  }
}
