import { finalLengthPhrase } from "@/features/piles/phrases";

import type { AssessedPile, ReportOrder } from "../types";
import { across, space, stack, text, type Cell } from "./layout/boxes";
import { labelled } from "./layout/fields";
import { cellRun, type Frame, type Run } from "./layout/flow";

const SIGNING_ROOM_PT = 39;

type Definition = [applies: boolean, term: string, meaning: string];

/** Only the figures that this report prints are defined. */
function definitions({ job, wording }: ReportOrder, piles: readonly AssessedPile[]): Cell[] {
  const { t } = wording;
  const hasDepth = piles.some(({ pile }) => pile.depthM !== null);
  const hasLog = piles.some(({ summary }) => summary.depthRows.length > 0);
  const hasChecks = piles.some(({ assessment }) => assessment.checks.length > 0);
  const all: Definition[] = [
    [true, t("reports.underLoad"), t("reports.underLoadMeans")],
    [true, t("reports.finalFigures"), t("reports.finalMeans")],
    [true, t("piles.maxTorque"), t("reports.maxMeans")],
    [true, t("reports.workingFigures"), t("reports.workingMeans")],
    [true, t("piles.totalRotations"), t("reports.rotationsMeans")],
    [hasDepth, t("piles.depth"), t("reports.depthMeans")],
    [hasLog, t("reports.depthLog"), t("reports.depthLogMeans")],
    [
      hasLog || job.judgedTorque === "finalLength",
      finalLengthPhrase(wording, job),
      t("reports.finalLengthMeans"),
    ],
    [
      hasLog || job.helixPitchM !== null,
      t("criteria.advance"),
      t("reports.advanceMeans", { length: wording.formats.withUnit("depth", job.finalLengthM) }),
    ],
    [job.ktPerM !== null, t("piles.capacity"), t("reports.capacityMeans")],
    [hasChecks, t("reports.result"), t("reports.resultMeans")],
  ];
  return all
    .filter(([applies]) => applies)
    .map(([, term, meaning]) =>
      stack(space(1.5), across([text("term", term), text("fine", meaning, "soft")], [1, 3.2])),
    );
}

const signatureLine = (signer: string): Cell =>
  stack(space(SIGNING_ROOM_PT, "signature"), space(3), labelled(signer));

/** In one piece, so that nobody signs a page that is otherwise blank. */
export function closingRun(order: ReportOrder, frame: Frame, piles: readonly AssessedPile[]): Run {
  const { t } = order.wording;
  const signatures = across(
    [t("reports.installerSigns"), t("reports.engineerSigns")].map(signatureLine),
  );
  return cellRun(frame, [
    labelled(t("reports.definitions"), ...definitions(order, piles), signatures),
  ]);
}
