import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { Files, PendingFile } from "../types";

const KEPT_FOLDER = "Outgoing";
const PENDING_FOLDER = "Pending";
// The others are where expo-print, the document picker and the image manipulator leave their files.
const SCRATCH_FOLDERS = [PENDING_FOLDER, "Print", "DocumentPicker", "ImageManipulator"];
// A mail app may read its attachment only once the phone is back online, days later.
const KEEP_FOR_MS = 7 * 24 * 60 * 60 * 1000;

function cacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  return folder;
}

function sweep(folderName: string, isDue: (file: File) => boolean): void {
  try {
    for (const entry of cacheFolder(folderName).list()) {
      if (entry instanceof File && isDue(entry)) entry.delete();
    }
  } catch {
    // Tidying must not stop a launch or a report. The next sweep tries again.
  }
}

function sweepExpired(): void {
  sweep(KEPT_FOLDER, (file) => Date.now() - (file.lastModified ?? 0) > KEEP_FOR_MS);
}

/** For launch only, when no temporary file is in use. */
export function tidyCache(): void {
  for (const name of SCRATCH_FOLDERS) sweep(name, () => true);
  sweepExpired();
}

/** A free temporary name. The file itself is not created. */
export const newPendingFile = (): File => new File(cacheFolder(PENDING_FOLDER), randomUUID());

// Takes a URI, since a `File` follows its move, and a late discard would delete the kept file.
export function pendingFileAt(uri: string): PendingFile {
  return {
    async keepAs(name, kind) {
      sweepExpired();
      const kept = new File(cacheFolder(KEPT_FOLDER), name);
      await new File(uri).move(kept, { overwrite: true });
      return { uri: kept.uri, name, kind, sizeBytes: kept.size };
    },
    async discard() {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

export const files: Files = {
  async startText() {
    const file = newPendingFile();
    file.create();
    return {
      ...pendingFileAt(file.uri),
      append: async (text) => file.write(text, { append: true }),
    };
  },
};
