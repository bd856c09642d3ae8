const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/{contract,native}/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/native-modules.ts"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@iternio|@noble))",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
