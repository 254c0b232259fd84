import type { Job } from "./types";

/** Without case or accents, which nobody types with gloves on. */
const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'")
    .toUpperCase();

/** The jobs in which every typed word is found. */
export function searchJobs<T extends Job>(jobs: readonly T[], typed: string): T[] {
  const words = fold(typed).split(/\s+/);
  return jobs.filter((job) => {
    const text = fold(
      [job.name, job.client, job.siteAddress, job.jobNumber, job.contractor].join(" "),
    );
    return words.every((word) => text.includes(word));
  });
}
