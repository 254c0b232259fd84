import { useEffect, type ReactElement, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { MOTION_MS } from "@/lib/theme";

/** Rises into place. Reanimated skips the motion when the phone asks for less of it. */
export function Appear({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(24);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS })), [offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
