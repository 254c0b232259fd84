import { createStore } from "zustand";

import type { FileKind, MailDraft, Mailer, SavedFile, ShareSheet } from "@/services/types";

import { flags } from "../flags";
import { contentsOf } from "./files";

type Route = { via: "share" | "mail" } & Partial<Omit<MailDraft, "file">>;
type ListedOutput = Route & { kind: FileKind; fileName: string; base64: string };
type Output = Route & { kind: FileKind; file: File };

const outputs: Output[] = [];
let mailAvailable = true;

/** The output whose sheet is open. With `?bare` none opens. */
export const shownOutput = createStore<(Output & { url: string }) | null>(() => null);

function handOver(saved: SavedFile, route: Route): void {
  const output = { ...route, kind: saved.kind, file: contentsOf(saved) };
  outputs.push(output);
  if (!flags.bare) shownOutput.setState({ ...output, url: URL.createObjectURL(output.file) }, true);
}

function base64Of(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,?/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const shareSheet: ShareSheet = {
  share: async (file) => handOver(file, { via: "share" }),
};

export const mailer: Mailer = {
  async compose({ file, ...draft }) {
    if (!mailAvailable) return "unavailable";
    handOver(file, { via: "mail", ...draft });
    return "opened";
  },
};

export const outputControls = {
  /** Oldest first. A mail also has its recipients, subject and body. */
  list: (): Promise<ListedOutput[]> =>
    Promise.all(
      outputs.map(async ({ file, ...rest }) => ({
        ...rest,
        fileName: file.name,
        base64: await base64Of(file),
      })),
    ),
  /** Cheap enough to poll, since it reads no file. */
  count: (): number => outputs.length,
  latestFile: (): File | undefined => outputs.at(-1)?.file,
};

export const mailerControls = {
  /** Unavailable is a phone with no mail account. */
  setAvailable(available: boolean): void {
    mailAvailable = available;
  },
};
