import type { ReactElement, ReactNode, Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Room under a focused field for its help or error. */
const FIELD_CLEARANCE = 56;

type Props = {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** The height of whatever rides on top of the keyboard. */
  footerHeight?: number;
  children: ReactNode;
};

/** Scrolls, and keeps the field in use clear of the keyboard. */
export function Scroller({ ref, footerHeight = 0, children }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 8 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
