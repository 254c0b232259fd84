import { PILE_CODE_MAX_LENGTH } from "@/lib/limits";

/** A pile ID as it is stored: trimmed, on one line, in one Unicode form. */
export function tidyCode(typed: string): string {
  return typed
    .normalize("NFC")
    .replace(/\u200b/g, "")
    .replace(/[\s\0]+/g, " ")
    .trim();
}

/** Equal for IDs that a person would call the same. Upper case first, so that ß meets SS. */
export function codeKey(code: string): string {
  return tidyCode(code).normalize("NFKC").toUpperCase().toLowerCase();
}

/** Counted in characters, as SQLite counts them. */
export const isCodeTooLong = (code: string): boolean => [...code].length > PILE_CODE_MAX_LENGTH;

/** Sorts as text, with P2 before P10. */
export function codeSortKey(key: string): string {
  return key.replace(/\d+/g, (digits) => digits.padStart(PILE_CODE_MAX_LENGTH, "0"));
}

function following(code: string): string {
  const numbered = /^(.*?)(\d+)(\D*)$/.exec(code);
  if (!numbered) return `${code}-2`;
  const [, head, digits = "", tail] = numbered;
  return `${head}${String(BigInt(digits) + 1n).padStart(digits.length, "0")}${tail}`;
}

/** The first free ID after the latest one: P-09 gives P-10. Empty when none would fit. */
export function suggestCode(latestCode: string | null, takenKeys: ReadonlySet<string>): string {
  let code = latestCode ?? "P-1";
  while (takenKeys.has(codeKey(code))) code = following(code);
  return isCodeTooLong(code) ? "" : code;
}
