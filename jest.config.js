const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "nativewind",
  "@formatjs",
  "d3-",
  "internmap",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/tests/**/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
  testTimeout: 60_000,
};
