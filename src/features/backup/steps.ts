import type { Progress } from "./types";

/** One item at a time, so that a recording's writes get their turn in between. */
export async function inSteps<T>(
  items: readonly T[],
  onProgress: Progress,
  step: (item: T) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    onProgress(index / items.length);
    await step(item);
  }
}

/** The progress of a stage that covers a stretch of the whole. */
export function stretchOf(onProgress: Progress, from: number, to: number): Progress {
  return (fraction) => onProgress(from + fraction * (to - from));
}
