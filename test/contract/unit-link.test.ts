import { Platform } from "react-native";
import { bytes, linkBench } from "./link-bench";

describe.each(["stand-in", "react-native-ble-plx"])("UnitLink on the %s", (kind) => {
  test("a scan reports id, name, serial and signal, again and again until it is stopped", async () => {
    const { clock, van, scan } = linkBench(kind);
    const { heard, stop } = scan();
    await clock.advance(1000);
    stop();
    const count = heard.length;
    await clock.advance(1000);
    expect([count > 5, heard.length]).toEqual([true, count]);
    expect(heard.at(-1)).toEqual({
      id: van.spec.id,
      name: "Service van",
      serialTail: "004217",
      rssi: expect.closeTo(-54, -1),
    });
  });

  test.each([
    ["off", { power: "off" }],
    ["unsupported", { power: "unsupported" }],
    ["denied", { permitted: false }],
  ])("scan and connect both fail as %s", async (code, conditions) => {
    const { clock, radio, scan, connect } = linkBench(kind);
    radio.set(conditions);
    const { heard } = scan();
    await clock.advance(1000);
    expect([heard, await connect()]).toEqual([[code], code]);
  });

  test("a scan with location off says so", async () => {
    const { clock, radio, scan } = linkBench(kind, 30);
    radio.set({ locationOn: false });
    const { heard } = scan();
    await clock.advance(1000);
    expect(heard).toEqual(["location-off"]);
  });

  test("the radio's settled state and its changes are reported", async () => {
    const { clock, radio, link, scan } = linkBench(kind);
    const states = [];
    link.watchRadio((state) => states.push(state));
    scan();
    await clock.advance(500);
    radio.set({ power: "off" });
    radio.set({ power: "on" });
    expect(states).toEqual(["on", "off", "on"]);
  });

  test("packets cross unchanged in both directions", async () => {
    const { clock, link, request, connect, outcome } = linkBench(kind);
    expect([await connect(), request.onReached.mock.calls.length]).toEqual(["ok", 1]);
    const packets = [];
    link.subscribeToState((packet) => packets.push([...packet]));

    await outcome(link.writeCommand(bytes('{"op":"set","ch":3,"on":true,"lvl":80,"seq":12}')));
    await outcome(link.writeCommand(bytes('{"op":"layout","off":1,"seq":13}')));
    expect([...(await outcome(link.readLayout())).subarray(0, 9)]).toEqual([
      1,
      0,
      0,
      0,
      ...bytes('"v":7'),
    ]);
    await outcome(link.writeCommand(bytes('{"op":"fw.begin","size":9,"sha":"00","seq":14}')));
    await clock.advance(1000);
    await outcome(link.sendFirmwareChunk(Uint8Array.of(1, 0, 0, 0, 0, 255, 0, 128)));
    await clock.advance(100);

    expect(packets[0]).toEqual([...bytes('{"ch":3,"on":true,"lvl":80,"fault":"none","seq":12}')]);
    expect(packets.at(-1)).toEqual([1, 3, 0, 0, 0, 0, 0, 0, 0]);
    expect(await outcome(link.readRssi())).toBeCloseTo(-54, -1);
  });

  test("unsubscribing ends the packets and is no failure", async () => {
    const { clock, link, request, connect, outcome } = linkBench(kind);
    await connect();
    const onPacket = jest.fn();
    link.subscribeToState(onPacket)();
    expect(await outcome(link.writeCommand(bytes('{"op":"hello","seq":1}')))).toBe("ok");
    await clock.advance(2000);
    expect([onPacket.mock.calls, request.onLost.mock.calls]).toEqual([[], []]);
  });

  test("a connect times out as unreachable, cannot succeed later, and is no lost link", async () => {
    const { clock, van, radio, request, connect } = linkBench(kind);
    van.set({ inRange: false });
    expect([await connect(), Math.round(clock.now() / 1000)]).toEqual(["unreachable", 3]);
    van.set({ inRange: true });
    await clock.advance(120_000);
    expect([radio.links.size, request.onLost.mock.calls]).toEqual([0, []]);
  });

  test.each([0, 250, 350, 2000])(
    "a disconnect %d ms into connecting leaves nothing open and is no lost link",
    async (afterMs) => {
      const { clock, radio, link, request, dial, connect } = linkBench(kind);
      const attempt = dial().catch(() => {});
      await clock.advance(afterMs);
      await link.disconnect();
      await attempt;
      await clock.advance(5000);
      expect([radio.links.size, request.onLost.mock.calls, await connect()]).toEqual([0, [], "ok"]);
    },
  );

  test("a unit that hangs up is reported once, and operations then fail as unreachable", async () => {
    const { clock, van, link, request, connect, outcome } = linkBench(kind);
    await connect();
    const read = link.readLayout();
    van.hangUp();
    expect(await outcome(read)).toBe("unreachable");
    await clock.advance(100);
    expect(request.onLost.mock.calls).toMatchObject([[{ code: "unreachable" }]]);
    expect(await outcome(link.writeCommand(bytes("{}")))).toBe("unreachable");
  });

  test.each([
    ["refused", "pairing-refused"],
    // Android reports a stale bond as it does a refusal.
    ["stale", kind !== "stand-in" && Platform.OS === "android" ? "pairing-refused" : "stale-bond"],
  ])("the first read on a %s pairing fails as %s", async (pairing, code) => {
    const { radio, link, connect, outcome } = linkBench(kind);
    radio.set({ pairing });
    await connect();
    expect(await outcome(link.readLayout())).toBe(code);
  });
});
