import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";

import { oneAtATime } from "@/lib/oneAtATime";

import type { FileKind, ShareSheet } from "../types";

const FILE_TYPES: Record<FileKind, SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  backup: { mimeType: "application/octet-stream", UTI: "public.data" },
};

const inTurn = oneAtATime();

export const shareSheet: ShareSheet = {
  share(file) {
    const open = (): Promise<void> => shareAsync(file.uri, FILE_TYPES[file.kind]);
    // Android throws while a sheet is open. iOS does not, and a sheet that fails to appear there
    // never settles, so nothing may wait on it.
    return Platform.OS === "android" ? inTurn(open) : open();
  },
};
