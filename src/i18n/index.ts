// Hermes has no plural rules of its own.
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/pt.js";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { LANGUAGES, type Language } from "@/lib/locale";

import type { Area } from "./area";
import * as areas from "./messages";

type InEnglish<T> = {
  [Key in keyof T]: T[Key] extends { en: infer Text } ? Text : InEnglish<T[Key]>;
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: InEnglish<typeof areas> };
  }
}

function messagesIn(language: Language): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const [name, area] of Object.entries<Area>(areas)) {
    for (const [key, texts] of Object.entries(area)) {
      messages[`${name}.${key}`] = texts[language];
      // French and Portuguese ask for a form of their own at whole millions.
      messages[`${name}.${key.replace(/_other$/, "_many")}`] = texts[language];
    }
  }
  return messages;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: messagesIn(code) }])),
  // React needs no escaping, and the PDF escapes whole sentences.
  interpolation: { escapeValue: false },
});
