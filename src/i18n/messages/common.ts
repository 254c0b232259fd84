import type { Area } from "../area";

export const common = {
  back: { en: "Back", fr: "Retour", pt: "Voltar", de: "Zurück" },
  cancel: { en: "Cancel", fr: "Annuler", pt: "Cancelar", de: "Abbrechen" },
  close: { en: "Close", fr: "Fermer", pt: "Fechar", de: "Schließen" },
  save: { en: "Save", fr: "Enregistrer", pt: "Salvar", de: "Speichern" },
  delete: { en: "Delete", fr: "Supprimer", pt: "Excluir", de: "Löschen" },
  discard: { en: "Discard", fr: "Abandonner", pt: "Descartar", de: "Verwerfen" },
  retry: { en: "Retry", fr: "Réessayer", pt: "Tentar de novo", de: "Wiederholen" },
  notSet: { en: "Not set", fr: "Non défini", pt: "Não definido", de: "Nicht festgelegt" },
  kilobytes: { en: "{{size}} kB", fr: "{{size}} ko", pt: "{{size}} kB", de: "{{size}} kB" },
  megabytes: { en: "{{size}} MB", fr: "{{size}} Mo", pt: "{{size}} MB", de: "{{size}} MB" },
  loading: { en: "Loading", fr: "Chargement", pt: "Carregando", de: "Wird geladen" },
  loadFailed: {
    en: "This could not be loaded",
    fr: "Chargement impossible",
    pt: "Não foi possível carregar",
    de: "Laden fehlgeschlagen",
  },
  loadFailedHint: {
    en: "Your data has not been changed.",
    fr: "Vos données n’ont pas été modifiées.",
    pt: "Seus dados não foram alterados.",
    de: "Ihre Daten wurden nicht verändert.",
  },
  gone: {
    en: "This has been deleted",
    fr: "Cet élément a été supprimé",
    pt: "Este item foi excluído",
    de: "Dieser Eintrag wurde gelöscht",
  },
  saveFailed: {
    en: "Not saved",
    fr: "Non enregistré",
    pt: "Não foi salvo",
    de: "Nicht gespeichert",
  },
  deleteFailed: {
    en: "Not deleted",
    fr: "Non supprimé",
    pt: "Não foi excluído",
    de: "Nicht gelöscht",
  },
  storageHint: {
    en: "The phone’s storage may be full. Free some space and try again.",
    fr: "Le stockage du téléphone est peut-être plein. Libérez de l’espace et réessayez.",
    pt: "O armazenamento do celular pode estar cheio. Libere espaço e tente de novo.",
    de: "Der Speicher ist möglicherweise voll. Schaffen Sie Platz und versuchen Sie es erneut.",
  },
  dropEdits: {
    en: "Discard your changes?",
    fr: "Abandonner les modifications ?",
    pt: "Descartar as alterações?",
    de: "Änderungen verwerfen?",
  },
  dropEditsHint: {
    en: "What you typed has not been saved.",
    fr: "Votre saisie n’a pas été enregistrée.",
    pt: "O que você digitou não foi salvo.",
    de: "Ihre Eingaben sind noch nicht gespeichert.",
  },
  keepEditing: {
    en: "Keep editing",
    fr: "Continuer la saisie",
    pt: "Continuar editando",
    de: "Weiter bearbeiten",
  },
} as const satisfies Area;
