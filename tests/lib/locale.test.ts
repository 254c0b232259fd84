import { resolveLocale, usesCustomaryUnits } from "@/lib/locale";

const phone = (tags: readonly string[]) =>
  tags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) || null }));

test.each([
  ["system", ["fr-CA"], "fr-CA"],
  ["system", ["es-MX", "pt-BR"], "pt-BR"],
  ["system", ["ja-JP"], "en"],
  ["system", [], "en"],
  ["de", ["de-CH"], "de-CH"],
  ["de", ["en-US"], "de"],
  ["pt", ["pt"], "pt"],
] as const)("choosing %s on a phone set to %j gives %s", (choice, tags, locale) => {
  expect(resolveLocale(choice, phone(tags))).toEqual({ language: locale.slice(0, 2), locale });
});

test("feet and ft·lbf are the first-run units in the US and Canada only", () => {
  const tags = ["en-US", "es-US", "fr-CA", "en-GB", "pt-BR", "en"];
  expect(tags.filter((tag) => usesCustomaryUnits(phone([tag])))).toEqual(tags.slice(0, 3));
});
