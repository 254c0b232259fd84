const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "sonner-native",
  "nativewind",
  "@formatjs",
  "d3-",
  "internmap",
];

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
};

/** The whole app under React Native's renderer, with one platform's files and branches. */
const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/*.test.tsx"],
  moduleNameMapper: { ...shared.moduleNameMapper, "\\.css$": "<rootDir>/tests/phone/styles.ts" },
  setupFilesAfterEnv: ["<rootDir>/tests/phone/setup.ts"],
});

/** @type {import("jest").Config} */
module.exports = {
  projects: [
    {
      ...shared,
      displayName: "Logic",
      // For speed: no React Native set-up, and no trip out of the sandbox for each built-in.
      transform: {
        "\\.m?[jt]sx?$": ["babel-jest", { caller: { platform: "web", isServer: true } }],
      },
      sandboxInjectedGlobals: ["Array", "JSON", "Math", "Object", "Promise", "String", "Symbol"],
      testMatch: ["<rootDir>/tests/!(services)/**/*.test.ts"],
    },
    {
      ...shared,
      displayName: "Adapters",
      preset: "jest-expo",
      testMatch: ["<rootDir>/tests/services/**/*.test.ts"],
    },
    phone("android"),
    phone("ios"),
  ],
  maxWorkers: 2,
  testTimeout: 60_000,
};
