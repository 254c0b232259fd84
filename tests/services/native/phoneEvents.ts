import { AppState, Platform } from "react-native";

const { setImmediate } = jest.requireActual("node:timers");

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function runOn(os) {
  jest.replaceProperty(Platform, "OS", os);
}

/** Gives a function that moves the app to a state, for the listeners added from now on. */
export function takeOverAppState() {
  const listeners = new Set();
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) => listeners.forEach((listener) => listener(state));
}
