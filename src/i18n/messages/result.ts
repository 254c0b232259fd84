import type { Area } from "../area";

export const result = {
  recording: { en: "Recording", fr: "En cours", pt: "Registrando", de: "Aufzeichnung" },
  completed: { en: "Completed", fr: "Terminé", pt: "Concluída", de: "Abgeschlossen" },
  meets: {
    en: "Meets criteria",
    fr: "Critères atteints",
    pt: "Atende aos critérios",
    de: "Kriterien erfüllt",
  },
  review: { en: "Needs review", fr: "À vérifier", pt: "Requer revisão", de: "Zu prüfen" },
  target: {
    en: "Below target torque",
    fr: "Couple insuffisant",
    pt: "Torque abaixo do alvo",
    de: "Unter Solldrehmoment",
  },
  minDepth: {
    en: "Short of minimum depth",
    fr: "Profondeur insuffisante",
    pt: "Profundidade insuficiente",
    de: "Mindesttiefe verfehlt",
  },
  rating: {
    en: "Over torque rating",
    fr: "Couple limite dépassé",
    pt: "Acima do torque limite",
    de: "Über Grenzmoment",
  },
  angle: {
    en: "Angle out of tolerance",
    fr: "Inclinaison hors tolérance",
    pt: "Inclinação fora da tolerância",
    de: "Neigung außer Toleranz",
  },
  advance: {
    en: "Advance under 85% of the pitch",
    fr: "Avance inférieure à 85 % du pas",
    pt: "Avanço abaixo de 85% do passo",
    de: "Vorschub unter 85 % der Ganghöhe",
  },
  missing: {
    en: "{{figure}}: not determined",
    fr: "{{figure}} : valeur non déterminée",
    pt: "{{figure}}: valor não determinado",
    de: "{{figure}}: nicht bestimmt",
  },
  meetCount: { en: "Meet criteria", fr: "Conformes", pt: "Atendem", de: "Erfüllt" },
  atLeast: {
    en: "at least {{value}}",
    fr: "au moins {{value}}",
    pt: "no mínimo {{value}}",
    de: "mindestens {{value}}",
  },
  atMost: {
    en: "at most {{value}}",
    fr: "au plus {{value}}",
    pt: "no máximo {{value}}",
    de: "höchstens {{value}}",
  },
  required: {
    en: "Required: {{value}}",
    fr: "Exigé : {{value}}",
    pt: "Exigido: {{value}}",
    de: "Gefordert: {{value}}",
  },
  met: { en: "Met", fr: "Respecté", pt: "Atende", de: "Erfüllt" },
  notMet: { en: "Not met", fr: "Non respecté", pt: "Não atende", de: "Nicht erfüllt" },
  open: { en: "Not checked", fr: "Non vérifié", pt: "Não verificado", de: "Nicht geprüft" },
  flagCount_one: {
    en: "{{count}} flag",
    fr: "{{count}} réserve",
    pt: "{{count}} ressalva",
    de: "{{count}} Hinweis",
  },
  flagCount_other: {
    en: "{{count}} flags",
    fr: "{{count}} réserves",
    pt: "{{count}} ressalvas",
    de: "{{count}} Hinweise",
  },
} as const satisfies Area;
