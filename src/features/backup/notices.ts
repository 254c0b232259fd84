import type { Arrival, JobPlan } from "./types";

type Notice = { kind: "clash" | "differs" | "wasRecording" | "renamed"; lines: string[] };

/** The line never breaks between an ID and its suffix. */
const becomes = (from: string, to: string): string => `${from} → ${to.replaceAll(" ", "\u00a0")}`;

/** The piles of a job that do not arrive just as the backup has them. */
export function noticesOf({ arrivals, renamed }: JobPlan): Notice[] {
  const copies = (because: Arrival["copyBecause"]): string[] =>
    arrivals
      .filter((pile) => pile.copyBecause === because)
      .map((pile) => becomes(pile.inBackup.pileCode, pile.pileCode));
  const finished = arrivals.filter((pile) => pile.wasRecording);
  const notices: Notice[] = [
    { kind: "clash", lines: copies("clash") },
    { kind: "differs", lines: copies("differs") },
    { kind: "wasRecording", lines: finished.map((pile) => pile.pileCode) },
    { kind: "renamed", lines: renamed.map((pile) => becomes(pile.inBackup, pile.here)) },
  ];
  return notices.filter(({ lines }) => lines.length > 0);
}
