import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { useSensorState } from "@/features/sensor/hooks/useSensor";
import { useWording } from "@/i18n/wording";

import { useAlerts } from "../hooks/useGuidance";
import { useLiveTotal, useLiveValue, useRecording } from "../hooks/useRecorder";
import { AlertBanners } from "./AlertBanners";
import { UnsavedBanner } from "./UnsavedBanner";

function LiveLine(): ReactElement {
  const { t, formats } = useWording();
  const status = useSensorState((state) => state.status);
  const torque = formats.withUnit("torque", useLiveValue("torque"));
  const total = t("piles.rotationsShort", { turns: formats.figure("turns", useLiveTotal()) });
  return (
    <Text variant="readout" className="text-page" numberOfLines={1}>
      {`${status === "connected" ? torque : t(`sensor.${status}`)} · ${total}`}
    </Text>
  );
}

type Props = { jobId: string; code: string; onOpen(): void };

/** Shows on every other screen that a pile is still recording, and leads back to it. */
export function RecordingBar({ jobId, code, onOpen }: Props): ReactElement {
  const { t } = useWording();
  const job = useJob(jobId).data;
  const isUnsaved = useRecording((state) => state.unsavedCount !== null);
  const hasAlerts = useAlerts().length > 0;

  return (
    <>
      {(isUnsaved || hasAlerts) && (
        <View className="w-full max-w-[720px] gap-2 self-center bg-page px-4 py-2">
          <UnsavedBanner />
          {job && <AlertBanners job={job} />}
        </View>
      )}
      <Pressable
        role="button"
        testID="recording-bar"
        className="bg-ink active:opacity-80"
        onPress={onOpen}
      >
        <View className="min-h-16 w-full max-w-[720px] flex-row items-center gap-3 self-center px-4 py-2">
          <Icon name="activity" ink="page" />
          <View className="flex-1">
            <Text variant="strong" className="text-page" numberOfLines={1}>
              {t("recording.bar", { code })}
            </Text>
            <LiveLine />
          </View>
          <Icon name="chevron-right" ink="page" />
        </View>
      </Pressable>
    </>
  );
}
