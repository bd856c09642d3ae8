/** Top to bottom: a folder imports only those above it. */
const LAYERS = [
  "domain",
  "infrastructure",
  "i18n",
  "presentation",
  "car",
  "composition",
  "hooks",
  "design-system",
  "components",
  "screens",
  "navigation",
];

const TESTS = "__tests__";
const rule = (name, comment, from, to) => ({
  name,
  comment,
  severity: "error",
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    ...LAYERS.slice(0, -1).map((layer, index) =>
      rule(
        `${layer}-looks-up`,
        "Imports run one way, so a layer can be read and tested without those below it.",
        { path: `^src/${layer}/` },
        { path: `^src/(${LAYERS.slice(index + 1).join("|")})/` },
      ),
    ),
    rule(
      "adapters-come-from-an-entry",
      "Only an entry picks adapters, so the same app runs on real ones and on stand-ins.",
      { path: "^src/(?!infrastructure/)" },
      { path: "^src/infrastructure/" },
    ),
    rule(
      "design-system-stands-alone",
      "It knows no vehicle and holds no words.",
      { path: "^src/design-system/" },
      { path: "^src/(?!design-system/)" },
    ),
    rule(
      "core-needs-no-react",
      "A car starts the app with no React tree, and the simulations run it in plain Node.",
      { path: "^src/(domain|i18n|presentation|car|composition)/" },
      { path: "^node_modules/(@?react|@?expo|@iternio)" },
    ),
    rule(
      "device-libraries-stay-behind-ports",
      "Anywhere else they would crash the browser and escape the stand-ins.",
      { path: "^src/(?!infrastructure/)" },
      {
        path: "^node_modules/(react-native-(ble-plx|webview)|@iternio|@react-native-async-storage|expo-(?!font|status-bar))",
      },
    ),
    rule(
      "product-ships-alone",
      "The release must build with dev/ and test/ deleted.",
      { path: "^(index\\.ts|src/)" },
      { path: "^(dev|test|bench|scripts)/" },
    ),
    rule(
      "no-dev-dependency-in-product",
      "What ships is declared as a dependency.",
      { path: "^(index\\.ts|src/)" },
      { dependencyTypes: ["npm-dev", "npm-no-pkg"] },
    ),
    rule(
      "the-unit-is-the-other-party",
      "A simulator that shared the app's rules would agree with the app's mistakes.",
      { path: "^dev/simulation/" },
      { path: "^src/(?!domain/ports/)" },
    ),
    rule(
      "no-cycles",
      "With inline requires, a cycle's result depends on which screen opened first.",
      {},
      { circular: true },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^dev/dist" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
