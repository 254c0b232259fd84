import type { Language } from "@/lib/locale";

/** The messages of one part of the app. Each stands beside its translations, so none can lack one. */
export type Area = Record<string, Record<Language, string>>;
