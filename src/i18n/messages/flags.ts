import type { Area } from "../area";

export const flags = {
  counterReset: {
    en: "Counter reset: {{amount}} turns were seen",
    fr: "Compteur remis à zéro : {{amount}} tours ont été observés",
    pt: "Contador zerado: foram vistas {{amount}} voltas",
    de: "Zähler zurückgesetzt: {{amount}} Umdrehungen wurden erfasst",
  },
  stoppedWithoutSignal: {
    en: "Stopped without signal: the last count received was used",
    fr: "Arrêt sans signal : le dernier comptage reçu a été retenu",
    pt: "Parada sem sinal: foi usada a última contagem recebida",
    de: "Ohne Signal gestoppt: der letzte Zählerstand wurde verwendet",
  },
  signalGap: {
    en: "Signal gap while counting: {{amount}} s without readings",
    fr: "Coupure du signal pendant le comptage : {{amount}} s sans mesure",
    pt: "Falha de sinal durante a contagem: {{amount}} s sem leituras",
    de: "Signallücke beim Zählen: {{amount}} s ohne Messwerte",
  },
  sensorChanged: {
    en: "Sensor changed during the pile",
    fr: "Capteur changé en cours de pieu",
    pt: "Sensor trocado durante a estaca",
    de: "Sensor während des Eindrehens gewechselt",
  },
  resumed: {
    en: "Resumed after a restart of the app",
    fr: "Repris après un redémarrage de l’application",
    pt: "Retomada após reinício do aplicativo",
    de: "Nach einem Neustart der App fortgesetzt",
  },
  interrupted: {
    en: "Recording interrupted: finished at the last stored reading",
    fr: "Enregistrement interrompu : terminé à la dernière mesure enregistrée",
    pt: "Registro interrompido: concluída na última leitura salva",
    de: "Aufzeichnung unterbrochen: beim letzten gespeicherten Messwert abgeschlossen",
  },
  loadOutsideWindow: {
    en: "{{amount}} turns under load outside START/STOP are not in the total",
    fr: "{{amount}} tours en charge hors DÉPART/ARRÊT ne figurent pas au total",
    pt: "{{amount}} voltas sob carga fora de INICIAR/PARAR não estão no total",
    de: "{{amount}} Umdrehungen unter Last außerhalb von START/STOPP fehlen in der Summe",
  },
  begunLate: {
    en: "Begun late: the pile turned under load before the recording started",
    fr: "Début tardif : le pieu a tourné en charge avant l’enregistrement",
    pt: "Início tardio: a estaca girou sob carga antes de o registro começar",
    de: "Später Beginn: Der Pfahl drehte schon vor der Aufzeichnung unter Last",
  },
  unseenTurns: {
    en: "{{amount}} turns without signal outside START/STOP have no torque reading",
    fr: "{{amount}} tours sans signal hors DÉPART/ARRÊT n’ont aucune mesure de couple",
    pt: "{{amount}} voltas sem sinal fora de INICIAR/PARAR não têm leitura de torque",
    de: "{{amount}} Umdrehungen ohne Signal außerhalb von START/STOPP haben keinen Messwert",
  },
  unloadedTurns: {
    en: "{{amount}} turns without load after the final torque are in the total",
    fr: "{{amount}} tours à vide après le couple final figurent au total",
    pt: "{{amount}} voltas sem carga após o torque final estão no total",
    de: "{{amount}} Umdrehungen ohne Last nach dem Enddrehmoment sind mitgezählt",
  },
  noStart: {
    en: "No START pressed: no rotations were counted",
    fr: "DÉPART n’a pas été actionné : aucun tour compté",
    pt: "INICIAR não foi acionado: nenhuma volta foi contada",
    de: "START wurde nicht gedrückt: keine Umdrehungen gezählt",
  },
  readingsLost: {
    en: "Readings lost to a write failure: {{amount}}",
    fr: "Mesures perdues par échec d’écriture : {{amount}}",
    pt: "Leituras perdidas por falha de gravação: {{amount}}",
    de: "Durch Schreibfehler verlorene Messwerte: {{amount}}",
  },
  backedOut: {
    en: "Backed out: deeper rows were removed from the depth log",
    fr: "Pieu dévissé : des lignes plus profondes ont été retirées du relevé",
    pt: "Estaca recuada: linhas mais profundas saíram do registro",
    de: "Zurückgedreht: tiefere Zeilen wurden aus dem Tiefenprotokoll entfernt",
  },
  depthJump: {
    en: "The depth jumps to {{amount}}, which is more than the turns can explain",
    fr: "La profondeur passe à {{amount}}, plus que les tours ne l’expliquent",
    pt: "A profundidade salta para {{amount}}, mais do que as voltas explicam",
    de: "Die Tiefe springt auf {{amount}}, weiter als die Umdrehungen erklären",
  },
  refusal: {
    en: "Refusal noted by the crew",
    fr: "Refus signalé par l’équipe",
    pt: "Nega anotada pela equipe",
    de: "Kein Eindrehfortschritt laut Kolonne",
  },
  continued: {
    en: "Continued after Finish",
    fr: "Poursuivi après la clôture",
    pt: "Continuada após a conclusão",
    de: "Nach dem Abschluss fortgesetzt",
  },
  depthEdited: {
    en: "Depth edited after Finish",
    fr: "Profondeur modifiée après la clôture",
    pt: "Profundidade editada após a conclusão",
    de: "Tiefe nach dem Abschluss geändert",
  },
  poorGps: {
    en: "GPS accuracy worse than 50 m: ±{{amount}}",
    fr: "Précision GPS moins bonne que 50 m : ±{{amount}}",
    pt: "Precisão do GPS pior que 50 m: ±{{amount}}",
    de: "GPS-Genauigkeit schlechter als 50 m: ±{{amount}}",
  },
} as const satisfies Area;
