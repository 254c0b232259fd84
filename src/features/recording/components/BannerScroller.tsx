import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Scroller } from "@/components/common/Scroller";

type Props = { banners: ReactNode; children: ReactNode };

/** Goes back to its top when a banner comes up there, so that a small screen hides none. */
export function BannerScroller({ banners, children }: Props): ReactElement {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const shownHeight = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > shownHeight.current) scroller.current?.scrollTo({ y: 0, animated: false });
    shownHeight.current = layout.height;
  }

  return (
    <Scroller ref={scroller}>
      <View className="grow gap-2">
        <View className="gap-2" onLayout={reveal}>
          {/* Puts a gap above the first banner, and none when there is no banner. */}
          <View />
          {banners}
        </View>
        {children}
      </View>
    </Scroller>
  );
}
