import type { Area } from "../area";

export const reports = {
  title: { en: "Report", fr: "Rapport", pt: "Relatório", de: "Bericht" },
} as const satisfies Area;
