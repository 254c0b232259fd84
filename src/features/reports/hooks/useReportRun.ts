import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useSettings } from "@/features/settings/hooks/useSettings";
import { useDatabase, useServices } from "@/services/context";

import { MAIL_WARNING_BYTES, mailDraft } from "../mail";
import { makeReport } from "../makeReport";
import { ReportRefusal } from "../refusal";
import type { Progress, Report, ReportOrder } from "../types";

/** Drawing the progress after every page would slow the report down. */
const PROGRESS_MS = 200;

export type Route = "share" | "mail";

type Hitch = "failed" | "pilesChanged" | "largeForMail" | "noMailApp" | "notShared";

type Outcome = { report?: Report; hitch?: Hitch };

/** The options may change while a report is made from the earlier ones. */
type Working = { order: ReportOrder; progress: Progress };

export type ReportRun = Outcome & {
  working: Working | null;
  /** Makes the file afresh, then hands it over. */
  start(route: Route): Promise<void>;
  cancel(): void;
  handOver(route: Route, report: Report): Promise<void>;
  dismissHitch(): void;
};

export function useReportRun(order: ReportOrder): ReportRun {
  const db = useDatabase();
  const services = useServices();
  const navigation = useNavigation();
  const { defaultRecipient } = useSettings();
  const [working, setWorking] = useState<Working | null>(null);
  const [latest, setLatest] = useState<Outcome & { order?: ReportOrder }>({});
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  // A file that was made from other options or older piles is not offered again.
  const { report, hitch }: Outcome = latest.order === order ? latest : {};
  const settle = (outcome: Outcome): void => setLatest({ ...outcome, order });

  async function handOver(route: Route, made: Report): Promise<void> {
    const { shareSheet, mailer } = services;
    settle({ report: made });
    const opening =
      route === "share"
        ? shareSheet.share(made.file)
        : mailer.compose(mailDraft(order, made, defaultRecipient));
    if ((await opening.catch(() => "unavailable")) === "unavailable") {
      settle({ report: made, hitch: route === "share" ? "notShared" : "noMailApp" });
    }
  }

  async function start(route: Route): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    settle({});
    let shownAt = -Infinity;
    function onProgress(progress: Progress): void {
      const now = services.clock.monotonicMs();
      if (progress.stage === "piles" && now - shownAt < PROGRESS_MS) return;
      shownAt = now;
      setWorking({ order, progress });
    }
    onProgress({ stage: "piles", fraction: 0 });

    const outcome = await makeReport(db, services, order, { signal, onProgress }).then(
      (made): Outcome => {
        const isLarge = route === "mail" && made.file.sizeBytes > MAIL_WARNING_BYTES;
        return { report: made, hitch: isLarge ? "largeForMail" : undefined };
      },
      (error: unknown): Outcome => {
        const changed = error instanceof ReportRefusal && error.reason === "pilesChanged";
        return { hitch: changed ? "pilesChanged" : "failed" };
      },
    );
    if (signal.aborted) return;
    setWorking(null);
    settle(outcome);
    // A sheet must not spring up over a recording that the user has gone back to.
    if (outcome.report && !outcome.hitch && navigation.isFocused())
      await handOver(route, outcome.report);
  }

  return {
    working,
    report,
    hitch,
    start,
    handOver,
    cancel() {
      running.current?.abort();
      setWorking(null);
    },
    dismissHitch: () => settle({ report }),
  };
}
