import { expect, test } from "vitest";
import { readChannelTable } from "../channel";
import { decodeUnitMessage } from "../unit-messages";

const decode = (text) => decodeUnitMessage(new TextEncoder().encode(text));
const { channels } = decode(
  '{"t":"info","proto":1,"sn":"G1-004217","name":"Van","kind":"gateway","fw":"2.3.1","mtu":185,"channels":{"momentary":[4,5],"toggle":[0,1],"dimmer":[3]},"extra":1,"seq":1}',
).message;

test("the spec's state message", () => {
  expect(decode('{"ch":3,"on":true,"lvl":80,"fault":"none","seq":12}')).toEqual({
    kind: "message",
    seq: 12,
    message: { t: "state", ch: 3, on: true, lvl: 80, fault: "none" },
  });
});

test("a status is read against the info's channels in ascending order", () => {
  expect(readChannelTable("000e40d0000100f", channels).map(Object.values)).toEqual([
    [0, false, 0, "none"],
    [1, true, 100, "none"],
    [3, true, 80, "none"],
    [4, false, 0, "overcurrent"],
    [5, false, 0, "unknown"],
  ]);
  expect(readChannelTable("000e40", channels)).toBeNull();
});

test("a newer protocol is recognised whatever else its info holds", () => {
  expect(decode('{"t":"info","proto":2,"channels":"v2"}')).toEqual({ kind: "newer-protocol" });
});

test.each([
  "",
  "null",
  "[]",
  '{"t":7}',
  '{"ch":3,"on":"yes","lvl":80}',
  '{"t":"status","up":1,"layout":1,"all":"xyz"}',
])("%j is malformed", (text) => {
  expect(decode(text).kind).toBe("malformed");
});
