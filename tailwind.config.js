const path = require("node:path");
const palette = require("./src/lib/palette.json");

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 19, 20, 24, 28, 32, 40,
];
const type = (sizePx, linePx) => [`${sizePx / 16}rem`, `${linePx / 16}rem`];

/** @type {import("tailwindcss").Config} */
module.exports = {
  darkMode: "class",
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    // Type is in rem and space in px, so a browser's text size acts as a phone's does.
    spacing: { px: "1px", ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    fontSize: {
      xs: type(13, 18),
      sm: type(15, 21),
      base: type(17, 23),
      lg: type(21, 26),
      xl: type(26, 32),
      "2xl": type(28, 34),
    },
    // A phone picks a weight by its face's name.
    fontFamily: {
      words: "Archivo_400Regular",
      "words-strong": "Archivo_600SemiBold",
      "words-heavy": "Archivo_700Bold",
      digits: "IBMPlexMono_400Regular",
      "digits-strong": "IBMPlexMono_600SemiBold",
    },
    borderRadius: { none: "0", sm: "8px", md: "12px", lg: "14px", xl: "22px", full: "9999px" },
    colors: {
      transparent: "transparent",
      scrim: "rgba(0, 0, 0, 0.55)",
      ...Object.fromEntries(Object.keys(palette.day).map((name) => [name, `var(--${name})`])),
    },
  },
};
