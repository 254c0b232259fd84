import * as Location from "expo-location";

import { locator } from "@/services/native/locator";

import { settle } from "./phoneEvents";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

let watches, fixes, unavailable;
const watch = () =>
  locator.watch(
    (fix) => fixes.push(fix),
    () => (unavailable += 1),
  );
const position = (accuracy) => ({
  coords: { latitude: 0, longitude: -78.5, accuracy },
  timestamp: 1000.4,
});

beforeEach(() => {
  watches = [];
  fixes = [];
  unavailable = 0;
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockImplementation(
    (options, report, fail) =>
      new Promise((resolve) => {
        const remove = jest.fn();
        watches.push({ options, report, fail, remove, begin: () => resolve({ remove }) });
      }),
  );
});

test("the watch asks for the best fixes, standing still, with no settings dialog", async () => {
  watch();
  await settle();
  expect(watches[0].options).toEqual({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test("fixes are reported in whole milliseconds until the watch is stopped", async () => {
  const stop = watch();
  await settle();
  watches[0].begin();
  await settle();
  watches[0].report(position(4));
  stop();
  watches[0].report(position(3));
  expect(fixes).toEqual([{ latitude: 0, longitude: -78.5, accuracyM: 4, takenAt: 1000 }]);
  expect(watches[0].remove).toHaveBeenCalledTimes(1);
});

test("an invalid position is dropped, and an unknown accuracy is not taken for a perfect one", async () => {
  watch();
  await settle();
  for (const accuracy of [-1, 0, null]) watches[0].report(position(accuracy));
  expect(fixes.map(({ accuracyM }) => accuracyM)).toEqual([null, null]);
});

test("a watch that begins after Finish is removed", async () => {
  const stop = watch();
  await settle();
  stop();
  watches[0].begin();
  await settle();
  expect(watches[0].remove).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  "a prompt answered (%s) after Finish starts and says nothing",
  async (granted) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    watch()();
    await settle();
    expect([watches, unavailable]).toEqual([[], 0]);
  },
);

test("a refusal makes the location unavailable", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  watch();
  await settle();
  expect([watches, unavailable]).toEqual([[], 1]);
});

test("location that is switched off is unavailable, and gives fixes once switched on", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  watch();
  await settle();
  watches[0].report(position(9));
  expect([unavailable, fixes.length]).toEqual([1, 1]);
});

test("a fault at the start of a watch, or later, makes the location unavailable", async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error("No location provider"));
  watch();
  watch();
  await settle();
  watches[0].fail("Location is unavailable");
  expect(unavailable).toBe(2);
});
