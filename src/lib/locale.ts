export const LANGUAGES = ["en", "fr", "pt", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export type PhoneLocale = { languageCode: string | null; regionCode: string | null };

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The chosen language, with the phone's region where the phone speaks that language too. */
export function resolveLocale(
  choice: Language | "system",
  phone: readonly PhoneLocale[],
): { language: Language; locale: string } {
  const preferred = phone.map((entry) => entry.languageCode).find(isLanguage) ?? "en";
  const language = choice === "system" ? preferred : choice;
  const region = phone.find((entry) => entry.languageCode === language)?.regionCode;
  return { language, locale: region ? `${language}-${region}` : language };
}

/** Where piling is done in feet and ft·lbf, and printed on Letter paper. */
export function usesCustomaryUnits(phone: readonly PhoneLocale[]): boolean {
  const region = phone[0]?.regionCode;
  return region === "US" || region === "CA";
}
