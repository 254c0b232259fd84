import type { TFunction } from "i18next";

import type { Formats } from "@/lib/formats";
import type { Language } from "@/lib/locale";
import { requiredContext } from "@/lib/requiredContext";

/** The user's language, locale and units: all that is needed to put a record into words. */
export type Wording = { language: Language; t: TFunction; formats: Formats };

export const [WordingProvider, useWording] = requiredContext<Wording>("Wording");
