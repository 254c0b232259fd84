import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { BackupFiles, PrivateCopy, ScratchDatabase } from "../backupFiles";
import { newPendingFile, pendingFileAt } from "./files";
import { openSqliteFile } from "./sqlite";

function scratchDatabaseAt({ uri, name, parentDirectory }: File): ScratchDatabase {
  return { ...pendingFileAt(uri), open: () => openSqliteFile(name, parentDirectory.uri) };
}

async function copyOf(uri: string): Promise<PrivateCopy> {
  const file = newPendingFile();
  const scratch = scratchDatabaseAt(file);
  try {
    await new File(uri).copy(file);
  } catch (error) {
    await scratch.discard();
    throw error;
  }
  return {
    ...scratch,
    sizeBytes: file.size,
    async firstBytes(count) {
      const handle = file.open();
      try {
        return handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
  };
}

export const backupFiles: BackupFiles = {
  // iOS gives null when it cannot tell, and that must not forbid a backup.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
  startEmpty: async () => scratchDatabaseAt(newPendingFile()),
  async pick() {
    // Android's picker copies on the main thread, where a large file would freeze the app.
    // On iOS its copy is what brings the file into a folder that expo-file-system owns.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === "ios" });
    const asset = assets?.[0];
    return asset ? { sizeBytes: asset.size ?? null, copy: () => copyOf(asset.uri) } : null;
  },
};
