import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";

import type { Progress } from "../types";

class Cancelled extends Error {}

export type LongWork<T> = UseMutationResult<T, Error, void> & {
  fraction: number;
  /** The error, unless it is only the cancellation. */
  fault: Error | null;
  cancel(): void;
};

/** A mutation with progress. Cancelling it, or leaving the screen, stops it at its next step. */
export function useLongWork<T>(work: (onProgress: Progress) => Promise<T>): LongWork<T> {
  const [fraction, setFraction] = useState(0);
  const cancelled = useRef(false);
  const cancel = useCallback(() => void (cancelled.current = true), []);
  useEffect(() => cancel, [cancel]);

  const mutation = useMutation({
    mutationFn() {
      cancelled.current = false;
      setFraction(0);
      return work((done) => {
        if (cancelled.current) throw new Cancelled();
        // Whole percents, so that a thousand piles are not a thousand renders.
        setFraction(Math.floor(done * 100) / 100);
      });
    },
  });
  const fault = mutation.error instanceof Cancelled ? null : mutation.error;
  return { ...mutation, fraction, fault, cancel };
}
