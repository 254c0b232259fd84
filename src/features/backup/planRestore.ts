import { group, sort } from "d3-array";

import type { SqlAccess } from "@/db/database";
import { jobs, piles, settings } from "@/db/schema";
import { findJob } from "@/features/jobs/repositories/jobRepository";
import type { Job, JobDetails } from "@/features/jobs/types";
import { codeSortKey } from "@/features/piles/pileCode";
import { readingsFrom } from "@/features/piles/repositories/readingRepository";
import type { Pile } from "@/features/piles/types";
import { SLOT_MS } from "@/lib/limits";

import { withFreeCodes } from "./copyCodes";
import { contentOf, copyIdOf, isOutlastedBy, originOf, type PileVersion } from "./pileVersions";
import { asArriving, findVersion } from "./repositories/arrivals";
import { inSteps } from "./steps";
import type { JobPlan, Progress, RestorePlan } from "./types";

type PileName = Pick<Pile, "id" | "jobId" | "pileCode" | "codeKey">;

async function listPileNames({ orm }: SqlAccess): Promise<PileName[]> {
  const { id, jobId, pileCode, codeKey } = piles;
  const names = await orm.select({ id, jobId, pileCode, codeKey }).from(piles);
  return sort(names, (name) => codeSortKey(name.codeKey));
}

/** Whether this phone's pile holds all that the incoming one does. */
async function covers(db: SqlAccess, pileId: string, incoming: PileVersion): Promise<boolean> {
  if (pileId === copyIdOf(incoming)) return true;
  const here = await findVersion(db, pileId);
  if (contentOf(here) === contentOf(incoming)) return true;
  if (!isOutlastedBy(incoming, here)) return false;

  const { lastReading } = incoming;
  if (!lastReading) return true;
  // The slot that was open at the cut may have taken a later message since.
  const [twin] = await readingsFrom(db, pileId, lastReading.seq, 1);
  return twin !== undefined && Math.abs(twin.t - lastReading.t) <= SLOT_MS;
}

function differingDetails(here: Job, inBackup: Job): JobPlan["differingDetails"] {
  const { id: _id, createdAt: _createdAt, updatedAt: _updatedAt, ...details } = inBackup;
  return (Object.keys(details) as (keyof JobDetails)[]).filter((key) => here[key] !== details[key]);
}

async function lackingSettings(db: SqlAccess, backup: SqlAccess): Promise<RestorePlan["settings"]> {
  const [here] = await db.orm.select().from(settings);
  const [offered] = await backup.orm.select().from(settings);
  const lacking: RestorePlan["settings"] = {};
  for (const key of ["companyName", "companyLogo", "defaultRecipient"] as const) {
    if (offered?.[key] && !here?.[key]) lacking[key] = offered[key];
  }
  // Another company's logo and recipient have no place on this one's reports.
  return here?.companyName && here.companyName !== offered?.companyName ? {} : lacking;
}

/** Compares a backup with this phone, and writes to neither. */
export async function planRestore(
  db: SqlAccess,
  backup: SqlAccess,
  onProgress: Progress,
): Promise<Omit<RestorePlan, "madeAt">> {
  const plans = new Map<string, JobPlan>();
  for (const inBackup of await backup.orm.select().from(jobs).orderBy(jobs.name)) {
    const here = await findJob(db, inBackup.id);
    const differing = here ? differingDetails(here, inBackup) : [];
    plans.set(inBackup.id, {
      inBackup,
      here,
      differingDetails: differing,
      arrivals: [],
      renamed: [],
    });
  }

  const pilesHere = await listPileNames(db);
  const byOrigin = group(pilesHere, ({ id }) => originOf(id));
  const offered = await listPileNames(backup);
  await inSteps(offered, onProgress, async ({ id, jobId, pileCode }) => {
    const { arrivals, renamed } = plans.get(jobId)!;
    const stored = await findVersion(backup, id);
    const incoming = { ...stored, ...(await asArriving(backup, stored)).record };
    const kin = byOrigin.get(originOf(id)) ?? [];

    const codesHere: string[] = [];
    for (const pile of kin) if (await covers(db, pile.id, incoming)) codesHere.push(pile.pileCode);
    if (codesHere[0]) {
      if (!codesHere.includes(pileCode)) renamed.push({ inBackup: pileCode, here: codesHere[0] });
      return;
    }

    const differs = [...kin, ...arrivals].some((pile) => pile.id === id);
    const idHere = differs ? copyIdOf(incoming) : id;
    // Two piles of one file can hold the same record, and one copy of it is enough.
    if (arrivals.some((arrival) => arrival.id === idHere)) return;
    arrivals.push({
      inBackup: { id, pileCode },
      id: idHere,
      pileCode,
      copyBecause: differs ? "differs" : null,
      wasRecording: stored.pile.status === "recording",
    });
  });

  const byJob = group(pilesHere, ({ jobId }) => jobId);
  return {
    pileCount: offered.length,
    settings: await lackingSettings(db, backup),
    jobs: [...plans].map(([jobId, plan]) => {
      const codesHere = byJob.get(jobId)?.map(({ pileCode }) => pileCode) ?? [];
      return { ...plan, arrivals: withFreeCodes(plan.arrivals, codesHere) };
    }),
  };
}
