const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

// A folder imports only from the lines below its own.
const LAYERS = [
  ["shell"],
  ["screens"],
  ["features/backup", "features/reports"],
  ["features/recording"],
  ["features/piles"],
  ["features/jobs", "features/sensor"],
  ["features/charts"],
  ["features/settings"],
  ["components/common"],
  ["components/ui"],
  ["services"],
  ["db"],
  ["i18n"],
  ["lib"],
];

const layerZones = LAYERS.flatMap((line, depth) =>
  line.flatMap((folder) =>
    LAYERS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => ({ target: `./src/${folder}`, from: `./src/${other}` })),
  ),
);

const entryZones = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./tests", "./scripts"] },
  {
    target: ["./src/!(services)/**/*", "./src/services/*.{ts,tsx}"],
    from: "./src/services/native",
    message: "Only an entry imports a native adapter.",
  },
];

const NOT_IN_HERMES = [
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "Segmenter" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { property: "toSorted" },
  { property: "toRelative" },
  { property: "toRelativeCalendar" },
  { property: "toHuman" },
  { property: "formatToParts" },
].map((entry) => ({ ...entry, message: "Hermes lacks it, so it fails on a phone." }));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "out/", "test-results/"] },
  expo,
  { settings: { "import/resolver": { typescript: true } } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...entryZones] }],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "no-restricted-globals": ["error", "Buffer", "__DEV__", "process"],
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.object.name='Math'] > SpreadElement",
          message: "Spreading a long pile's readings overflows the stack.",
        },
      ],
    },
  },
]);
