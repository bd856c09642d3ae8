import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

const CATEGORY_PROPERTY = "ReactNativeAutoPlay_androidAutoAppCategory";

function scene(className: string, name: string, delegate: string): Array<Record<string, string>> {
  return [
    {
      UISceneClassName: className,
      UISceneConfigurationName: name,
      UISceneDelegateClassName: delegate,
    },
  ];
}

const withCarPlayScenes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: scene(
          "UIWindowScene",
          "WindowApplication",
          "WindowApplicationSceneDelegate",
        ),
        CPTemplateApplicationSceneSessionRoleApplication: scene(
          "CPTemplateApplicationScene",
          "CarPlayHeadUnit",
          "HeadUnitSceneDelegate",
        ),
      },
    };
    return plist;
  });

const withCarPlayEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    entitlements.modResults["com.apple.developer.carplay-driving-task"] = true;
    return entitlements;
  });

/** The library's default is a navigation app, with the permissions of one. */
const withAndroidAutoCategory: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(
      (entry) => entry.type !== "property" || entry.key !== CATEGORY_PROPERTY,
    );
    gradle.modResults = [...others, { type: "property", key: CATEGORY_PROPERTY, value: "iot" }];
    return gradle;
  });

/** CarPlay is a setting because a build with its entitlement cannot be signed until Apple grants it. */
const withCarDisplay: ConfigPlugin<{ carPlay: boolean; iconFont: string }> = (
  config,
  { carPlay, iconFont },
) =>
  withPlugins(config, [
    withAndroidAutoCategory,
    // The car draws icons natively, from the iOS bundle or from Android's res/font.
    [
      "expo-font",
      {
        ios: { fonts: [iconFont] },
        android: {
          fonts: [
            { fontFamily: "AuxhandCarIcons", fontDefinitions: [{ path: iconFont, weight: 400 }] },
          ],
        },
      },
    ],
    ...(carPlay ? [withCarPlayScenes, withCarPlayEntitlement] : []),
  ]);

export default withCarDisplay;
