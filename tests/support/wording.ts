import type { ZodType } from "zod";

import { i18n } from "@/i18n";
import { createFormats } from "@/lib/formats";
import { resolveLocale, type Language, type PhoneLocale } from "@/lib/locale";
import type { UnitChoice } from "@/lib/units";

export function wordingFor(
  choice: Partial<UnitChoice & { language: Language | "system" }> = {},
  phone: PhoneLocale[] = [],
) {
  const { language, locale } = resolveLocale(choice.language ?? "system", phone);
  const formats = createFormats(locale, { torqueUnit: "ftlbf", depthUnit: "ft", ...choice });
  return { language, t: i18n.getFixedT(language), formats };
}

/** What a form's rule makes of typed input: the value, or the message under the field. */
export function outcome(rule: ZodType, typed: unknown) {
  const { data, error } = rule.safeParse(typed);
  return error ? error.issues[0].message : data;
}
