import * as v from "valibot";
import { CHANNEL_TYPES, ChannelNumber } from "../protocol/channel";
import { BUTTON_COLOURS, readColour } from "./colours";
import {
  BUTTON_LIMIT,
  LAYOUT_BYTE_LIMIT,
  type Layout,
  type LayoutButton,
  type LayoutProblem,
  type LeftOutButton,
} from "./layout";

const COLUMNS = { fewest: 2, usual: 3, most: 6 } as const;

const Trimmed = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim());
const Keyword = v.pipe(Trimmed, v.normalize("NFKC"), v.toLowerCase());
/** Tools that build JSON from a table often quote their numbers and flags. */
const Numeric = v.pipe(Trimmed, v.decimal(), v.transform(Number), v.finite());
const Flag = v.union([
  v.boolean(),
  v.pipe(
    Keyword,
    v.picklist(["true", "1", "false", "0"]),
    v.transform((word) => word === "true" || word === "1"),
  ),
]);

const SavedButton = v.object({
  id: v.fallback(v.nullable(v.pipe(Trimmed, v.nonEmpty())), null),
  ch: v.fallback(v.nullable(v.pipe(Numeric, ChannelNumber)), null),
  type: v.fallback(v.nullable(v.pipe(Keyword, v.picklist(CHANNEL_TYPES))), null),
  label: v.fallback(Trimmed, ""),
  icon: v.fallback(Keyword, ""),
  colour: v.fallback(v.string(), ""),
  order: v.fallback(v.nullable(Numeric), null),
  interlockGroup: v.optional(v.unknown()),
  soundOn: v.fallback(Flag, true),
});

const SavedInterlock = v.nullish(
  v.union([
    v.pipe(Numeric, v.integer()),
    v.pipe(
      Trimmed,
      v.empty(),
      v.transform(() => null),
    ),
  ]),
  null,
);

const SavedLayout = v.object({
  cols: v.fallback(
    v.pipe(
      Numeric,
      v.integer(),
      v.toMinValue<number, number>(COLUMNS.fewest),
      v.toMaxValue<number, number>(COLUMNS.most),
    ),
    COLUMNS.usual,
  ),
  weigh: v.fallback(Flag, false),
  buttons: v.array(v.unknown()),
});

type LayoutContent = Omit<Layout, "version" | "fetchedAt">;
type LayoutReading = { ok: true; content: LayoutContent } | { ok: false; problem: LayoutProblem };

export function sizeProblem(size: number): LayoutProblem | null {
  if (size > LAYOUT_BYTE_LIMIT) return { kind: "too-large", found: size, limit: LAYOUT_BYTE_LIMIT };
  return size === 0 ? { kind: "empty" } : null;
}

function readButton(
  entry: unknown,
  index: number,
  seenIds: Set<string>,
): LayoutButton | LeftOutButton {
  const isObject = typeof entry === "object" && entry !== null && !Array.isArray(entry);
  const saved = v.parse(SavedButton, isObject ? entry : {});
  const interlock = v.safeParse(SavedInterlock, saved.interlockGroup);
  const { id, ch: channel, type } = saved;
  const facts = {
    label: saved.label.normalize("NFC").replace(/\s+/g, " ") || id || `#${index + 1}`,
    icon: saved.icon.replace(/[\s_]+/g, "-"),
    interlockGroup: interlock.success ? interlock.output : null,
  };
  const leaveOut = (reason: LeftOutButton["reason"]): LeftOutButton => ({
    reason,
    id,
    channel,
    type,
    ...facts,
  });

  if (id === null) return leaveOut(isObject ? "no-id" : "unreadable");
  if (seenIds.has(id)) return leaveOut("repeated-id");
  seenIds.add(id);
  if (type === null) return leaveOut("unknown-type");
  if (channel === null) return leaveOut("bad-channel");
  if (!interlock.success) return leaveOut("bad-interlock");

  const colour = readColour(saved.colour) ?? BUTTON_COLOURS.steel;
  return {
    id,
    channel,
    type,
    ...facts,
    colour,
    order: saved.order ?? index,
    soundOn: saved.soundOn,
  };
}

/** Reads a layout file as the desktop software saved it. */
export function readLayout(bytes: Uint8Array): LayoutReading {
  const problem = sizeProblem(bytes.length);
  if (problem) return { ok: false, problem };

  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    return { ok: false, problem: { kind: error instanceof SyntaxError ? "not-json" : "not-utf8" } };
  }

  const saved = v.safeParse(SavedLayout, json);
  if (!saved.success) return { ok: false, problem: { kind: "no-buttons" } };
  const { cols: columns, weigh, buttons: entries } = saved.output;
  if (entries.length > BUTTON_LIMIT) {
    return {
      ok: false,
      problem: { kind: "too-many-buttons", found: entries.length, limit: BUTTON_LIMIT },
    };
  }

  const content: LayoutContent = { columns, weigh, buttons: [], leftOut: [] };
  const seenIds = new Set<string>();
  entries.forEach((entry, index) => {
    const button = readButton(entry, index, seenIds);
    if ("reason" in button) content.leftOut.push(button);
    else content.buttons.push(button);
  });
  content.buttons.sort((a, b) => a.order - b.order);
  return { ok: true, content };
}
