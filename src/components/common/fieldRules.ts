import { z } from "zod";

import type { Wording } from "@/i18n/wording";
import type { Limit } from "@/lib/limits";
import { readTypedNumber, type TypedNumber } from "@/lib/typedNumber";
import type { Quantity } from "@/lib/units";

export class Refusal {
  constructor(readonly message: string) {}
}

/** A form field's rule: what was typed becomes a value, or a message that names the cause. */
export function fieldRule<T>(read: (typed: string) => T | Refusal): z.ZodType<T, string> {
  return z.string().transform((typed, context) => {
    const value = read(typed);
    if (!(value instanceof Refusal)) return value;
    context.addIssue({ code: "custom", message: value.message });
    return z.NEVER;
  });
}

/** SQLite ends a text at a NUL, so a pasted one would cut the rest off. */
export const tidyText = (typed: string): string | null => typed.replaceAll("\0", "").trim() || null;

export const optionalText = fieldRule(tidyText);

function faultMessage(
  { t, formats }: Wording,
  quantity: Quantity,
  read: Exclude<TypedNumber, { value: unknown }>,
): string {
  if (read.fault !== "ambiguous") {
    const example = (quantity === "torque" ? 5000 : 2.5) / formats.units[quantity].perSi;
    return t(`input.${read.fault}`, { example: formats.withUnit(quantity, example) });
  }
  // Each reading is spelled in a way that is accepted: three decimals would be ambiguous again.
  const fractional = String(read.fractional)
    .replace(/\.\d{3}$/, "$&0")
    .replace(".", formats.decimalMark);
  return t("input.ambiguous", { grouped: String(read.grouped), fractional });
}

function limitMessage({ t, formats }: Wording, quantity: Quantity, limit: Limit): string {
  const { perSi, decimals } = formats.units[quantity];
  // Rounded inward, so that typing the stated limit is accepted.
  const scale = perSi * 10 ** decimals;
  return t(limit.aboveMin ? "input.above" : "input.between", {
    min: formats.figure(quantity, Math.ceil(limit.min * scale - 1e-6) / scale),
    max: formats.withUnit(quantity, Math.floor(limit.max * scale + 1e-6) / scale),
  });
}

/** Reads a number in the user's unit into SI. Empty is null. */
export function readQuantity(
  wording: Wording,
  quantity: Quantity,
  limit: Limit,
  typed: string,
): number | null | Refusal {
  const read = readTypedNumber(typed, quantity, wording.formats);
  if ("fault" in read) return new Refusal(faultMessage(wording, quantity, read));
  if (read.value === null) return null;

  const si = read.value / wording.formats.units[quantity].perSi;
  const held = Math.min(limit.max, Math.max(limit.min, si));
  const fits = Math.abs(si - held) < 1e-9 && !(limit.aboveMin && held === limit.min);
  return fits ? held : new Refusal(limitMessage(wording, quantity, limit));
}

/** A field that was not edited keeps its stored value exactly, whatever it was rounded to. */
export function quantityRule(
  wording: Wording,
  quantity: Quantity,
  limit: Limit,
  stored: number | null,
): z.ZodType<number | null, string> {
  const untouched = wording.formats.editable(quantity, stored);
  return fieldRule((typed) =>
    typed === untouched ? stored : readQuantity(wording, quantity, limit, typed),
  );
}
