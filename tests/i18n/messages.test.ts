import { i18n } from "@/i18n";
import type { Area } from "@/i18n/area";
import * as areas from "@/i18n/messages";
import { LANGUAGES } from "@/lib/locale";

const messages = Object.entries<Area>(areas).flatMap(([name, area]) =>
  Object.entries(area).map(([key, texts]) => ({ key: `${name}.${key}`, ...texts })),
);
const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

test.each(LANGUAGES)("every message has its %s text, with the same placeholders", (language) => {
  const faulty = messages.filter(
    (message) =>
      !message[language]?.trim() || placeholders(message[language]) !== placeholders(message.en),
  );
  expect(faulty).toEqual([]);
});

test("no sentence is left in English", () => {
  const sentences = messages.filter(({ en }) => /[a-z]{3} [a-z]{2}/i.test(en));
  expect(sentences.filter(({ en, fr, pt, de }) => [fr, pt, de].includes(en))).toEqual([]);
});

test.each([
  ["en", ["0 piles", "1 pile", "2 piles", "1000000 piles"]],
  ["fr", ["0 pieu", "1 pieu", "2 pieux", "1000000 pieux"]],
  ["pt", ["0 estacas", "1 estaca", "2 estacas", "1000000 estacas"]],
  ["de", ["0 Pfähle", "1 Pfahl", "2 Pfähle", "1000000 Pfähle"]],
])("plurals follow the rules of %s", (lng, counted) => {
  const counts = [0, 1, 2, 1_000_000];
  expect(counts.map((count) => i18n.t("jobs.pileCount", { lng, count }))).toEqual(counted);
});
