const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const BASE_LAYERS = ["domain", "utils"];
const DATA_LAYERS = [...BASE_LAYERS, "locales", "procedures", "database"];
const STATE_LAYERS = [...DATA_LAYERS, "recording", "reports", "backup"];
const SCREEN_LAYERS = [...STATE_LAYERS, "state", "components", "theme", "help"];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  utils: ["domain"],
  theme: BASE_LAYERS,
  locales: BASE_LAYERS,
  help: BASE_LAYERS,
  procedures: BASE_LAYERS,
  sensors: BASE_LAYERS,
  services: [...BASE_LAYERS, "sensors"],
  components: [...BASE_LAYERS, "theme"],
  database: DATA_LAYERS,
  recording: DATA_LAYERS,
  reports: [...DATA_LAYERS, "theme"],
  backup: DATA_LAYERS,
  state: STATE_LAYERS,
  screens: [...SCREEN_LAYERS, "navigation"],
  navigation: [...SCREEN_LAYERS, "screens"],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
}));
const toolingZone = { target: ["./src", "./App.js", "./index.js"], from: ["./dev", "./test", "./e2e", "./bench"] };

module.exports = [
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "e2e/output/", "bench/output/"] },
  ...expoConfig,
  { rules: { curly: "error", "no-nested-ternary": "error", "prefer-const": "error" } },
  {
    files: ["src/**/*.js", "App.js", "index.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, toolingZone] }],
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage", "fetch"],
      "no-restricted-syntax": [
        "error",
        {
          selector: 'MemberExpression[object.property.name="formState"]',
          message: "Destructure formState: `form` keeps its identity, so React Compiler would reuse an outdated value.",
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks Array.prototype.toSorted." },
        { object: "Object", property: "groupBy", message: "Hermes lacks Object.groupBy." },
        { property: "throwIfAborted", message: "React Native's AbortSignal lacks it; use throwIfCancelled." },
        { object: "Alert", property: "alert", message: "Use useDialogs()." },
      ],
    },
  },
  {
    files: ["src/{backup,database,domain,procedures,recording,reports}/**/*.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo)($|[-/])" }] }] },
  },
  {
    files: ["**/*.test.js", "test/**/*.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "{.ci,bench,e2e,plugins,dev/server,dev/scripts}/**/*.js"],
    languageOptions: { globals: globals.node },
  },
];
