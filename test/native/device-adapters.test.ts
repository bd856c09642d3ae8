import AsyncStorage from "@react-native-async-storage/async-storage";
import * as audio from "expo-audio";
import { getBatteryLevelAsync } from "expo-battery";
import { setStringAsync } from "expo-clipboard";
import * as haptics from "expo-haptics";
import * as keepAwake from "expo-keep-awake";
import * as composer from "expo-mail-composer";
import { Appearance, AppState, Linking, Platform } from "react-native";
import { createSceneForeground } from "../../src/infrastructure/car/scene-foreground";
import { appForeground } from "../../src/infrastructure/device/app-foreground";
import { deviceBattery } from "../../src/infrastructure/device/device-battery";
import { deviceClipboard } from "../../src/infrastructure/device/device-clipboard";
import { createDeviceDisplay } from "../../src/infrastructure/device/device-display";
import { deviceHaptics } from "../../src/infrastructure/device/device-haptics";
import { deviceMail } from "../../src/infrastructure/device/device-mail";
import { deviceSettings } from "../../src/infrastructure/device/device-settings";
import { MixingSound } from "../../src/infrastructure/device/mixing-sound";
import { deviceStorage } from "../../src/infrastructure/storage/device-storage";
import { headUnit } from "./car-bridge";

jest.mock("expo-battery");
jest.mock("expo-clipboard");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-mail-composer");

const settled = () => new Promise(setImmediate);
beforeEach(() => jest.clearAllMocks());

describe("sound (acceptance check 12)", () => {
  const player = { seekTo: jest.fn(async () => {}), play: jest.fn(), release: jest.fn() };
  beforeEach(() => audio.createAudioPlayer.mockReturnValue(player));

  test("mixing, with every field given, is in force before the first play", async () => {
    const sound = new MixingSound();
    expect(audio.setAudioModeAsync).not.toHaveBeenCalled();
    const pending = [];
    audio.setAudioModeAsync.mockReturnValue(new Promise((resolve) => pending.push(resolve)));
    sound.enable();
    sound.play("on");
    await settled();
    expect(player.play).not.toHaveBeenCalled();
    expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: Platform.OS === "android",
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });

    pending[0]();
    await settled();
    sound.play("on");
    await settled();
    sound.disable();
    expect([player.play.mock.calls.length, player.release.mock.calls.length]).toEqual([1, 2]);
  });

  test("nothing plays if mixing cannot be set", async () => {
    audio.setAudioModeAsync.mockRejectedValue(new Error("In a call"));
    const sound = new MixingSound();
    sound.enable();
    await settled();
    sound.play("on");
    await settled();
    expect(player.play).not.toHaveBeenCalled();
  });
});

describe("mail", () => {
  const draft = { recipient: null, subject: "Subject", body: "Body" };

  test("Android's constant 'sent' counts only as opened, and no recipient is invented", async () => {
    composer.isAvailableAsync.mockResolvedValue(true);
    composer.composeAsync.mockResolvedValue({ status: "sent" });
    expect(await deviceMail.compose(draft)).toBe("opened");
    await deviceMail.compose({ ...draft, recipient: "help@maker.example" });
    expect(composer.composeAsync.mock.calls.map(([{ recipients }]) => recipients)).toEqual([
      [],
      ["help@maker.example"],
    ]);
  });

  test("no account, and a composer that rejects, are both unavailable", async () => {
    composer.isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    composer.composeAsync.mockRejectedValue(new Error("No activity"));
    expect([await deviceMail.compose(draft), await deviceMail.compose(draft)]).toEqual([
      "unavailable",
      "unavailable",
    ]);
    expect(composer.composeAsync).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [0.19999999, 20],
  [0.194, 19],
  [0, 0],
  [-1, null],
])("a battery level of %d is %s per cent", async (level, percent) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await deviceBattery.percent()).toBe(percent);
});

test("the clipboard says whether it copied", async () => {
  setStringAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("Denied"));
  expect([await deviceClipboard.copy("a"), await deviceClipboard.copy("b")]).toEqual([true, false]);
});

test("a failure has a haptic of its own", () => {
  for (const call of [haptics.impactAsync, haptics.selectionAsync, haptics.notificationAsync])
    call.mockRejectedValue(new Error("No motor"));
  for (const cue of ["on", "off", "long-press", "step", "failure"]) deviceHaptics.play(cue);
  expect(haptics.notificationAsync.mock.calls).toEqual([["error"]]);
});

test("each claim on the screen is let go by itself, and the theme reaches the system unless CarPlay is built in", () => {
  keepAwake.activateKeepAwakeAsync.mockResolvedValue();
  keepAwake.deactivateKeepAwake.mockResolvedValue();
  const setScheme = jest.spyOn(Appearance, "setColorScheme");
  createDeviceDisplay(true).applyTheme("light");
  const display = createDeviceDisplay(false);
  display.keepAwake();
  display.keepAwake()();
  display.applyTheme("dark");
  display.applyTheme("system");
  const [first, second] = keepAwake.activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect([keepAwake.deactivateKeepAwake.mock.calls, setScheme.mock.calls]).toEqual([
    [second],
    [["dark"], ["unspecified"]],
  ]);
});

test("a release of the screen that failed is made good before the next claim", async () => {
  keepAwake.activateKeepAwakeAsync.mockResolvedValue();
  keepAwake.deactivateKeepAwake.mockResolvedValue().mockRejectedValueOnce(new Error("No activity"));
  const display = createDeviceDisplay(false);
  display.keepAwake()();
  await settled();
  display.keepAwake();
  expect(keepAwake.deactivateKeepAwake.mock.calls).toEqual([["auxhand-1"], ["auxhand-1"]]);
});

test("Bluetooth settings open directly on Android, and through the app's page on iOS", () => {
  Linking.sendIntent.mockResolvedValue();
  Linking.openSettings.mockResolvedValue();
  deviceSettings.open("bluetooth");
  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.OS === "android" ? [[["android.settings.BLUETOOTH_SETTINGS"]], []] : [[], [[]]],
  );
});

test("an app that is merely inactive, or shown only in the car, is not in the foreground", () => {
  const seen = [];
  appForeground.watch((active) => seen.push(active));
  for (const state of ["inactive", "active"]) AppState.addEventListener.mock.calls[0][1](state);

  const scenes = createSceneForeground();
  seen.push(scenes.isActive());
  scenes.watch((active) => seen.push(active));
  for (const state of ["willAppear", "didAppear", "willDisappear"]) headUnit.emit("main", state);
  expect(seen).toEqual([false, true, false, true, false]);
});

test("one unreadable stored value costs no other", async () => {
  for (const key of ["bad", "good", "gone"]) await deviceStorage.write(key, "1");
  await deviceStorage.remove("gone");
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("Row too big"));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));
  expect(await deviceStorage.readAll()).toEqual([
    ["bad", null],
    ["good", "1"],
  ]);
});
