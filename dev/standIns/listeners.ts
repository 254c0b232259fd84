import type { Unsubscribe } from "@/services/types";

export function createListeners<Args extends unknown[] = []>(): {
  add(listener: (...args: Args) => void): Unsubscribe;
  tell(...args: Args): void;
} {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
