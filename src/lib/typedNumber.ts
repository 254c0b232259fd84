import type { Formats } from "./formats";
import type { Quantity } from "./units";

/** A value is in the user's unit, and null for an empty field. */
export type TypedNumber =
  | { value: number | null }
  | { fault: "notANumber" | "otherUnit" | "tooManyInches" }
  | { fault: "ambiguous"; grouped: number; fractional: number };

const FEET = String.raw`(?:'|ft\.?|feet|foot|pi|pieds?|pés?|fuß)`;
const INCHES = String.raw`(?:"|''|in\.?|inch(?:es)?|po|pol|zoll)`;
const FEET_AND_INCHES = new RegExp(
  String.raw`^(?:(\d+) ?${FEET}[ -]*(\d+(?:[.,]\d+)?) ?${INCHES}?|(\d+(?:[.,]\d+)?) ?${INCHES})$`,
);

/** How people write each unit after a number. */
const SPELLINGS: Record<string, RegExp> = {
  ft: new RegExp(`^${FEET}$`),
  in: new RegExp(`^${INCHES}$`),
  m: /^(m|m[eè]t(er|re|ro)s?)$/,
  cm: /^cm$/,
  mm: /^mm$/,
  "ft·lbf": /^(ft[ ·.*/-]*lb[fs]?|lb[fs]?[ ·.*/-]*ft)\.?$/,
  "N·m": /^n[ ·.*-]*m$/,
  "kN·m": /^kn[ ·.*-]*m$/,
  "°": /^(°|o|deg(rees?)?|grad|graus?)$/,
  "ft⁻¹": /^(ft\^?-1|\/ft)$/,
  "m⁻¹": /^(m\^?-1|\/m)$/,
};

const NOT_A_NUMBER: TypedNumber = { fault: "notANumber" };

function readDigits(digits: string, quantity: Quantity, formats: Formats): TypedNumber {
  const lone = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(digits);
  if (lone) {
    // "5,000" is five thousand or five. Torques run to thousands and nothing else does.
    const [, head, mark, tail] = lone;
    const grouped = Number(`${head}${tail}`);
    const fractional = Number(`${head}.${tail}`);
    if (quantity === "torque" && mark === formats.groupMark) return { value: grouped };
    if (quantity !== "torque" && mark === formats.decimalMark) return { value: fractional };
    return { fault: "ambiguous", grouped, fractional };
  }
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return { value: Number(digits.replace(",", ".")) };

  const groups = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(digits);
  if (!groups?.[1]) return NOT_A_NUMBER;
  return { value: Number(`${groups[1].replace(/\D/g, "")}.${groups[3] ?? ""}`) };
}

function readUnsigned(text: string, quantity: Quantity, formats: Formats): TypedNumber {
  const { symbol } = formats.units[quantity];
  const tape = symbol === "ft" ? FEET_AND_INCHES.exec(text) : null;
  if (tape) {
    const [, feet, inchesAfterFeet, inchesAlone] = tape;
    const inches = Number((inchesAfterFeet ?? inchesAlone)?.replace(",", "."));
    if (feet && inches >= 12) return { fault: "tooManyInches" };
    return { value: Number(feet ?? 0) + inches / 12 };
  }

  const [, digits, unit] = /^([\d.,](?:[\d., ']*[\d.,])?) ?(.*)$/.exec(text) ?? [];
  if (!digits) return NOT_A_NUMBER;
  if (unit && !SPELLINGS[symbol]?.test(unit)) {
    const known = Object.values(SPELLINGS).some((spelling) => spelling.test(unit));
    return known ? { fault: "otherUnit" } : NOT_A_NUMBER;
  }
  return readDigits(digits, quantity, formats);
}

/** Reads a number as people type it, and never guesses between two readings. */
export function readTypedNumber(typed: string, quantity: Quantity, formats: Formats): TypedNumber {
  const text = typed
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[−–⁻]/g, "-")
    .replace(/-¹/g, "-1")
    .replace(/[º\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
  if (text === "") return { value: null };

  const read = readUnsigned(text.replace(/^[+-] ?/, ""), quantity, formats);
  if (!text.startsWith("-")) return read;
  if ("grouped" in read) return { ...read, grouped: -read.grouped, fractional: -read.fractional };
  return "value" in read && read.value ? { value: -read.value } : read;
}
