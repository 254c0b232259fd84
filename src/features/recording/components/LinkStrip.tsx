import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Tag } from "@/components/common/Tag";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { POOR_GPS_M } from "@/features/piles/flags";
import { useSensorState, useSignalAgeMs } from "@/features/sensor/hooks/useSensor";
import { LINK_LOOKS } from "@/features/sensor/linkLooks";
import type { LinkStatus } from "@/features/sensor/types";
import { useWording } from "@/i18n/wording";
import { stopwatch } from "@/lib/formats";

import { useRecording } from "../hooks/useRecorder";

function GpsTag(): ReactElement {
  const { t, formats } = useWording();
  const isFixed = useRecording(({ drive }) => typeof drive?.record.pile.latitude === "number");
  const accuracyM = useRecording(({ drive }) => drive?.record.pile.gpsAccuracyM ?? null);
  const unavailable = useRecording((state) => state.locationUnavailable);

  let text = t(unavailable ? "recording.gpsOff" : "recording.gpsSearching") as string;
  if (isFixed) text = t("recording.gpsFixed");
  if (accuracyM !== null)
    text = t("recording.gps", { accuracy: formats.withUnit("distance", accuracyM) });
  const isPoor = (accuracyM ?? 0) > POOR_GPS_M;
  return (
    <Tag
      testID="gps-badge"
      tone={isPoor ? "caution" : "neutral"}
      icon={isPoor ? undefined : "map-pin"}
      text={text}
    />
  );
}

function PileTime(): ReactElement {
  const { t } = useWording();
  const elapsed = useRecording(
    ({ drive, beatT }) => drive && stopwatch(beatT - drive.record.pile.startedAt),
  );
  return <Text variant="readout">{elapsed ?? t("recording.preview")}</Text>;
}

function LinkFault({ status }: { status: LinkStatus }): ReactElement {
  const { t, formats } = useWording();
  const ageMs = useSignalAgeMs();
  const age =
    ageMs === null
      ? ""
      : ` · ${t("sensor.seconds", { seconds: formats.number(Math.floor(ageMs / 1000)) })}`;
  return (
    <Banner
      {...LINK_LOOKS[status]}
      role="none"
      testID="link-badge"
      title={`${t(`sensor.${status}`)}${age}`}
      hint={t(`sensor.${status}Hint`)}
      action={<Icon name="chevron-right" ink="fault" />}
    />
  );
}

/** The link, the GPS fix and the pile's time. A fault of the link takes the whole strip. */
export function LinkStrip({ onOpenDevice }: { onOpenDevice(): void }): ReactElement {
  const { t } = useWording();
  const status = useSensorState((state) => state.status);
  const model = useSensorState((state) => state.latest?.message.model);
  const isRecording = useRecording((state) => state.drive !== null);
  const isFault = LINK_LOOKS[status].tone === "fault";

  return (
    <View
      className={`flex-row items-center justify-between gap-x-2 ${isRecording ? "" : "flex-wrap"}`}
    >
      <Pressable
        role="button"
        accessibilityHint={t("sensor.title")}
        className={`min-h-12 shrink justify-center active:opacity-60 ${isFault ? "w-full pb-2" : ""}`}
        onPress={onOpenDevice}
      >
        {isFault ? (
          <LinkFault status={status} />
        ) : (
          <Tag
            {...LINK_LOOKS[status]}
            testID="link-badge"
            text={`${t(`sensor.${status}`)}${model ? ` · ${t(`sensor.${model}`)}` : ""}`}
          />
        )}
      </Pressable>
      {!isFault && isRecording && <GpsTag />}
      {!isFault && <PileTime />}
    </View>
  );
}
