import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { shareSheet } from "@/services/native/shareSheet";

import { runOn, settle } from "./phoneEvents";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const fileOf = (kind) => ({
  uri: `file:///cache/job.${kind}`,
  name: `job.${kind}`,
  kind,
  sizeBytes: 1,
});
let open;

beforeEach(() => {
  open = [];
  shareAsync.mockImplementation(async (uri, options) => {
    if (Platform.OS === "android" && open.length > 0) throw new Error("Another share is pending");
    await new Promise((dismiss) => open.push({ uri, options, dismiss }));
  });
});

test.each([
  ["pdf", "application/pdf", "com.adobe.pdf"],
  ["csv", "text/csv", "public.comma-separated-values-text"],
  ["backup", "application/octet-stream", "public.data"],
])("a %s is shared as %s", (kind, mimeType, UTI) => {
  runOn("ios");
  shareSheet.share(fileOf(kind));
  expect(open).toMatchObject([{ uri: fileOf(kind).uri, options: { mimeType, UTI } }]);
});

test("on Android a second file waits for the open sheet", async () => {
  runOn("android");
  const both = Promise.all([shareSheet.share(fileOf("pdf")), shareSheet.share(fileOf("csv"))]);
  for (const kind of ["pdf", "csv"]) {
    await settle();
    expect(open).toMatchObject([{ uri: fileOf(kind).uri }]);
    open.pop().dismiss();
  }
  await both;
});

test("on iOS a sheet that never settles blocks no later one", async () => {
  runOn("ios");
  shareSheet.share(fileOf("pdf"));
  shareSheet.share(fileOf("csv"));
  await settle();
  expect(open).toHaveLength(2);
});
