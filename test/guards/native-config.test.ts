import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { prebuild } from "./prebuild";

const plain = prebuild({});
const withCarPlay = prebuild({ AUXHAND_CARPLAY: "1" });
const manifest = plain.read("android/app/src/main/AndroidManifest.xml");
const info = plain.plist("Info.plist");

function libraryManifests() {
  const linked = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [
        "node_modules/expo/bin/autolinking",
        command,
        "--platform",
        "android",
        "--json",
      ]),
    );
  const folders = [
    ...linked("resolve").modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  // The car library's build takes its "nonnav" manifest for the iot category.
  const manifests = folders.flatMap(
    (folder) =>
      ["-nonnav", ""]
        .map((variant) => `${folder}/src/main/AndroidManifest${variant}.xml`)
        .find(existsSync) ?? [],
  );
  return manifests.map((path) => readFileSync(path, "utf8"));
}

function permissionsIn(xml) {
  return [...xml.matchAll(/<(uses-permission(?:-sdk-23)?)\s[^>]*>/g)].map(([tag, element]) => ({
    key: `${element} ${tag.match(/android:name="(.*?)"/)[1]}`,
    maxSdk: tag.match(/maxSdkVersion="(\d+)"/)?.[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

test("Android asks for exactly these permissions, with the libraries' manifests merged in", () => {
  const fromLibraries = libraryManifests().flatMap(permissionsIn);
  expect(fromLibraries.map(({ key }) => key)).toContain(
    "uses-permission android.permission.RECORD_AUDIO",
  );
  const merged = new Map(
    [...fromLibraries, ...permissionsIn(manifest)].map((entry) => [entry.key, entry]),
  );
  const names = [...merged.values()]
    .filter(({ removed }) => !removed)
    .map(({ key, maxSdk }) => key.split(".").at(-1) + (maxSdk ? ` up to API ${maxSdk}` : ""));
  expect(names.sort()).toEqual([
    "ACCESS_COARSE_LOCATION up to API 30",
    "ACCESS_FINE_LOCATION up to API 30",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  expect(manifest).toMatch(/BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"/);
});

test("iOS has exactly these purpose strings, in both languages, and only Bluetooth in the background", () => {
  const purposes = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(purposes)).toEqual({
    NSBluetoothAlwaysUsageDescription:
      "Auxhand uses Bluetooth to find your vehicle’s units and switch its equipment.",
    NSLocalNetworkUsageDescription:
      "Auxhand opens your gateway’s configuration page on the gateway’s own Wi-Fi.",
  });
  for (const [key] of purposes)
    expect(plain.read("ios/Auxhand/Supporting/fr.lproj/InfoPlist.strings")).toContain(key);
  expect(info.UIBackgroundModes).toEqual(["bluetooth-central"]);
});

test("nothing is backed up, tracked or collected", () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(plain.plist("PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test("tablets, landscape, the gateway's plain http and shared files are all declared", () => {
  expect(info.UISupportedInterfaceOrientations).toContain("UIInterfaceOrientationLandscapeLeft");
  expect(plain.read("ios/Auxhand.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
  expect(info.CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ["public.data"] }]);
  for (const part of [
    'usesCleartextTraffic="true"',
    "android.intent.action.SEND",
    'mimeType="application/octet-stream"',
  ])
    expect(manifest).toContain(part);
  expect(plain.read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
    "<monochrome",
  );
});

test("Android Auto gets its category, keep rule and icon font", () => {
  expect(plain.read("android/gradle.properties")).toContain(
    "ReactNativeAutoPlay_androidAutoAppCategory=iot",
  );
  expect(plain.read("android/app/proguard-rules.pro")).toContain(
    "-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.**",
  );
  expect(plain.read("android/app/src/main/res/font/auxhand_icons.ttf")).not.toBe("");
});

test("one setting turns on CarPlay's scenes and its entitlement together", () => {
  expect([info.UIApplicationSceneManifest, plain.plist("Auxhand.entitlements")]).toEqual([
    undefined,
    {},
  ]);
  expect(withCarPlay.plist("Auxhand.entitlements")).toEqual({
    "com.apple.developer.carplay-driving-task": true,
  });
  expect(
    withCarPlay.plist("Info.plist").UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: "WindowApplicationSceneDelegate" },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      { UISceneDelegateClassName: "HeadUnitSceneDelegate" },
    ],
  });
  expect(withCarPlay.read("ios/Auxhand.xcodeproj/project.pbxproj")).toContain(
    "auxhand_icons.ttf in Resources",
  );
});
