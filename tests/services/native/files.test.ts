import { files, tidyCache } from "@/services/native/files";

import { cachedFiles, putInCache, readUri } from "./fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

async function written(...pages) {
  const pending = await files.startText();
  for (const page of pages) await pending.append(page);
  return pending;
}

test("a file written in pages gets its name only when it is kept", async () => {
  const pending = await written("\uFEFFFundação;", "Müller\r\n");
  expect(cachedFiles()).toEqual([expect.stringMatching(/^Pending\//)]);
  const saved = await pending.keepAs("Fundação.csv", "csv");
  expect(saved).toMatchObject({ name: "Fundação.csv", kind: "csv", sizeBytes: 23 });
  expect(readUri(saved.uri)).toBe("\uFEFFFundação;Müller\r\n");
  expect(cachedFiles()).toEqual(["Outgoing/Fundação.csv"]);
});

test("two files can be written at once, and the later one kept replaces its namesake", async () => {
  const [first, second] = await Promise.all([written("a", "a"), written("b", "b")]);
  expect(readUri((await first.keepAs("job.csv", "csv")).uri)).toBe("aa");
  expect(readUri((await second.keepAs("job.csv", "csv")).uri)).toBe("bb");
  expect(cachedFiles()).toEqual(["Outgoing/job.csv"]);
});

test("a discarded file leaves nothing, however often it is discarded", async () => {
  const pending = await written("half");
  await pending.discard();
  await pending.discard();
  expect(cachedFiles()).toEqual([]);
});

test("a discard after keeping spares the kept file", async () => {
  const pending = await written("whole");
  const saved = await pending.keepAs("job.csv", "csv");
  await pending.discard();
  expect(readUri(saved.uri)).toBe("whole");
});

test("a launch clears temporary files and reports over a week old, and nothing else", () => {
  for (const folder of ["Pending", "Print", "DocumentPicker", "ImageManipulator"]) {
    putInCache(`${folder}/leftover`);
  }
  putInCache("Outgoing/old.pdf", "", 8);
  putInCache("Outgoing/unsent.pdf", "", 6);
  putInCache("font.ttf", "", 100);
  tidyCache();
  expect(cachedFiles()).toEqual(["Outgoing/unsent.pdf", "font.ttf"]);
});

test("old reports also go when the app is never relaunched", async () => {
  putInCache("Outgoing/old.pdf", "", 8);
  await (await written()).keepAs("new.csv", "csv");
  expect(cachedFiles()).toEqual(["Outgoing/new.csv"]);
});

test("a folder that cannot be read stops neither the launch nor the rest of the tidying", () => {
  putInCache("Pending");
  putInCache("Print/leftover");
  tidyCache();
  expect(cachedFiles()).toEqual(["Pending"]);
});
