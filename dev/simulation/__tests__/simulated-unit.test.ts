import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { beforeEach, expect, test } from "vitest";
import { FLEET } from "../../vehicles/fleet";
import { SimulatedUnit } from "../simulated-unit";
import { VirtualClock } from "../virtual-clock";

let clock = new VirtualClock();
let unit = new SimulatedUnit(FLEET.serviceVan, clock);
beforeEach(() => {
  clock = new VirtualClock();
  unit = new SimulatedUnit(FLEET.serviceVan, clock);
});

function phone() {
  const heard = [];
  const session = unit.attach({
    mtu: 247,
    notify: (packet) => heard.push(packet),
    hangUp() {},
    vanish() {},
  });
  const say = (message) => {
    session.write(new TextEncoder().encode(JSON.stringify(message)));
    return new TextDecoder().decode(heard.at(-1));
  };
  return { heard, session, say };
}

const press = { op: "set", ch: 9, on: true, lvl: 100, seq: 5 };

test("the protocol page's examples, byte for byte", async () => {
  const { heard, session, say } = phone();
  session.write(hexToBytes("0200007b226f70223a2268656c6c6f222c227365"));
  session.write(hexToBytes("03000171223a317d"));
  expect(new TextDecoder().decode(heard[0])).toBe(
    `{"t":"status","up":51000,"volts":12.6,"layout":7,"all":"640000000640${"0".repeat(24)}"}`,
  );
  expect(say({ op: "set", ch: 3, on: true, lvl: 80, seq: 12 })).toBe(
    '{"ch":3,"on":true,"lvl":80,"fault":"none","seq":12}',
  );

  say({ op: "fw.begin", size: 999, sha: "00", seq: 4 });
  await clock.advance(900);
  session.write(hexToBytes(`0100000000${"00".repeat(239)}`));
  session.write(hexToBytes("01ef000000aabb"));
  expect(bytesToHex(heard.at(-1))).toBe("01f1000000ef000000");
});

test("a momentary channel refuses an ON without a lease, and answers an expired one without acting", () => {
  const { say } = phone();
  expect(say(press)).toBe('{"t":"err","code":"bad-request","seq":5}');
  expect(say({ ...press, until: 50_999 })).toContain('"on":false');
  expect(say({ ...press, until: 51_500 })).toContain('"on":false');
});

test("a lease is capped at 600 ms, renewed only by its holder, and never revived", async () => {
  const [holder, other] = [phone(), phone()];
  holder.say({ ...press, until: 99_000 });
  await clock.advance(300);
  other.say({ op: "hold", ch: 9, until: 99_000, seq: 5 });
  expect(await clock.until(() => !unit.outputs.get(9).on)).toBe(300);
  holder.say({ op: "hold", ch: 9, until: 99_000, seq: 5 });
  expect(unit.outputs.get(9).on).toBe(false);
});
