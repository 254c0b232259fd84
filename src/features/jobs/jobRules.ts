import { z } from "zod";

import {
  fieldRule,
  optionalText,
  quantityRule,
  Refusal,
  tidyText,
} from "@/components/common/fieldRules";
import { JUDGED_TORQUES } from "@/db/schema";
import type { Wording } from "@/i18n/wording";
import { LIMITS, type Limit } from "@/lib/limits";
import { TORQUE_TOLERANCE_NM, type Quantity } from "@/lib/units";

import { calendarDayRule } from "./calendarDayRule";
import type { JobDetails } from "./types";

export const JOB_NUMBERS = {
  targetTorqueNm: ["torque", LIMITS.criterionTorqueNm],
  minDepthM: ["depth", LIMITS.depthM],
  ratingNm: ["torque", LIMITS.criterionTorqueNm],
  plannedAngleDeg: ["angle", LIMITS.angleDeg],
  angleToleranceDeg: ["angle", LIMITS.angleToleranceDeg],
  helixPitchM: ["pitch", LIMITS.helixPitchM],
  ktPerM: ["kt", LIMITS.ktPerM],
  safetyFactor: ["factor", LIMITS.safetyFactor],
  finalLengthM: ["depth", LIMITS.finalLengthM],
} satisfies Partial<Record<keyof JobDetails, [Quantity, Limit]>>;

type NumberName = keyof typeof JOB_NUMBERS;

export const isJobNumber = (name: string): name is NumberName => name in JOB_NUMBERS;

export type TypedJob = Record<keyof JobDetails, string>;

export function typedJob({ formats }: Wording, job: JobDetails): TypedJob {
  const fields = Object.entries(job).map(([name, value]) => [
    name,
    isJobNumber(name) ? formats.editable(JOB_NUMBERS[name][0], job[name]) : (value ?? ""),
  ]);
  return Object.fromEntries(fields);
}

type Context = {
  /** What the fields started from. */
  source: JobDetails;
  /** What an emptied field that needs a value goes back to. */
  defaults: JobDetails;
  today: string;
};

export function jobRules(
  wording: Wording,
  { source, defaults, today }: Context,
): z.ZodType<JobDetails, TypedJob> {
  const { t, formats } = wording;
  function number(name: NumberName): z.ZodType<number | null, string> {
    const [quantity, limit] = JOB_NUMBERS[name];
    return quantityRule(wording, quantity, limit, source[name]);
  }

  return z
    .object({
      name: fieldRule((typed) => tidyText(typed) ?? new Refusal(t("jobs.nameRequired"))),
      client: optionalText,
      siteAddress: optionalText,
      jobNumber: optionalText,
      contractor: optionalText,
      installer: optionalText,
      pileSpec: optionalText,
      targetTorqueNm: number("targetTorqueNm"),
      notes: optionalText,
      minDepthM: number("minDepthM"),
      ratingNm: number("ratingNm"),
      plannedAngleDeg: number("plannedAngleDeg"),
      angleToleranceDeg: number("angleToleranceDeg"),
      helixPitchM: number("helixPitchM"),
      ktPerM: number("ktPerM"),
      safetyFactor: number("safetyFactor").transform((value) => value ?? defaults.safetyFactor),
      judgedTorque: z.string().pipe(z.enum(JUDGED_TORQUES)),
      finalLengthM: number("finalLengthM").transform((value) => value ?? defaults.finalLengthM),
      equipment: optionalText,
      calibratedOn: calendarDayRule(wording, today),
      engineer: optionalText,
      permitNumber: optionalText,
      depthDatum: optionalText,
    })
    .superRefine(({ targetTorqueNm, ratingNm, plannedAngleDeg, angleToleranceDeg }, context) => {
      function refuse(name: NumberName, message: string): void {
        context.addIssue({ code: "custom", path: [name], message });
      }
      if (ratingNm !== null && ratingNm < (targetTorqueNm ?? 0) - TORQUE_TOLERANCE_NM) {
        refuse(
          "ratingNm",
          t("criteria.ratingBelowTarget", { target: formats.withUnit("torque", targetTorqueNm) }),
        );
      }
      if (plannedAngleDeg !== null && angleToleranceDeg === null)
        refuse("angleToleranceDeg", t("criteria.toleranceNeeded"));
      if (plannedAngleDeg === null && angleToleranceDeg !== null)
        refuse("plannedAngleDeg", t("criteria.angleNeeded"));
    });
}
