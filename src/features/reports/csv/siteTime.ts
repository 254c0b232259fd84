import { DateTime } from "luxon";

const MINUTE_MS = 60_000;

/** Writes ISO 8601 with the site's offset. Clocks change between minutes, so luxon is asked once for each. */
export function siteTimeWriter(zone: string): (ms: number) => string {
  let minute = { startMs: NaN, head: "", offset: "" };
  return (ms) => {
    const startMs = Math.floor(ms / MINUTE_MS) * MINUTE_MS;
    if (startMs !== minute.startMs) {
      const time = DateTime.fromMillis(startMs, { zone, locale: "en-US" });
      minute = { startMs, head: time.toFormat("yyyy-MM-dd'T'HH:mm:"), offset: time.toFormat("ZZ") };
    }
    const digits = String(ms - startMs).padStart(5, "0");
    return `${minute.head}${digits.slice(0, 2)}.${digits.slice(2)}${minute.offset}`;
  };
}
