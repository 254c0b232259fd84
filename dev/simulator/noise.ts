/** From −1 to 1, and always the same for the same whole numbers, so a run needs no hidden state. */
export function noise(...keys: number[]): number {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = Math.imul(hash ^ key, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return hash / 2 ** 31;
}

/** Noise that drifts from one value to the next as `position` passes each whole number. */
export function drift(position: number, ...keys: number[]): number {
  const cell = Math.floor(position);
  const share = position - cell;
  return noise(...keys, cell) * (1 - share) + noise(...keys, cell + 1) * share;
}
