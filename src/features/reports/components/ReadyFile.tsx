import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { sizePhrase } from "@/i18n/sizePhrase";
import { useWording } from "@/i18n/wording";

import type { Report } from "../types";

type Props = { report: Report; onShare(): void };

export function ReadyFile({ report: { file, pageCount }, onShare }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const pages = pageCount === null ? [] : [t("reports.pageCount", { count: pageCount })];
  const facts = [t("reports.ready"), ...pages, sizePhrase(wording, file.sizeBytes)].join(" · ");
  return (
    <Pressable
      role="button"
      aria-label={`${t("reports.share")} ${file.name}, ${facts}`}
      className="min-h-14 flex-row items-center gap-3 rounded-lg border border-edge bg-page px-3 py-2 active:opacity-60"
      onPress={onShare}
    >
      <Icon name="file" size={24} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" className="text-sm">
          {file.name}
        </Text>
        <Text variant="aside">{facts}</Text>
      </View>
      <Icon name="share" />
    </Pressable>
  );
}
