import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { TONES, type Tone } from "./tones";

type Props = Pick<ViewProps, "role" | "testID"> & {
  tone: Tone;
  title: string;
  hint?: string;
  icon?: IconName;
  /** Sits beside the text, or under it where there is no room. */
  action?: ReactNode;
};

/** Stays for as long as what it reports is true. */
export function Banner({
  tone,
  title,
  hint,
  icon,
  action,
  role = "alert",
  testID,
}: Props): ReactElement {
  const style = TONES[tone];
  return (
    <View
      role={role}
      className={`flex-row flex-wrap items-center gap-2 rounded-md border px-3 py-2 ${style.box}`}
    >
      <View className="shrink grow-[99] basis-[200px] flex-row items-center gap-3">
        <Icon name={icon ?? style.icon} size={24} ink={style.ink} />
        <View className="flex-1">
          <Text testID={testID} variant="strong" className={style.text}>
            {title}
          </Text>
          {hint ? (
            <Text variant="aside" className={style.text}>
              {hint}
            </Text>
          ) : null}
        </View>
      </View>
      {action ? <View className="max-w-full grow">{action}</View> : null}
    </View>
  );
}
