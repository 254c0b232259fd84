import type { Area } from "../area";

export const input = {
  notANumber: {
    en: "Enter one number, such as {{example}}.",
    fr: "Saisissez un seul nombre, par exemple {{example}}.",
    pt: "Digite um único número, como {{example}}.",
    de: "Geben Sie eine Zahl ein, zum Beispiel {{example}}.",
  },
  otherUnit: {
    en: "That is another unit. Enter a value such as {{example}}.",
    fr: "Ce n’est pas la bonne unité. Saisissez une valeur comme {{example}}.",
    pt: "Essa é outra unidade. Digite um valor como {{example}}.",
    de: "Das ist eine andere Einheit. Geben Sie einen Wert wie {{example}} ein.",
  },
  tooManyInches: {
    en: "Inches after feet must be under 12.",
    fr: "Après des pieds, les pouces doivent être inférieurs à 12.",
    pt: "Depois dos pés, as polegadas devem ser menos de 12.",
    de: "Nach Fuß muss die Zollangabe unter 12 liegen.",
  },
  ambiguous: {
    en: "This could mean {{grouped}} or {{fractional}}. Type the one you mean.",
    fr: "Cela peut signifier {{grouped}} ou {{fractional}}. Saisissez la valeur voulue.",
    pt: "Isso pode ser {{grouped}} ou {{fractional}}. Digite o valor desejado.",
    de: "Das kann {{grouped}} oder {{fractional}} bedeuten. Geben Sie den gemeinten Wert ein.",
  },
  between: {
    en: "Must be between {{min}} and {{max}}.",
    fr: "La valeur doit être comprise entre {{min}} et {{max}}.",
    pt: "Deve estar entre {{min}} e {{max}}.",
    de: "Muss zwischen {{min}} und {{max}} liegen.",
  },
  above: {
    en: "Must be greater than {{min}} and at most {{max}}.",
    fr: "La valeur doit être supérieure à {{min}} et ne pas dépasser {{max}}.",
    pt: "Deve ser maior que {{min}} e no máximo {{max}}.",
    de: "Muss größer als {{min}} und höchstens {{max}} sein.",
  },
  notADate: {
    en: "Enter a real date as year-month-day, such as {{example}}.",
    fr: "Saisissez une date valide en année-mois-jour, par exemple {{example}}.",
    pt: "Digite uma data válida como ano-mês-dia, por exemplo {{example}}.",
    de: "Geben Sie ein gültiges Datum als Jahr-Monat-Tag ein, zum Beispiel {{example}}.",
  },
  ambiguousDate: {
    en: "This could mean {{first}} or {{second}}. Type it as year-month-day.",
    fr: "Cela peut signifier {{first}} ou {{second}}. Saisissez année-mois-jour.",
    pt: "Isso pode ser {{first}} ou {{second}}. Digite como ano-mês-dia.",
    de: "Das kann {{first}} oder {{second}} bedeuten. Geben Sie Jahr-Monat-Tag ein.",
  },
  futureDate: {
    en: "This date is in the future.",
    fr: "Cette date est dans le futur.",
    pt: "Essa data está no futuro.",
    de: "Dieses Datum liegt in der Zukunft.",
  },
  decimalKey: {
    en: "Decimal mark",
    fr: "Séparateur décimal",
    pt: "Separador decimal",
    de: "Dezimalzeichen",
  },
  eraseKey: { en: "Erase", fr: "Effacer", pt: "Apagar", de: "Rücktaste" },
} as const satisfies Area;
