import { printToFileAsync } from "expo-print";

import { printer } from "@/services/native/printer";

import { cachedFiles, putInCache, readUri } from "./fakeFileSystem";
import { settle } from "./phoneEvents";

jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const A4 = { widthPt: 595.28, heightPt: 841.89, marginPt: 36 };
let jobs;

beforeEach(() => {
  jest.useFakeTimers();
  jobs = [];
  printToFileAsync.mockImplementation(
    (options) =>
      new Promise((resolve, fail) => {
        const finish = () =>
          resolve({ uri: putInCache(`Print/${options.html}.pdf`, options.html) });
        jobs.push({ options, finish, fail });
      }),
  );
});

test("a page is printed at the paper's size and margins, whatever the phone's text size", async () => {
  const printing = printer.print("report", A4);
  await settle();
  jobs[0].finish();
  const saved = await (await printing).keepAs("job.pdf", "pdf");
  expect(jobs[0].options).toEqual({
    html: "report",
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
  expect([readUri(saved.uri), cachedFiles()]).toEqual(["report", ["Outgoing/job.pdf"]]);
});

test("prints run one at a time, and a failed one holds up no other", async () => {
  const [first, second] = [printer.print("first", A4), printer.print("second", A4)];
  await settle();
  expect(jobs).toHaveLength(1);
  jobs[0].fail(new Error("No space left"));
  await expect(first).rejects.toThrow("No space left");
  await settle();
  jobs[1].finish();
  await second;
  expect(cachedFiles()).toEqual(["Print/second.pdf"]);
});

test("a print that hangs times out, lets the next one run, and leaves no late file", async () => {
  const [first, second] = [printer.print("first", A4), printer.print("second", A4)];
  await settle();
  jest.advanceTimersByTime(180_000);
  await expect(first).rejects.toThrow("timed out");
  await settle();
  for (const job of jobs) job.finish();
  await second;
  expect(cachedFiles()).toEqual(["Print/second.pdf"]);
});
