import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState, Linking, Platform } from "react-native";
import { deviceFiles } from "../../src/infrastructure/device/device-files";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

/** Puts a file where the system would, and gives the address that the app is told. */
function arrive(name, bytes) {
  const inbox = new Directory(Paths.document, "Inbox");
  inbox.create({ idempotent: true, intermediates: true });
  const file = new File(inbox, name);
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

const contents = async (file) => [file.name, file.size, [...(await file.read())]];

async function watch(initialUrl) {
  const files = [];
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  deviceFiles.watchShared((file) => files.push(file));
  await new Promise(setImmediate);
  return { files, open: (url) => Linking.addEventListener.mock.calls.at(-1)[1]({ url }) };
}

beforeEach(() => {
  jest.clearAllMocks();
  getSharedPayloads.mockReturnValue([]);
});

test("a picked file keeps the picker's name, and backing out gives none", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
  const uri = arrive("1234", [1, 2]);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name: "gateway.img" }],
  });
  expect(await contents(await deviceFiles.pick())).toEqual(["gateway.img", 2, [1, 2]]);
  new File(uri).delete();
});

test("a file opened with the app arrives once, cold or running, and other links are ignored", async () => {
  const { files, open } = await watch(arrive("cold.bin", [7]));
  open(arrive("warm.bin", [8, 9]));
  open("auxhand://expo-development-client");
  expect(await Promise.all(files.map(contents))).toEqual([
    ["cold.bin", 1, [7]],
    ["warm.bin", 2, [8, 9]],
  ]);
});

test("a file that comes with a new activity and no event arrives too, once", async () => {
  const { files } = await watch(null);
  Linking.getInitialURL.mockResolvedValue(arrive("1000012", [3]));
  for (const _ of [1, 2]) await AppState.addEventListener.mock.calls.at(-1)[1]("active");
  expect(await Promise.all(files.map(contents))).toEqual([["", 1, [3]]]);
});

test("a file whose address Linking never hears is found in Android's payload or iOS's Inbox", async () => {
  getSharedPayloads.mockReturnValue([
    { value: "https://example.com/fw.bin" },
    { value: arrive("shared.bin", [5]) },
  ]);
  const { files } = await watch(Platform.OS === "android" ? "auxhand://expo-sharing" : null);
  expect(await Promise.all(files.map(contents))).toEqual([["shared.bin", 1, [5]]]);
  expect(clearSharedPayloads).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
