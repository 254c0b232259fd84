import type { Tone } from "@/components/common/tones";
import { NOTE_KINDS } from "@/db/schema";
import type { Criteria } from "@/features/jobs/types";
import type { Wording } from "@/i18n/wording";
import { stopwatch } from "@/lib/formats";
import type { Quantity } from "@/lib/units";

import type { Assessment, Check } from "./assessment";
import { serialsOf, type SensorRecord } from "./record";
import { totalRotations } from "./rotations";
import type { Flag, Pile, PileEvent, PileSummary, RotationWindow } from "./types";

// The screens and the reports share these, so that they say the same of a pile.

export const VERDICT_TONES: Record<Assessment["verdict"], Tone> = {
  completed: "neutral",
  meets: "good",
  review: "caution",
  fallsShort: "fault",
};

export function resultPhrase({ t }: Wording, { verdict, shortfalls }: Assessment): string {
  if (verdict !== "fallsShort") return t(`result.${verdict}`);
  return shortfalls.map(({ criterion }) => t(`result.${criterion}`)).join(" · ");
}

/** A derived figure with its unit, or the words that say it is missing. */
export function determined({ t, formats }: Wording, quantity: Quantity, si: number | null): string {
  return si === null ? t("piles.notDetermined") : formats.withUnit(quantity, si);
}

const FLAG_QUANTITIES: Partial<Record<Flag["code"], Quantity>> = {
  poorGps: "distance",
  depthJump: "depth",
};

export function flagPhrase({ t, formats }: Wording, { code, amount = 0 }: Flag): string {
  const quantity = FLAG_QUANTITIES[code];
  return t(`flags.${code}`, {
    amount: quantity ? formats.withUnit(quantity, amount) : formats.number(amount, 1),
  });
}

export function finalLengthPhrase({ t, formats }: Wording, job: Criteria): string {
  return t("piles.lastLength", { length: formats.withUnit("depth", job.finalLengthM) });
}

export function judgedPhrase(wording: Wording, job: Criteria): string {
  return job.judgedTorque === "final"
    ? wording.t("piles.finalTorque")
    : finalLengthPhrase(wording, job);
}

type CheckPhrases = { figure: string; required: string; recorded: string };

export function checkPhrases(wording: Wording, job: Criteria, check: Check): CheckPhrases {
  const { t, formats } = wording;
  const figures: Record<Check["criterion"], [string, Quantity]> = {
    target: [judgedPhrase(wording, job), "torque"],
    minDepth: [t("piles.depth"), "depth"],
    rating: [t("piles.maxTorque"), "torque"],
    angle: [t("piles.finalAngle"), "angle"],
    advance: [t("criteria.advance"), "pitch"],
  };
  const [figure, quantity] = figures[check.criterion];
  const value = formats.withUnit(quantity, check.required);
  const required =
    check.criterion === "angle"
      ? `${value} ± ${formats.withUnit("angle", job.angleToleranceDeg ?? 0)}`
      : t(check.criterion === "rating" ? "result.atMost" : "result.atLeast", { value });
  return { figure, required, recorded: determined(wording, quantity, check.recorded) };
}

export function checkOutcome(
  { t }: Wording,
  { shortfalls }: Assessment,
  check: Check,
): { tone: Tone; text: string } {
  if (check.met) return { tone: "good", text: t("result.met") };
  return {
    tone: shortfalls.includes(check) ? "fault" : "caution",
    text: t(check.met === null ? "result.open" : "result.notMet"),
  };
}

/** The checks that call for review, then every flag, also those that leave the result alone. */
export function doubtPhrases(
  wording: Wording,
  job: Criteria,
  { summary, assessment }: { summary: PileSummary; assessment: Assessment },
): string[] {
  const openChecks = assessment.doubts.filter((doubt) => "criterion" in doubt);
  return [
    ...openChecks.map((check) =>
      check.met === null
        ? wording.t("result.missing", { figure: checkPhrases(wording, job, check).figure })
        : wording.t(`result.${check.criterion}`),
    ),
    ...summary.flags.map((flag) => flagPhrase(wording, flag)),
  ];
}

export function rangePhrase({ t }: Wording, from: string, to: string): string {
  return from === to ? from : t("piles.range", { from, to });
}

export function angleRangePhrase(wording: Wording, summary: PileSummary): string {
  const angle = (deg: number | null): string => wording.formats.withUnit("angle", deg);
  return rangePhrase(wording, angle(summary.minAngleDeg), angle(summary.maxAngleDeg));
}

export function readingsPhrase({ t, formats }: Wording, pile: Pile, summary: PileSummary): string {
  return t("piles.readingTally", {
    kept: formats.number(summary.readingCount),
    dropped: formats.number(pile.droppedCount),
  });
}

export function windowPhrases(
  { t, formats }: Wording,
  pile: Pile,
  window: RotationWindow,
): { times: string; counts: string; turns: string } {
  const count = (turns: number | null): string => formats.figure("count", turns);
  const elapsed = (ms: number): string => stopwatch(ms - pile.startedAt);
  return {
    times: `${elapsed(window.startedAt)}–${elapsed(window.stoppedAt ?? window.startedAt)}`,
    counts: `${count(window.startCount)} → ${count(window.stopCount)}`,
    turns: t("piles.rotationsShort", { turns: count(totalRotations([window])) }),
  };
}

export function locationPhrase(
  { t, formats }: Wording,
  { latitude, longitude, gpsAccuracyM }: Pile,
): string {
  if (latitude === null || longitude === null) return t("piles.noLocation");
  const place = [latitude, longitude].map((degrees) => formats.plain(degrees, 6));
  const accuracy = gpsAccuracyM === null ? "" : ` ±${formats.withUnit("distance", gpsAccuracyM)}`;
  return `${place.join(formats.decimalMark === "," ? "; " : ", ")}${accuracy}`;
}

/** Each sensor that measured these piles, once. A pile stores only its last sensor's type. */
export function sensorsPhrase({ t }: Wording, records: readonly SensorRecord[]): string | null {
  const typeOf = new Map(records.map(({ pile }) => [pile.deviceSerial, pile.deviceType]));
  const names = [...new Set(records.flatMap(serialsOf))].map((serial) => {
    const type = typeOf.get(serial);
    return type ? `${t(`sensor.${type}`)} ${serial}`.trim() : serial;
  });
  return names.join(", ") || null;
}

export const isNote = (event: PileEvent): boolean => NOTE_KINDS.some((kind) => kind === event.kind);

/** The crew's notes, numbered as the charts pin them. */
export function pinnedNotes(events: readonly PileEvent[]): Map<PileEvent, string> {
  return new Map(events.filter(isNote).map((note, index) => [note, String(index + 1)]));
}

export function eventPhrase(
  { t, formats }: Wording,
  { kind, depthM, formerSerial }: PileEvent,
): string {
  const depth = formats.withUnit("depth", depthM);
  const event = t(`events.${kind}`, { serial: formerSerial ?? "", depth });
  return depthM === null || kind === "depthEdited" ? event : t("events.atDepth", { event, depth });
}
