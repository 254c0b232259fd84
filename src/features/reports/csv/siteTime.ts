import { DateTime } from "luxon";

/** Clocks change on a quarter hour of UTC, so an offset holds for the whole of one. */
const QUARTER_HOUR_MS = 900_000;

/** Writes ISO 8601 with the site's offset, asking luxon only once for each quarter hour. */
export function siteTimeWriter(zone: string): (ms: number) => string {
  let known = { quarter: NaN, offsetMs: 0, suffix: "" };
  return (ms) => {
    const quarter = Math.floor(ms / QUARTER_HOUR_MS);
    if (quarter !== known.quarter) {
      const time = DateTime.fromMillis(ms, { zone });
      known = { quarter, offsetMs: time.offset * 60_000, suffix: time.toFormat("ZZ") };
    }
    return new Date(ms + known.offsetMs).toISOString().slice(0, -1) + known.suffix;
  };
}
