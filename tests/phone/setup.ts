import "react-native-gesture-handler/jestSetup";

import { View } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The half of FlashList's jestSetup that works. The other half names an export that is gone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// React Native's own mock of a view lacks this method of the real one.
View.prototype.getBoundingClientRect = () => ({ width: 340, height: 200 });

// Hermes lacks these. ESLint keeps them out of src/, but cannot see into the libraries.
for (const [owner, ...names] of [
  [Intl, "PluralRules", "Locale", "ListFormat", "RelativeTimeFormat", "Segmenter", "DisplayNames"],
  [Intl.NumberFormat.prototype, "formatToParts", "formatRange", "formatRangeToParts"],
  [Intl.DateTimeFormat.prototype, "formatRange", "formatRangeToParts"],
  [Array.prototype, "toSorted"],
] as const) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

// NativeWind reports through `log` that a late class has remounted a component.
const complaints = jest.fn();
for (const level of ["error", "warn", "log"] as const) console[level] = complaints;
afterEach(() => expect(complaints.mock.calls.splice(0)).toEqual([]));
