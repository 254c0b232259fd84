import type { Formats } from "@/lib/formats";

import type { Moment } from "../types";

/** Such as "Jan 7, 2027, 8:14:05 AM (UTC-8)". */
export function stampPhrase(
  formats: Formats,
  { ms, zone }: Moment,
  precision: "minute" | "second",
  separator = ", ",
): string {
  return `${formats.date(ms, zone)}${separator}${formats.time(ms, zone, precision)} (${formats.offset(ms, zone)})`;
}
