// Only what is native is replaced: each library's own JavaScript runs as it does on a phone.
import { NativeModules } from "react-native";
import { blePlx } from "../contract/ble-plx-bridge";

NativeModules.BlePlx = blePlx;

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject: require("./car-bridge").createHybridObject },
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

NativeModules.RNCWebViewModule = {
  shouldStartLoadWithLockIdentifier: jest.fn(),
  isFileUploadSupported: jest.fn(),
};

// jest-expo has no native stand-in for this one, without which it cannot be imported.
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
