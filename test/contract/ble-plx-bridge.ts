import { fromByteArray, toByteArray } from "base64-js";
// biome-ignore lint/correctness/useReactNativePlatformComponents: used only on Android
import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";

const SERVICE = "a62c0001-698d-4926-9a03-284bf183c645";
const [COMMAND, STATE, LAYOUT] = ["2", "3", "4"].map((digit) => SERVICE.replace("1", digit));
const isAndroid = Platform.OS === "android";

/** What the bridge has seen, and the switches for its misbehaviour. */
export const native = {};

export const bleError = (errorCode, more = {}) => new Error(JSON.stringify({ errorCode, ...more }));

function stateName() {
  const { power, permitted } = native.radio.conditions;
  if (!native.settled) return "Unknown";
  if (!permitted && !isAndroid) return "Unauthorized";
  return { on: "PoweredOn", off: "PoweredOff", unsupported: "Unsupported" }[power];
}

function linkTo(id, [service, characteristic], expected) {
  if (expected && (service !== SERVICE || characteristic !== expected)) throw bleError(404);
  if (native.link?.unit.spec.id !== id) throw bleError(205);
  return native.link;
}

function transaction(id, work) {
  return new Promise((resolve, reject) => {
    native.transactions.set(id, reject);
    work.then(resolve, ({ code }) => {
      if (code === "stale-bond")
        reject(bleError(402, isAndroid ? { androidErrorCode: 137 } : { iosErrorCode: 14 }));
      else
        reject(
          code === "pairing-refused"
            ? bleError(402, { attErrorCode: isAndroid ? 5 : 15 })
            : bleError(201),
        );
    });
  }).finally(() => native.transactions.delete(id));
}

const methods = {
  createClient() {
    native.settled = isAndroid;
    native.clock.setTimer(200, () => {
      native.settled = true;
      if (!isAndroid) DeviceEventEmitter.emit("state", stateName());
    });
  },
  destroyClient: async () => native.stopWatching(),
  state: async () => stateName(),

  async startDeviceScan(services, options) {
    const { clock, radio, scanStarts } = native;
    const fail = (code) => DeviceEventEmitter.emit("scan", [bleError(code).message, null]);
    scanStarts.push(clock.now());
    if (isAndroid && scanStarts.filter((at) => clock.now() - at <= 30_000).length > 5)
      return fail(600);
    if (!radio.conditions.locationOn) return fail(601);
    const heard = new Set();
    native.stopScan = radio.listen(({ id, name, rssi, manufacturerData }) => {
      if (!services.includes(SERVICE) || (!isAndroid && heard.has(id) && !options.allowDuplicates))
        return;
      heard.add(id);
      DeviceEventEmitter.emit("scan", [
        null,
        {
          id,
          name: null,
          localName: name,
          rssi,
          manufacturerData: fromByteArray(manufacturerData),
        },
      ]);
    });
  },
  stopDeviceScan: async () => native.stopScan?.(),

  connectToDevice: (id, { timeout }) =>
    new Promise((resolve, reject) => {
      const ended = () => DeviceEventEmitter.emit("disconnection", [null, { id }]);
      const giveUp = (code) => {
        stopTimer();
        stopDialling();
        reject(bleError(code));
        ended();
      };
      const stopTimer = timeout
        ? native.clock.setTimer(timeout, () => giveUp(isAndroid ? 2 : 3))
        : () => {};
      const onLink = (link) => {
        stopTimer();
        Object.assign(native, { link, cancelDial: null });
        resolve({ id, mtu: 23 });
      };
      const stopDialling = native.radio.dial(id, onLink, () => {
        native.link = null;
        ended();
      });
      native.cancelDial = () => giveUp(2);
    }),
  async cancelDeviceConnection(id) {
    if (native.link) native.link.close();
    else if (native.cancelDial && !native.cancelFails) native.cancelDial();
    else throw bleError(205);
    return { id };
  },
  isDeviceConnected: async (id) => native.link?.unit.spec.id === id,
  async discoverAllServicesAndCharacteristicsForDevice(id, tx) {
    await transaction(tx, native.radio.discover(linkTo(id, [])));
    return { id };
  },
  servicesForDevice: async () => [{ uuid: SERVICE }],
  requestMTUForDevice: async (id) =>
    native.refusesRequests ? Promise.reject(bleError(206)) : { id, mtu: 517 },
  requestConnectionPriorityForDevice: async (id) =>
    native.refusesRequests ? Promise.reject(bleError(4)) : { id },
  readRSSIForDevice: async (id) => ({ id, rssi: native.radio.rssiOf(linkTo(id, []).unit) }),

  async readCharacteristicForDevice(id, service, characteristic, tx) {
    return {
      value: fromByteArray(
        await transaction(tx, native.radio.read(linkTo(id, [service, characteristic], LAYOUT))),
      ),
    };
  },
  async writeCharacteristicForDevice(id, service, characteristic, value, withResponse, tx) {
    const link = linkTo(id, [service, characteristic], COMMAND);
    if (withResponse) throw bleError(401);
    await transaction(
      tx,
      native.writesHang ? new Promise(() => {}) : link.write(toByteArray(value)),
    );
    return { value };
  },
  async monitorCharacteristicForDevice(id, service, characteristic, tx) {
    const stop = linkTo(id, [service, characteristic], STATE).subscribe((packet) =>
      DeviceEventEmitter.emit("read", [null, { value: fromByteArray(packet) }, tx]),
    );
    await transaction(tx, new Promise(() => {})).finally(stop);
  },
  cancelTransaction: async (tx) => native.transactions.get(tx)?.(bleError(2)),
};

/** `NativeModules.BlePlx`, with each platform's habits, over the simulated radio. */
export const blePlx = {
  ScanEvent: "scan",
  ReadEvent: "read",
  StateChangeEvent: "state",
  DisconnectionEvent: "disconnection",
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, jest.fn(method)])),
};

export function bridgeTo(radio, clock, androidApi = 34) {
  for (const key of Object.keys(native)) delete native[key];
  Object.assign(native, { radio, clock, scanStarts: [], transactions: new Map(), prompts: [] });
  native.stopWatching = radio.store.subscribe(() => DeviceEventEmitter.emit("state", stateName()));
  jest.clearAllMocks();
  if (!isAndroid) return;

  jest.spyOn(Platform, "Version", "get").mockReturnValue(androidApi);
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(
      async (name) => radio.conditions.permitted && native.prompts.flat().includes(name),
    );
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (names) => {
    native.prompts.push(names);
    return Object.fromEntries(
      names.map((name) => [name, radio.conditions.permitted ? "granted" : "never_ask_again"]),
    );
  });
}
