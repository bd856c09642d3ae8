import fc from "fast-check";
import * as v from "valibot";
import { expect, test } from "vitest";
import { readColour } from "../colours";
import { readLabel } from "../label";
import { LayoutSchema } from "../layout";
import { readLayout } from "../read-layout";
import { resolvePanel } from "../resolve-panel";

const button = {
  id: "b1",
  ch: 3,
  type: "dimmer",
  label: "Café light",
  icon: "work-light",
  colour: "#FFAA22",
};
const saved = (...buttons) => JSON.stringify({ v: 7, cols: 3, buttons });
const read = (text) => readLayout(new TextEncoder().encode(text));
const clean = read(saved(button));

test("a button gets the protocol's defaults", () => {
  expect(clean.content).toEqual({
    columns: 3,
    weigh: false,
    leftOut: [],
    buttons: [
      {
        id: "b1",
        channel: 3,
        type: "dimmer",
        label: "Café light",
        icon: "work-light",
        colour: "#FFAA22",
        order: 0,
        interlockGroup: null,
        soundOn: true,
      },
    ],
  });
});

test.each([
  ["a BOM", `\ufeff${saved(button)}`],
  ["CRLF and tabs", JSON.stringify(JSON.parse(saved(button)), null, "\t").replaceAll("\n", "\r\n")],
  ["unknown fields", saved({ ...button, wire: { gauge: 2.5 } })],
  ["nulls", saved({ ...button, order: null, interlockGroup: null, soundOn: null })],
  ["empty cells", saved({ ...button, order: "", interlockGroup: "", soundOn: "" })],
  [
    "other letter case",
    saved({ ...button, type: "Dimmer", icon: "WORK_LIGHT", colour: "#ffaa22" }),
  ],
  [
    "full-width letters and a no-break space",
    saved({ ...button, type: "ｄｉｍｍｅｒ", label: "Café\u00a0light" }),
  ],
  ["a short colour", saved({ ...button, colour: "#fa2" })],
  [
    "quoted numbers and stray spaces",
    saved({ ...button, ch: " 3", type: "dimmer ", label: " Café light " }),
  ],
  ["a decomposed accent", saved({ ...button, label: button.label.normalize("NFD") })],
])("a layout saved with %s reads like a clean one", (_, text) => {
  expect(read(text)).toEqual(clean);
});

test.each([
  [{ id: "b2", type: "rotary" }, "unknown-type"],
  [{ id: "b2", ch: 64 }, "bad-channel"],
  [{ id: "b2", ch: 1.5 }, "bad-channel"],
  [{ id: "b2", ch: null }, "bad-channel"],
  [{ id: "b2", ch: "" }, "bad-channel"],
  [{ id: "b2", interlockGroup: "winch" }, "bad-interlock"],
  [{ id: "b1" }, "repeated-id"],
  [{ id: " " }, "no-id"],
])("a button with %o is left out by name, and the rest work", (fault, reason) => {
  const { buttons, leftOut } = read(
    saved(button, { ...button, label: "Odd one", ...fault }),
  ).content;
  expect(buttons).toEqual(clean.content.buttons);
  expect(leftOut).toMatchObject([{ label: "Odd one", reason }]);
});

test("buttons follow their order, and columns stay within 2 to 6", () => {
  const text = JSON.stringify({
    cols: 9,
    buttons: [5, undefined, 0].map((order, index) => ({ ...button, id: index, order })),
  });
  expect(read(text).content).toMatchObject({
    columns: 6,
    buttons: [{ id: "2" }, { id: "1" }, { id: "0" }],
  });
});

test.each([
  ["empty", Buffer.from("")],
  ["not-utf8", Buffer.from(saved(button), "latin1")],
  ["not-utf8", Buffer.from(`\ufeff${saved(button)}`, "utf16le")],
  ["not-json", Buffer.from(saved(button).slice(0, -3))],
  ["no-buttons", Buffer.from('{"v":7}')],
  ["too-many-buttons", Buffer.from(saved(...Array(257).fill({})))],
  ["too-large", Buffer.from(saved(button).padEnd(65_536))],
])("a layout that is %s is refused as that", (kind, bytes) => {
  expect(readLayout(bytes)).toMatchObject({ ok: false, problem: { kind } });
});

test("whatever the fields hold, every entry is accounted for and the result can be cached", () => {
  const fields = [...Object.keys(button), "order", "interlockGroup", "soundOn"];
  const odd = fc
    .dictionary(fc.constantFrom(...fields), fc.jsonValue(), { maxKeys: 3 })
    .map((changes) => ({ ...button, ...changes }));
  fc.assert(
    fc.property(fc.array(fc.oneof(odd, fc.jsonValue())), (entries) => {
      const { content } = read(saved(...entries));
      expect(content.buttons.length + content.leftOut.length).toBe(entries.length);
      expect(
        v.is(LayoutSchema, JSON.parse(JSON.stringify({ ...content, version: 1, fetchedAt: 0 }))),
      ).toBe(true);
    }),
  );
});

test.each([
  ["toggle", "momentary", "momentary"],
  ["momentary", "toggle", "momentary"],
  ["dimmer", "toggle", "toggle"],
  ["toggle", "dimmer", "toggle"],
])("a %s button on a %s channel works as a %s", (type, channelType, expected) => {
  const { content } = read(
    saved({ ...button, type, icon: "unheard-of", colour: "mauve" }, { ...button, id: "b2", ch: 9 }),
  );
  expect(resolvePanel(content, new Map(), [{ channel: 3, type: channelType }])).toMatchObject({
    buttons: [{ type: expected, icon: "switch", colour: "#8A97A3" }],
    leftOut: [{ reason: "bad-channel" }],
  });
});

test("hex is read as people type it", () => {
  for (const typed of [
    "#2E7D32",
    "2e7d32",
    " #2e 7d 32 ",
    "0x2E7D32",
    "##2E7D32;",
    "＃２Ｅ７Ｄ３２",
  ])
    expect(readColour(typed)).toBe("#2E7D32");
  for (const typed of ["", "#2E7D3", "#2E7D32FF", "green"]) expect(readColour(typed)).toBeNull();
});

test.each([
  ["  Roof \n fan ", 8, null],
  ["👨‍👩‍👧".repeat(24), 24, null],
  ["पंखा", 2, null],
  ["x".repeat(25), 25, "too-long"],
  [" \u200b", 1, "empty"],
])("the label %j has %d characters", (typed, length, problem) => {
  expect(readLabel(typed)).toMatchObject({ length, problem });
});
