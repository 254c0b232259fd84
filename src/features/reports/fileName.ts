import { DateTime } from "luxon";

import type { Moment, ReportOrder } from "./types";

const JOB_PART_MAX_BYTES = 120;

/** A letter keeps its marks, without which the scripts of India and Thailand cannot be read. */
const safe = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/(\p{L}\p{M}*|[\p{Nd}_-])|[^]/gu, (_, kept?: string) => kept ?? "_");

function cutToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return [...text].filter((sign) => (bytes += encoder.encode(sign).length) <= maxBytes).join("");
}

export function reportFileName(
  { job, content, wording }: Pick<ReportOrder, "job" | "content" | "wording">,
  { ms, zone }: Moment,
): string {
  const parts = [
    cutToBytes(safe(job.name), JOB_PART_MAX_BYTES),
    DateTime.fromMillis(ms, { zone }).toISODate({ format: "basic" }),
  ];
  if (content.format === "csv" && content.sheet !== "readings") {
    parts.push(safe(wording.t(content.sheet === "piles" ? "piles.title" : "reports.depthLog")));
  }
  return `${parts.join("_")}.${content.format}`;
}
