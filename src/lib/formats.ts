import { DateTime } from "luxon";

import { roundTo, unitsFor, type Quantity, type Unit, type UnitChoice } from "./units";

/** Stands where there is nothing to compute a figure from. */
export const NO_FIGURE = "—";

const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6];

/** Every figure on a screen or in a report goes through these. Values come in SI. */
export type Formats = {
  locale: string;
  units: Record<Quantity, Unit>;
  decimalMark: string;
  groupMark: string;
  number(value: number, decimals?: number, padded?: boolean): string;
  /** In the user's unit, without its symbol. */
  figure(quantity: Quantity, si: number | null): string;
  withUnit(quantity: Quantity, si: number | null): string;
  /** Up to six fixed decimals, no grouping and no Intl: for files with a row per reading. */
  plain(value: number, decimals: number): string;
  /** As a form field starts out. */
  editable(quantity: Quantity, si: number | null): string;
  date(ms: number, zone: string): string;
  time(ms: number, zone: string, precision?: "minute" | "second"): string;
  /** Such as "UTC-8". */
  offset(ms: number, zone: string): string;
};

/** "7:28", or "1:07:28" from an hour up. */
export function stopwatch(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const sixtieths = (value: number): string => String(value % 60).padStart(2, "0");
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${sixtieths(minutes)}`;
  return `${head}:${sixtieths(seconds)}`;
}

export function createFormats(locale: string, choice: UnitChoice): Formats {
  const units = unitsFor(choice);
  // Making a formatter crosses into native code on a phone, and costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();

  function number(value: number, decimals = 0, padded = false): string {
    const key = `${decimals}${padded}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      formatter = new Intl.NumberFormat(locale, {
        minimumFractionDigits: padded ? decimals : 0,
        maximumFractionDigits: decimals,
      });
      formatters.set(key, formatter);
    }
    // French groups with a narrow space, which the bundled fonts lack.
    return formatter.format(roundTo(value, decimals)).replace(/\u202f/g, "\u00a0");
  }

  function figure(quantity: Quantity, si: number | null): string {
    const { perSi, decimals, padded } = units[quantity];
    return si === null ? NO_FIGURE : number(si * perSi, decimals, padded);
  }

  const decimalMark = number(1.5, 1).charAt(1);
  const at = (ms: number, zone: string): DateTime => DateTime.fromMillis(ms, { zone, locale });

  return {
    locale,
    units,
    decimalMark,
    groupMark: number(1_000_000).charAt(1),
    number,
    figure,
    withUnit(quantity, si) {
      const { symbol } = units[quantity];
      if (si === null || symbol === "") return figure(quantity, si);
      return `${figure(quantity, si)}${quantity === "angle" ? "" : "\u00a0"}${symbol}`;
    },
    // In whole numbers, which takes a fraction of the time of `toFixed`.
    plain(value, decimals) {
      const scale = POWERS_OF_TEN[decimals]!;
      const steps = Math.round(Math.abs(value) * scale);
      const whole = `${value < 0 && steps > 0 ? "-" : ""}${Math.floor(steps / scale)}`;
      return decimals === 0
        ? whole
        : whole + decimalMark + String(steps % scale).padStart(decimals, "0");
    },
    editable(quantity, si) {
      const { perSi, decimals } = units[quantity];
      return si === null ? "" : String(roundTo(si * perSi, decimals)).replace(".", decimalMark);
    },
    date: (ms, zone) => at(ms, zone).toLocaleString(DateTime.DATE_MED),
    time: (ms, zone, precision = "minute") =>
      at(ms, zone).toLocaleString(
        precision === "minute" ? DateTime.TIME_SIMPLE : DateTime.TIME_WITH_SECONDS,
      ),
    offset: (ms, zone) => `UTC${at(ms, zone).toFormat("Z")}`,
  };
}
