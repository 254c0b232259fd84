import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  /** Takes the back button's place on the first screen. */
  emblem?: ReactNode;
  actions?: ReactNode;
};

export function TitleBar({ title, subtitle, emblem, actions }: TitleBarProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <View
      className={`min-h-16 flex-row items-center py-1.5 pr-1 ${emblem ? "gap-3 pl-4" : "pl-1"}`}
    >
      {emblem ?? (
        <Button
          iconOnly
          look="bare"
          icon="chevron-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1 pr-1">
        <Text variant={emblem ? "title" : "heading"} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="aside" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
