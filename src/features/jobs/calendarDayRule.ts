import { DateTime } from "luxon";
import type { z } from "zod";

import { fieldRule, Refusal } from "@/components/common/fieldRules";
import type { Wording } from "@/i18n/wording";

/** Every real day that the text could mean. Only with points is the day known to come first. */
function possibleDays(text: string): DateTime<true>[] {
  const [, a = "", mark, b = "", c = ""] =
    /^(\d{1,4}) ?([-./ ]) ?(\d{1,2}) ?[-./ ] ?(\d{1,4})$/.exec(text) ??
    /^(\d{4})()(\d\d)(\d\d)$/.exec(text) ??
    [];
  const orders =
    a.length === 4
      ? [[a, b, c]]
      : mark === "." || Number(a) === Number(b)
        ? [[c, b, a]]
        : [
            [c, a, b],
            [c, b, a],
          ];
  return orders
    .map(([year, month, day]) => DateTime.utc(Number(year), Number(month), Number(day)))
    .filter((day): day is DateTime<true> => day.isValid && day.year >= 1900);
}

/** A day that has come, stored as yyyy-MM-dd. */
export function calendarDayRule(
  { t, formats }: Wording,
  today: string,
): z.ZodType<string | null, string> {
  const spell = (day: DateTime): string => formats.date(day.toMillis(), "utc");
  return fieldRule((typed) => {
    if (typed.trim() === "") return null;
    const [day, other] = possibleDays(typed.trim());
    if (!day) return new Refusal(t("input.notADate", { example: today }));
    if (other)
      return new Refusal(t("input.ambiguousDate", { first: spell(day), second: spell(other) }));
    return day.toISODate() > today ? new Refusal(t("input.futureDate")) : day.toISODate();
  });
}
