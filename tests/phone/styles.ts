// Takes Metro's part for src/global.css: compiles the app's classes for this platform.
import { execFileSync } from "node:child_process";

import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "src/global.css"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
);

setupAllComponents();
beforeEach(() => registerCSS(css, { inlineRem: 16 }));
