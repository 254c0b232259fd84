import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 500;

/** False for a moment after `cause` changes: a control that comes up under a finger waits for that. */
export function useSettled(cause: unknown): boolean {
  const [settled, setSettled] = useState(cause);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(cause), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [cause]);
  return settled === cause;
}
