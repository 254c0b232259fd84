import { useEffect, useReducer } from "react";

const REFRESH_MS = 200;

/** The rig's state lives outside React and tells no one, so its views redraw on a beat. */
export function useRefresh(): () => void {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return refresh;
}
