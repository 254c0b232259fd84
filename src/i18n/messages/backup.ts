import type { Area } from "../area";

export const backup = {
  create: {
    en: "Create backup",
    fr: "Créer une sauvegarde",
    pt: "Criar backup",
    de: "Sicherung erstellen",
  },
} as const satisfies Area;
