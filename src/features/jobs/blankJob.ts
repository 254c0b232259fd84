import { FT_PER_M, type UnitChoice } from "@/lib/units";

import type { JobDetails } from "./types";

export function blankJob(depthUnit: UnitChoice["depthUnit"]): JobDetails {
  return {
    name: "",
    client: null,
    siteAddress: null,
    jobNumber: null,
    contractor: null,
    installer: null,
    pileSpec: null,
    notes: null,
    equipment: null,
    calibratedOn: null,
    engineer: null,
    permitNumber: null,
    depthDatum: null,
    targetTorqueNm: null,
    minDepthM: null,
    ratingNm: null,
    plannedAngleDeg: null,
    angleToleranceDeg: null,
    helixPitchM: null,
    ktPerM: null,
    safetyFactor: 2,
    judgedTorque: "final",
    finalLengthM: depthUnit === "ft" ? 3 / FT_PER_M : 1,
  };
}
