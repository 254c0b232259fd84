export type Listeners<T> = { add(listener: (event: T) => void): () => void; emit(event: T): void };

export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
