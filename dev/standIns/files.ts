import type { FileKind, Files, PendingFile, SavedFile } from "@/services/types";

const MIME_TYPES: Record<FileKind, string> = {
  pdf: "application/pdf",
  csv: "text/csv",
  backup: "application/octet-stream",
};

const saved = new Map<string, File>();
const unfinished = new Set<Blob[]>();
let appendsToFailure = Infinity;

/** The parts are Blobs, which the browser keeps off the JS heap as a phone keeps a file on disk. */
export function pendingFileOf(parts: Blob[]): PendingFile {
  unfinished.add(parts);
  return {
    async keepAs(name, kind) {
      if (!unfinished.delete(parts)) throw new Error("The temporary file no longer exists.");
      const file = new File(parts, name, { type: MIME_TYPES[kind] });
      saved.set(name, file);
      return { uri: `rig:///${encodeURIComponent(name)}`, name, kind, sizeBytes: file.size };
    },
    discard: async () => void unfinished.delete(parts),
  };
}

export function contentsOf({ name }: SavedFile): File {
  const file = saved.get(name);
  if (!file) throw new Error(`No file was saved as ${name}.`);
  return file;
}

export const files: Files = {
  async startText() {
    const parts: Blob[] = [];
    return {
      ...pendingFileOf(parts),
      async append(text) {
        appendsToFailure -= 1;
        if (appendsToFailure === 0) throw new Error("No space left on device");
        parts.push(new Blob([new TextEncoder().encode(text)]));
      },
    };
  },
};

export const fileControls = {
  /** Fails one append: the nth from now, counted from 1. */
  failAppend(nth: number): void {
    appendsToFailure = nth;
  },
  savedNames: (): string[] => [...saved.keys()],
  /** Temporary files that were neither kept nor discarded. */
  unfinishedCount: (): number => unfinished.size,
};
