/** A range with both ends included, unless `aboveMin` leaves the lower one out. */
export type Limit = { min: number; max: number; aboveMin?: boolean };

/** In SI. The forms, the message check and the database's constraints all read these. */
export const LIMITS = {
  torqueNm: { min: 0, max: 200_000 },
  criterionTorqueNm: { min: 0, max: 200_000, aboveMin: true },
  angleDeg: { min: -90, max: 90 },
  angleToleranceDeg: { min: 0, max: 90 },
  rpm: { min: 0, max: 200 },
  rotationCount: { min: 0, max: Number.MAX_SAFE_INTEGER },
  depthM: { min: 0, max: 100 },
  finalLengthM: { min: 0.1, max: 100 },
  elevationM: { min: -1000, max: 9000 },
  helixPitchM: { min: 0.01, max: 1 },
  ktPerM: { min: 0, max: 100, aboveMin: true },
  safetyFactor: { min: 1, max: 10 },
  port: { min: 1, max: 65_535 },
} as const satisfies Record<string, Limit>;

export const PILE_CODE_MAX_LENGTH = 20;

/** One reading is stored for each slot. */
export const SLOT_MS = 100;

/** Silence this long is a lost connection, and a gap in the record. */
export const GAP_MS = 3000;
