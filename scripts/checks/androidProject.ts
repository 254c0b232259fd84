import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import { LANGUAGES } from "@/lib/locale";

import { version } from "../../package.json";
import { runOffline } from "./expoCli";

type Manifest = AndroidConfig.Manifest.AndroidManifest["manifest"];
type Entry = { $: { "android:name": string; "tools:node"?: string } };
type Project = { sourceDir: string };

const NEEDED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CHANGE_NETWORK_STATE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "VIBRATE",
];

function autolinking<Result>(command: string): Result {
  const args = [command, "--platform", "android", "--json"];
  return JSON.parse(runOffline("expo-modules-autolinking", args));
}

/** The manifests that Gradle merges into the app's own in a release build. */
function libraryManifestFiles(): string[] {
  const { modules } = autolinking<{ modules: { projects: Project[] }[] }>("resolve");
  const { dependencies } = autolinking<{
    dependencies: Record<string, { platforms: { android: Project } }>;
  }>("react-native-config");
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

async function readManifest(file: string): Promise<Manifest> {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

/** The short names that are left once the merge has made the app's removals. */
function surviving(entries: Entry[]): string[] {
  const shortName = ({ $ }: Entry): string => $["android:name"].replace(/.*\./, "");
  const removed = entries.filter(({ $ }) => $["tools:node"] === "remove").map(shortName);
  return [...new Set(entries.map(shortName))].filter((name) => !removed.includes(name)).sort();
}

export function checkAndroidProject(folder: string): void {
  const read = (file: string): string => readFileSync(path.join(folder, file), "utf8");
  const own = readManifest(path.join(folder, "src/main/AndroidManifest.xml"));
  const all = Promise.all([own, ...libraryManifestFiles().map(readManifest)]);

  test("Android asks for just the permissions needed, its libraries' included", async () => {
    const asked = (await all).flatMap((manifest) => [
      ...(manifest["uses-permission"] ?? []),
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ]);
    assert.deepEqual(surviving(asked), NEEDED_PERMISSIONS);
  });

  test("Android declares no service and no receiver", async () => {
    const declared = (await all)
      .flatMap(({ application = [] }) => application)
      .flatMap(({ service = [], receiver = [] }) => [...service, ...receiver]);
    assert.deepEqual(surviving(declared), []);
  });

  test("Android keeps the database out of cloud backups", async () => {
    assert.equal((await own).application?.[0]?.$["android:allowBackup"], "false");
  });

  test("Android rotates, and changes theme or language, without a restart", async () => {
    const activity = (await own).application?.[0]?.activity?.[0]?.$;
    assert.equal(activity?.["android:screenOrientation"], "unspecified");
    const handled = activity["android:configChanges"]?.split("|");
    for (const change of ["orientation", "screenSize", "uiMode", "locale"]) {
      assert.ok(handled?.includes(change), change);
    }
  });

  test("Android targets an API level that needs no ACCESS_LOCAL_NETWORK", () => {
    const versions = readFileSync("node_modules/react-native/gradle/libs.versions.toml", "utf8");
    assert.match(versions, /^targetSdk = "36"$/m, "From API 37 the sensor needs that permission");
  });

  test("Android offers each language", () => {
    const offered = read("src/main/res/xml/locales_config.xml").match(/(?<=android:name=")\w+/g);
    assert.deepEqual(offered, LANGUAGES);
  });

  test("Android carries the package's version", () => {
    assert.equal(read("build.gradle").match(/versionName "(.*)"/)?.[1], version);
  });

  test("Android has a themed icon and a night splash", () => {
    assert.match(read("src/main/res/mipmap-anydpi-v26/ic_launcher.xml"), /<monochrome/);
    assert.match(read("src/main/res/values-night/colors.xml"), /splashscreen_background/);
  });
}
