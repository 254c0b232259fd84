import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// expo-file-system over a real folder. It throws where the native module does.
export const cachePath = fs.mkdtempSync(path.join(tmpdir(), "pilewright-cache-"));
beforeEach(() => void fs.mkdirSync(cachePath, { recursive: true }));
afterEach(() => fs.rmSync(cachePath, { recursive: true, force: true }));

export const readUri = (uri) => fs.readFileSync(fileURLToPath(uri), "utf8");
export const cachedFiles = () =>
  fs
    .readdirSync(cachePath, { recursive: true })
    .filter((name) => fs.statSync(path.join(cachePath, name)).isFile())
    .sort();

export function putInCache(name, text = "", ageDays = 0) {
  const file = path.join(cachePath, name);
  const modifiedS = Date.now() / 1000 - ageDays * 86_400;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
  fs.utimesSync(file, modifiedS, modifiedS);
  return pathToFileURL(file).href;
}

class Entry {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  write(text, { append = false } = {}) {
    fs.writeFileSync(this.path, text, { flag: append ? "a" : "w" });
  }
  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error("Destination already exists");
    await Promise.resolve();
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export const Paths = { cache: new Directory(pathToFileURL(cachePath).href) };
