import { createContext, useContext, type Provider } from "react";

/** A context with no default: using it outside its provider is a mistake in the code. */
export function requiredContext<T>(name: string): [Provider<T | null>, () => T] {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} is used outside its provider.`);
    return value;
  }
  return [Context.Provider, useValue];
}
