import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { TONES, type Tone } from "./tones";

type Props = { tone: Tone; text: string; icon?: IconName; testID?: string };

export function Tag({ tone, text, icon, testID }: Props): ReactElement {
  const style = TONES[tone];
  return (
    <View className={`shrink flex-row items-center gap-1.5 rounded-lg px-2.5 py-1 ${style.box}`}>
      <Icon name={icon ?? style.icon} size={15} ink={style.ink} />
      <Text testID={testID} variant="strong" className={`shrink text-xs ${style.text}`}>
        {text}
      </Text>
    </View>
  );
}
