import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { encodeAppMessage } from "../app-messages";
import {
  firmwarePacket,
  layoutBytesAt,
  packetSizeFor,
  readStatePacket,
  splitIntoParts,
} from "../packets";
import { PartJoiner } from "../part-joiner";

const joinAll = (packets, joiner = new PartJoiner()) =>
  packets
    .map((packet, at) => joiner.add(readStatePacket(packet), at))
    .filter(({ kind }) => kind !== "waiting");

test("the protocol page's examples, byte for byte", () => {
  const hello = splitIntoParts(encodeAppMessage({ op: "hello", seq: 1 }), 20, 0);
  expect(hello.map(bytesToHex)).toEqual([
    "0200007b226f70223a2268656c6c6f222c227365",
    "03000171223a317d",
  ]);
  expect(bytesToHex(firmwarePacket(239, Uint8Array.of(0xaa, 0xbb)))).toBe("01ef000000aabb");
  expect(readStatePacket(hexToBytes("01f1000000ef000000"))).toEqual({
    kind: "ack",
    wanted: 241,
    answered: 239,
  });
  expect(layoutBytesAt(hexToBytes("100000007b22"), 16)).toEqual(Uint8Array.of(0x7b, 0x22));
});

test("a layout read at another offset, or without bytes, is unusable", () => {
  expect(["110000007b", "10000000", "10"].map((hex) => layoutBytesAt(hexToBytes(hex), 16))).toEqual(
    [null, null, null],
  );
});

test("a packet holds the MTU less 3, from 20 to 244 bytes", () => {
  expect([0, 23, 185, 247, 517].map(packetSizeFor)).toEqual([20, 20, 182, 244, 244]);
});

test("parts join once into the message, in any order and however often repeated", () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1, maxLength: 4096, size: "max" }),
      fc.integer({ min: 20, max: 244 }),
      fc.gen(),
      (bytes, size, draw) => {
        const parts = splitIntoParts(bytes, size, 9);
        const arriving = draw(fc.shuffledSubarray, [...parts, ...parts], {
          minLength: parts.length * 2,
        });
        expect(parts.every(({ length }) => length <= size)).toBe(true);
        expect(joinAll(arriving)).toEqual([{ kind: "joined", bytes, startedAt: 0 }]);
      },
    ),
  );
});

test("a missing part costs its own message alone, also when its number comes round again", () => {
  const message = (count) => splitIntoParts(new Uint8Array(30).fill(count / 2), 20, count % 256);
  const joined = joinAll(
    Array.from({ length: 257 }, (_, count) => message(count))
      .flat()
      .slice(1),
  );
  expect([joined.length, joined.at(-1).bytes]).toEqual([256, new Uint8Array(30).fill(128)]);
});

test("a message over 4,096 bytes is dropped", () => {
  expect(joinAll(splitIntoParts(new Uint8Array(4097), 244, 0))).toEqual([{ kind: "too-long" }]);
});
