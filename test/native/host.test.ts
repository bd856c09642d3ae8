/** The host adapter of a build that was configured with this feedback address. */
function hostBuiltWith(address) {
  jest.resetModules();
  jest.replaceProperty(process, "env", { ...process.env, AUXHAND_FEEDBACK_ADDRESS: address });
  // Jest compiles the config's TypeScript itself.
  jest.doMock("tsx/cjs", () => ({}));
  jest.doMock("expo-constants", () => ({ expoConfig: require("../../app.config").default }));
  return require("../../src/infrastructure/device/device-host").deviceHost;
}

test.each([
  [" help@maker.example ", "help@maker.example"],
  ["", null],
  [undefined, null],
])("the build setting %j gives the feedback address %j", (setting, feedbackAddress) => {
  expect(hostBuiltWith(setting)).toMatchObject({
    feedbackAddress,
    appVersion: require("../../package.json").version,
  });
});
