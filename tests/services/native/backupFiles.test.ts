import { getDocumentAsync } from "expo-document-picker";
import { openDatabaseAsync } from "expo-sqlite";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

import { backupFiles } from "@/services/native/backupFiles";

import { cachedFiles, Directory, File, putInCache, readUri } from "./fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

Object.defineProperties(File.prototype, {
  name: {
    get() {
      return path.basename(this.path);
    },
  },
  parentDirectory: {
    get() {
      return new Directory(this, "..");
    },
  },
});

beforeEach(() => {
  File.prototype.copy = async function (target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  };
  File.prototype.open = function () {
    return { readBytes: (count) => fs.readFileSync(this.path).subarray(0, count), close() {} };
  };
  openDatabaseAsync.mockImplementation(async (name, _, folderUri) => ({
    execAsync: async (script) => new File(folderUri, name).write(script),
  }));
});
afterEach(() => jest.restoreAllMocks());

function pick(text) {
  const uri = putInCache("Downloads/crew.pilewright", text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  return backupFiles.pick();
}

test("what SQLite writes to a scratch database is the file that is kept", async () => {
  const scratch = await backupFiles.startEmpty();
  await (await scratch.open()).exec("rows");
  expect(readUri((await scratch.keepAs("day.pilewright", "backup")).uri)).toBe("rows");
  expect(cachedFiles()).toEqual(["Outgoing/day.pilewright"]);
});

test("a picked file is measured, read and opened only as a private copy", async () => {
  const picked = await pick("original");
  const copy = await picked.copy();
  expect([picked.sizeBytes, copy.sizeBytes]).toEqual([null, 8]);
  expect(String(await copy.firstBytes(4))).toBe("orig");
  await (await copy.open()).exec("migrated");
  await copy.discard();
  expect(cachedFiles()).toEqual(["Downloads/crew.pilewright"]);
  expect(String(await (await picked.copy()).firstBytes(100))).toBe("original");
});

test("a copy that fails halfway leaves nothing", async () => {
  File.prototype.copy = async (target) => {
    target.write("ori");
    throw new Error("No space left on device");
  };
  await expect((await pick("original")).copy()).rejects.toThrow("No space");
  expect(cachedFiles()).toEqual(["Downloads/crew.pilewright"]);
});

test.each([
  ["android", false],
  ["ios", true],
])("on %s the picker's own copy is %s, and a cancel picks nothing", async (os, copies) => {
  jest.replaceProperty(Platform, "OS", os);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pick()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: copies });
});
