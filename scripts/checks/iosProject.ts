import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import plist from "@expo/plist";

import { LANGUAGES } from "@/lib/locale";

import { version } from "../../package.json";

const PERMISSION_TEXTS = [
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  // Never shown, but the App Store refuses an app that links expo-location without it.
  "NSMotionUsageDescription",
];

export function checkIosProject(folder: string): void {
  const read = (file: string): string => readFileSync(path.join(folder, file), "utf8");
  const info: Record<string, unknown> = plist.parse(read("Info.plist"));

  function textIn(language: string, key: string): string | undefined {
    const strings = read(`Supporting/${language}.lproj/InfoPlist.strings`);
    return strings.match(new RegExp(`^${key} = "([^"]+)";$`, "m"))?.[1];
  }

  test("iOS explains just the permissions needed", () => {
    const explained = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(explained.sort(), PERMISSION_TEXTS);
  });

  test("iOS has each permission text in each language, and falls back on English", () => {
    for (const key of PERMISSION_TEXTS) {
      const texts = LANGUAGES.flatMap((language) => textIn(language, key) ?? []);
      assert.equal(new Set(texts).size, LANGUAGES.length, `${key} is missing or untranslated`);
      assert.equal(info[key], textIn("en", key));
    }
    assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  });

  test("iOS has no background mode, entitlement or shared folder", () => {
    assert.equal(info.UIBackgroundModes, undefined);
    assert.equal(info.UIFileSharingEnabled, undefined);
    assert.deepEqual(Object.keys(plist.parse(read("Pilewright.entitlements"))), []);
  });

  test("iOS rotates and follows the system's appearance", () => {
    assert.match(String(info.UISupportedInterfaceOrientations), /Portrait.*Landscape/);
    assert.match(String(info["UISupportedInterfaceOrientations~ipad"]), /Portrait.*Landscape/);
    assert.equal(info.UIUserInterfaceStyle, "Automatic");
  });

  test("iOS carries the package's version", () => {
    assert.equal(info.CFBundleShortVersionString, version);
  });
}
