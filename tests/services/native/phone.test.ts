import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking } from "react-native";

import { phone } from "@/services/native/phone";

import { settle, takeOverAppState } from "./phoneEvents";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test("the app is away as soon as iOS makes it inactive", () => {
  const setAppState = takeOverAppState();
  const heard = [];
  const stop = phone.onActiveChange((active) => heard.push(active));
  for (const state of ["inactive", "background", "active"]) setAppState(state);
  stop();
  setAppState("background");
  expect(heard).toEqual([false, false, true]);
});

test("the screen is kept awake until it is let go, also after a refusal", async () => {
  const tags = new Set();
  activateKeepAwakeAsync
    .mockImplementation(async (tag) => tags.add(tag))
    .mockRejectedValueOnce(new Error("The current activity is no longer available"));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
  const held = [];
  for (const awake of [true, true, true, false]) {
    phone.keepAwake(awake);
    await settle();
    held.push(tags.size);
  }
  expect(held).toEqual([0, 1, 1, 0]);
});

test("the WiFi settings open where there is an intent for them, else the app's own page", async () => {
  const opened = [];
  Linking.openSettings = async () => opened.push("app");
  Linking.sendIntent = async (action) => opened.push(action);
  phone.openWifiSettings();
  Linking.sendIntent = () => Promise.reject(new Error("Unsupported"));
  phone.openWifiSettings();
  await settle();
  expect(opened).toEqual(["android.settings.WIFI_SETTINGS", "app"]);
});
