export const settings = {
  title: "Settings",
  sounds: "Button sounds",
  haptics: "Haptics",
  keepScreenOn: "Keep screen on",
  theme: "Theme",
  themes: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  language: "Language",
  languages: {
    system: "Auto",
    en: "English",
    fr: "Français",
  },
  unit: "Unit",
  refreshLayout: "Refresh layout",
  autoConnect: "Connect automatically",
  firmware: "Gateway firmware",
  gatewayPage: "Gateway configuration page",
  needsWifi: "Needs the gateway’s Wi-Fi",
  needsUnit: "Connect to a unit first",
  needsLink: "Only while connected",
  needsGateway: "Only for gateways",
  needsAddress: "The gateway reports no web address",
  help: "Help",
  about: "Auxhand {{version}} · collects no data",
  storage: {
    "save-failed": {
      title: "Could not save",
      body: "The change holds until the app closes. Free some storage on this device and try again.",
    },
    "load-failed": {
      title: "Could not read saved data",
      body: "Nothing was removed. Restart the app to try again.",
    },
    "damaged-record": {
      title: "A saved record was damaged",
      body: "It was set aside. Everything else is as you left it.",
    },
  },
} as const;
