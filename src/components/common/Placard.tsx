import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

type Props = {
  picture: IconName | ReactElement;
  title: string;
  hint?: string;
  children?: ReactNode;
};

/** Fills a screen that has nothing to show, and says what to do next. */
export function Placard({ picture, title, hint, children }: Props): ReactElement {
  const isIcon = typeof picture === "string";
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-2 self-center px-6 py-8">
      {isIcon ? (
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-well">
          <Icon name={picture} size={28} />
        </View>
      ) : (
        picture
      )}
      <Text
        variant={isIcon ? "heading" : "title"}
        role="heading"
        aria-level={2}
        className="text-center"
      >
        {title}
      </Text>
      {hint ? <Text className="text-center text-inkSoft">{hint}</Text> : null}
      {children ? <View className="gap-3 self-stretch pt-4">{children}</View> : null}
    </View>
  );
}
