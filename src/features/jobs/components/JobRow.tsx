import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

import type { ListedJob } from "../types";

export function JobRow({ job, onOpen }: { job: ListedJob; onOpen(): void }): ReactElement {
  const { t, formats } = useWording();
  const { clock } = useServices();
  const zone = clock.timeZone();
  const day = formats.date(job.updatedAt, zone);
  const isToday = day === formats.date(clock.wallMs(), zone);
  const updated = isToday ? t("jobs.today", { time: formats.time(job.updatedAt, zone) }) : day;
  const place = [job.client, job.siteAddress].filter(Boolean).join(" · ");

  return (
    <Pressable
      role="button"
      testID="job-row"
      className="flex-row items-center gap-3 border-b border-rule bg-page px-4 py-3 active:bg-well"
      onPress={onOpen}
    >
      <View className="flex-1 gap-0.5 web:select-none">
        <Text variant="strong" numberOfLines={2}>
          {job.name}
        </Text>
        {place ? (
          <Text variant="aside" numberOfLines={2}>
            {place}
          </Text>
        ) : null}
        <Text variant="readout">{`${t("jobs.pileCount", { count: job.pileCount })} · ${updated}`}</Text>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
