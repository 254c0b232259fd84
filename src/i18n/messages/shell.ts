import type { Area } from "../area";

export const shell = {
  openFailed: {
    en: "The database did not open",
    fr: "La base de données ne s’est pas ouverte",
    pt: "O banco de dados não abriu",
    de: "Die Datenbank ließ sich nicht öffnen",
  },
  openFailedHint: {
    en: "Nothing has been changed or deleted. Check that the phone has free storage, and try again. Do not reinstall the app: that would erase your piles.",
    fr: "Rien n’a été modifié ni supprimé. Vérifiez l’espace libre et réessayez. Ne réinstallez pas l’application : vos pieux seraient effacés.",
    pt: "Nada foi alterado nem excluído. Confira o espaço livre e tente de novo. Não reinstale o aplicativo: isso apagaria suas estacas.",
    de: "Nichts wurde geändert oder gelöscht. Prüfen Sie den freien Speicher und versuchen Sie es erneut. Installieren Sie die App nicht neu: Das würde Ihre Pfähle löschen.",
  },
  newerDatabase: {
    en: "A newer version of Pilewright wrote this data. Update the app; nothing has been changed.",
    fr: "Ces données viennent d’une version plus récente de Pilewright. Mettez l’application à jour ; rien n’a été modifié.",
    pt: "Esses dados são de uma versão mais nova do Pilewright. Atualize o aplicativo; nada foi alterado.",
    de: "Diese Daten stammen von einer neueren Version von Pilewright. Aktualisieren Sie die App; nichts wurde geändert.",
  },
  renderFailed: {
    en: "This screen ran into a problem",
    fr: "Cet écran a rencontré un problème",
    pt: "Esta tela encontrou um problema",
    de: "Auf diesem Bildschirm ist ein Fehler aufgetreten",
  },
  renderFailedHint: {
    en: "Your data is safe, and a pile that is recording keeps recording.",
    fr: "Vos données sont intactes et l’enregistrement en cours continue.",
    pt: "Seus dados estão seguros, e o registro em andamento continua.",
    de: "Ihre Daten sind sicher, und eine laufende Aufzeichnung geht weiter.",
  },
} as const satisfies Area;
