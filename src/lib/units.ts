export const TORQUE_UNITS = ["ftlbf", "Nm"] as const;
export const DEPTH_UNITS = ["ft", "m"] as const;

export type UnitChoice = {
  torqueUnit: (typeof TORQUE_UNITS)[number];
  depthUnit: (typeof DEPTH_UNITS)[number];
};

export const FTLBF_PER_NM = 0.737562;
export const FT_PER_M = 3.28084;

/** Figures this close count as equal, so that a pile exactly on a limit meets it in either unit. */
export const TORQUE_TOLERANCE_NM = 0.5 / FTLBF_PER_NM;
export const DEPTH_TOLERANCE_M = 0.002;

export type Unit = {
  symbol: string;
  /** Shown value = stored SI value × this. */
  perSi: number;
  /** The most decimals shown. */
  decimals: number;
  /** Whether trailing zeros stay. */
  padded?: boolean;
};

export type Quantity =
  | "torque"
  | "depth"
  /** GPS accuracy. */
  | "distance"
  /** Helix pitch, and advance per turn. */
  | "pitch"
  | "kt"
  /** Stored in newtons. */
  | "capacity"
  | "angle"
  | "rpm"
  | "turns"
  /** A window's counts, finer than the total so that they add up to it. */
  | "count"
  | "factor";

export function unitsFor({ torqueUnit, depthUnit }: UnitChoice): Record<Quantity, Unit> {
  const length = depthUnit === "ft" ? { symbol: "ft", perSi: FT_PER_M } : { symbol: "m", perSi: 1 };
  return {
    ...(torqueUnit === "ftlbf"
      ? {
          torque: { symbol: "ft·lbf", perSi: FTLBF_PER_NM, decimals: 0 },
          kt: { symbol: "ft⁻¹", perSi: 1 / FT_PER_M, decimals: 2 },
          capacity: {
            symbol: "kips",
            perSi: FTLBF_PER_NM / FT_PER_M / 1000,
            decimals: 1,
            padded: true,
          },
        }
      : {
          torque: { symbol: "N·m", perSi: 1, decimals: 0 },
          kt: { symbol: "m⁻¹", perSi: 1, decimals: 2 },
          capacity: { symbol: "kN", perSi: 1 / 1000, decimals: 1, padded: true },
        }),
    depth: { ...length, decimals: 2 },
    distance: { ...length, decimals: 0 },
    pitch:
      depthUnit === "ft"
        ? { symbol: "in", perSi: FT_PER_M * 12, decimals: 2 }
        : { symbol: "mm", perSi: 1000, decimals: 1 },
    angle: { symbol: "°", perSi: 1, decimals: 1, padded: true },
    rpm: { symbol: "", perSi: 1, decimals: 1 },
    turns: { symbol: "", perSi: 1, decimals: 1 },
    count: { symbol: "", perSi: 1, decimals: 3 },
    factor: { symbol: "", perSi: 1, decimals: 2 },
  };
}

/** Halves round away from zero on every engine, and nothing rounds to "-0". */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale + 0;
}
