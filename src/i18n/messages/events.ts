import type { Area } from "../area";

export const events = {
  extension: {
    en: "Extension added",
    fr: "Rallonge ajoutée",
    pt: "Extensão adicionada",
    de: "Verlängerung aufgesetzt",
  },
  obstruction: { en: "Obstruction", fr: "Obstacle", pt: "Obstrução", de: "Hindernis" },
  refusal: { en: "Refusal", fr: "Refus", pt: "Nega", de: "Kein Eindrehfortschritt" },
  begunLate: {
    en: "Recording begun in mid-drive",
    fr: "Enregistrement lancé en cours de vissage",
    pt: "Registro iniciado durante a instalação",
    de: "Aufzeichnung beim Eindrehen begonnen",
  },
  stoppedWithoutSignal: {
    en: "Counting ended with no signal",
    fr: "Comptage arrêté sans signal",
    pt: "Contagem encerrada sem sinal",
    de: "Zählung ohne Signal beendet",
  },
  sensorChanged: {
    en: "Sensor {{serial}} replaced",
    fr: "Capteur {{serial}} remplacé",
    pt: "Sensor {{serial}} substituído",
    de: "Sensor {{serial}} ersetzt",
  },
  resumed: {
    en: "Recording picked up again",
    fr: "Reprise de l’enregistrement",
    pt: "Registro retomado",
    de: "Aufzeichnung wieder aufgenommen",
  },
  turnsLeftOut: {
    en: "Turns during the break left out",
    fr: "Tours de l’interruption exclus",
    pt: "Voltas da pausa desconsideradas",
    de: "Umdrehungen der Pause ausgelassen",
  },
  interrupted: {
    en: "Recording cut off",
    fr: "Enregistrement coupé",
    pt: "Registro cortado",
    de: "Aufzeichnung abgebrochen",
  },
  continued: {
    en: "Pile reopened",
    fr: "Pieu rouvert",
    pt: "Estaca reaberta",
    de: "Pfahl wieder geöffnet",
  },
  depthEdited: {
    en: "Depth changed from {{depth}}",
    fr: "Profondeur modifiée, auparavant {{depth}}",
    pt: "Profundidade alterada, antes {{depth}}",
    de: "Tiefe geändert, zuvor {{depth}}",
  },
  atDepth: {
    en: "{{event}} at {{depth}}",
    fr: "{{event}} à {{depth}}",
    pt: "{{event}} a {{depth}}",
    de: "{{event}} bei {{depth}}",
  },
} as const satisfies Area;
