const ES_MODULE_PACKAGES = ["d3-", "internmap"];
const NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "nativewind",
];

const MODULE_TRANSFORMER = ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }];

// Modules without React Native imports run once in plain Node.js; the others run under both platform presets.
const logicProject = {
  displayName: "logic",
  testEnvironment: "node",
  testMatch: [
    "<rootDir>/src/{backup,database,domain,help,locales,procedures,recording,reports,utils}/**/*.test.js",
    "<rootDir>/{dev,test/integration}/**/*.test.js",
  ],
  transform: { "\\.m?js$": MODULE_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupProperties.js"],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/src/{components,navigation,screens,sensors,services,state,theme}/**/*.test.js",
      "<rootDir>/test/acceptance/**/*.test.js",
    ],
    transform: {
      // The preset's own transformer leaves out React Compiler, so it would not test the code that a phone runs.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
      "\\.mjs$": MODULE_TRANSFORMER,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupProperties.js", "<rootDir>/test/support/setupNativeMocks.js"],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject("ios"), createPlatformProject("android")],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
