import type { TFunction } from "i18next";

import { createFormats, type Formats } from "@/lib/formats";
import { resolveLocale, type Language, type PhoneLocale } from "@/lib/locale";
import { requiredContext } from "@/lib/requiredContext";
import type { UnitChoice } from "@/lib/units";

import { i18n } from ".";

/** The user's language, locale and units: all that is needed to put a record into words. */
export type Wording = { language: Language; t: TFunction; formats: Formats };

export function wordingFor(
  choice: UnitChoice & { language: Language | "system" },
  phone: readonly PhoneLocale[],
): Wording {
  const { language, locale } = resolveLocale(choice.language, phone);
  return { language, t: i18n.getFixedT(language), formats: createFormats(locale, choice) };
}

export const [WordingProvider, useWording] = requiredContext<Wording>("Wording");
