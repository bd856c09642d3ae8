import { DeviceEventEmitter, Platform } from "react-native";
import { Connection } from "../../src/domain/link/connection";
import { Scheduler } from "../../src/domain/time/scheduler";
import { bleError, blePlx, native } from "./ble-plx-bridge";
import { bytes, linkBench } from "./link-bench";

const isAndroid = Platform.OS === "android";
const real = (androidApi) => linkBench("real", androidApi);

async function ready({ clock, van, link }) {
  const connection = new Connection(van.spec.id, link, new Scheduler(clock));
  connection.open({
    timeoutMs: 3000,
    mayPrompt: true,
    refreshServices: false,
    pairing: "possible",
  });
  await clock.until(() => connection.isReady);
  return connection;
}

test("on iOS the manager, and with it the permission dialog, waits for the first use", async () => {
  const { link, connect } = real();
  link.watchRadio(() => {});
  expect(blePlx.createClient).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(await connect()).toBe("ok");
  expect(blePlx.createClient).toHaveBeenCalledTimes(1);
});

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])(
  "a connect by id asks for Android %d's permissions, but only when the user started it",
  async (api, permissions) => {
    const { link, connect } = real(api);
    expect([await connect({ mayPrompt: false }), native.prompts]).toEqual([
      isAndroid ? "denied" : "ok",
      [],
    ]);
    await link.disconnect();
    expect([await connect(), native.prompts]).toEqual(["ok", isAndroid ? [permissions] : []]);
  },
);

test("a sixth scan in 30 s waits its turn on Android instead of failing", async () => {
  const { clock, scan } = real();
  for (let count = 0; count < 5; count++) {
    const { stop } = scan();
    await clock.advance(4000);
    stop();
  }
  const { heard } = scan();
  expect(Math.round((await clock.until(() => heard.length > 0)) / 1000)).toBe(isAndroid ? 11 : 0);
  expect(heard[0]).toMatchObject({ serialTail: "004217" });
});

test("MTU and priority are asked for separately, on Android only, and a refusal does no harm", async () => {
  const { van, connect } = real();
  native.refusesRequests = true;
  expect(await connect()).toBe("ok");
  expect(blePlx.connectToDevice.mock.calls).toEqual([[van.spec.id, { timeout: 3000 }]]);
  const asked = [blePlx.requestMTUForDevice, blePlx.requestConnectionPriorityForDevice].flatMap(
    ({ mock }) => mock.calls.map((call) => call[1]),
  );
  expect(asked).toEqual(isAndroid ? [247, 1] : []);
});

test.each([
  ["weak", 20],
  ["iPhone", 182],
])("on %s the packet follows the unit's MTU, not the phone's", async (profile, packetSize) => {
  const bench = real();
  bench.radio.set({ profile });
  const connection = await ready(bench);
  const results = [];
  connection.requests.send(
    { body: () => ({ op: "fw.begin", size: 9, sha: "0".repeat(400) }), expects: "fw" },
    (result) => results.push(result.kind),
  );
  await bench.clock.advance(1400);
  const sizes = blePlx.writeCharacteristicForDevice.mock.calls.map((call) => atob(call[3]).length);
  expect([Math.max(...sizes), results]).toEqual([packetSize, ["answered"]]);
});

test("a hung write is cancelled before the next one starts", async () => {
  const { link, connect, outcome } = real();
  await connect();
  native.writesHang = true;
  const hung = link.writeCommand(bytes("{}")).catch(({ code }) => code);
  native.writesHang = false;
  expect([
    await outcome(link.writeCommand(bytes("{}"))),
    await outcome(hung),
    native.transactions.size,
  ]).toEqual(["ok", "unreachable", 0]);
});

test("notifications that start late, repeat and swap places still lead to a ready link", async () => {
  const bench = real();
  const held = [];
  bench.radio.set({ profile: "weak" });
  bench.radio.interfere = (packet, towards) => {
    if (towards === "unit") return [packet];
    if (bench.clock.now() < 2000 || held.push(packet) < 2) return [];
    return [packet, ...held.splice(0)];
  };
  await ready(bench);
  expect(bench.clock.now()).toBeLessThan(3000);
});

test("a power cut is found by silence before the library reports anything", async () => {
  const bench = real();
  const connection = await ready(bench);
  bench.van.restart();
  expect(await bench.clock.until(() => !connection.isReady)).toBeLessThanOrEqual(3600);
});

test("a connect that succeeds after its cancel was rejected is closed", async () => {
  const { clock, van, radio, link, dial, outcome } = real();
  van.set({ inRange: false });
  native.cancelFails = true;
  const attempt = dial().catch(({ code }) => code);
  await clock.advance(1000);
  expect([await outcome(link.disconnect()), await attempt]).toEqual(["ok", "unreachable"]);
  van.set({ inRange: true });
  await clock.advance(1000);
  expect([radio.linked.getState(), radio.links.size]).toEqual([van, 0]);
});

test("the echo of an earlier attempt's disconnect does not end a live link", async () => {
  const { clock, van, radio, request, connect } = real();
  await connect();
  DeviceEventEmitter.emit("disconnection", [null, { id: van.spec.id }]);
  await clock.advance(100);
  expect([request.onLost.mock.calls, radio.links.size]).toEqual([[], 1]);
});

test("cached handles are refreshed when asked", async () => {
  await real().connect({ refreshServices: true });
  expect(blePlx.connectToDevice.mock.calls[0][1]).toEqual({
    timeout: 3000,
    refreshGatt: "OnConnected",
  });
});

test.each([
  [100, {}, "unsupported"],
  [101, {}, "denied"],
  [102, {}, "off"],
  [401, { attErrorCode: 5 }, "pairing-refused"],
  [402, { attErrorCode: 15 }, "pairing-refused"],
  [403, { androidErrorCode: 137 }, "pairing-refused"],
  [200, { iosErrorCode: 14 }, "stale-bond"],
  [201, { androidErrorCode: 133 }, "unreachable"],
])("error %d with %o is typed as %s", async (errorCode, more, code) => {
  const { connect } = real();
  blePlx.connectToDevice.mockRejectedValueOnce(bleError(errorCode, more));
  expect(await connect()).toBe(code);
});
