import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Scroller } from "./Scroller";
import { TitleBar, type TitleBarProps } from "./TitleBar";

/** What the shell shows above every page's footer: the way back to a recording. */
export const PageDock = createContext<ReactNode>(null);

type Props = TitleBarProps & {
  /** Left out when the content is a list, which scrolls itself. */
  scrolls?: boolean;
  /** Takes a tablet's whole width, rather than a readable column. */
  fullWidth?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: safe areas, a title bar, and a footer that rides on the keyboard. */
export function Page({ scrolls, fullWidth, footer, children, ...titleBar }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const dock = useContext(PageDock);
  const [footerHeight, setFooterHeight] = useState(0);
  const column = fullWidth ? "w-full" : "w-full max-w-[720px] self-center";
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" className="flex-1 bg-page">
      <View className="flex-1" style={{ ...sides, paddingTop: insets.top }}>
        <View className={`flex-1 ${column}`}>
          <TitleBar {...titleBar} />
          {scrolls ? (
            <Scroller footerHeight={footerHeight - insets.bottom}>{children}</Scroller>
          ) : (
            children
          )}
        </View>
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {dock}
          <View
            className={footer ? "border-t border-rule bg-panel" : "bg-page"}
            style={{ ...sides, paddingBottom: insets.bottom }}
          >
            {footer ? <View className={`gap-3 px-4 py-3 ${column}`}>{footer}</View> : null}
          </View>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
