import { DateTime } from "luxon";

import { FT_PER_M, FTLBF_PER_NM } from "@/lib/units";

import type { JobScript, PileScript } from "../crew/recordJob";

const ft = (feet: number): number => feet / FT_PER_M;
const ftlbf = (torque: number): number => torque / FTLBF_PER_NM;

/** Extensions go on briskly, since every idle second is ten more rows to load. */
function piles(prefix: string, feet: number, scripts: PileScript[]): PileScript[] {
  return scripts.map((script, index) => ({
    pileCode: `${prefix}${index + 1}`,
    plannedDepthM: ft(feet),
    extensionMs: 40_000,
    ...script,
  }));
}

/** Made-up jobs, the newest of them finished shortly before `now`. */
export function sampleJobs(now: number): JobScript[] {
  const daysAgo = (days: number): DateTime => DateTime.fromMillis(now).minus({ days });
  const morning = (days: number): number => daysAgo(days).set({ hour: 8, minute: 7 }).toMillis();
  const crew = {
    contractor: "Groundline Piling",
    installer: "Crew 2",
    equipment: "5 t excavator, 12,000 ft·lbf drive head",
    calibratedOn: daysAgo(140).toISODate(),
    depthDatum: "Existing grade",
  };

  return [
    {
      job: {
        name: "Hillcrest underpinning",
        client: "Private owner",
        siteAddress: "8 Hillcrest Ave",
      },
      startedAt: morning(27),
      seed: 11,
      piles: piles("U-", 14, [{}, { ground: "cobble" }]),
    },
    {
      job: {
        ...crew,
        name: "Marsh boardwalk",
        client: "Parks department",
        siteAddress: "East trailhead",
        pileSpec: "1½ in square shaft, 10-12 in helices",
        notes: "Work from the mats only.",
        targetTorqueNm: ftlbf(2500),
        minDepthM: ft(12),
        ratingNm: ftlbf(6500),
        ktPerM: 10 * FT_PER_M,
        judgedTorque: "finalLength",
      },
      startedAt: morning(20),
      seed: 12,
      site: { latitude: 47.80612, longitude: -122.38671 },
      piles: piles("B-", 14, [{ ground: "soft" }, { ground: "soft" }, { ground: "soft" }]),
    },
    {
      job: {
        ...crew,
        name: "Solar array, block C",
        client: "Fieldlight Energy",
        siteAddress: "County Rd 12",
        jobNumber: "FE-218",
        pileSpec: "3½ in round shaft, 12 in helix",
        targetTorqueNm: ftlbf(4500),
        minDepthM: ft(7),
        ratingNm: ftlbf(13_000),
        ktPerM: 7 * FT_PER_M,
      },
      startedAt: morning(2),
      seed: 13,
      model: "spool",
      site: { latitude: 46.98431, longitude: -120.41785 },
      piles: piles("C-", 10, [
        {},
        {},
        { ground: "refusal", notes: "Rock at 7 ft. Left in place for the engineer's decision." },
        {},
      ]),
    },
    {
      job: {
        ...crew,
        name: "Alder Street annex",
        client: "Northbank Builders",
        siteAddress: "410 Alder St",
        jobNumber: "27-004",
        pileSpec: "2⅞ in round shaft, 8-10-12 in helices",
        engineer: "Harbourside Geotechnical",
        permitNumber: "BLD-0412",
        notes: "Gas service marked along the north wall.",
        targetTorqueNm: ftlbf(5000),
        minDepthM: ft(18),
        ratingNm: ftlbf(7900),
        plannedAngleDeg: 0,
        angleToleranceDeg: 3,
        helixPitchM: ft(3 / 12),
        ktPerM: 9 * FT_PER_M,
      },
      startedAt: daysAgo(0).minus({ hours: 2 }).toMillis(),
      seed: 14,
      site: { latitude: 47.80722, longitude: -122.37906 },
      piles: piles("P-", 21, [
        {},
        {},
        {
          ground: "soft",
          plannedDepthM: ft(28),
          notes: "Old fill. A fourth section did not help.",
        },
        { gapMs: 9000 },
        { ground: "cobble", notes: "Cobbles at 10 ft and 15 ft." },
        {},
      ]),
    },
  ];
}
