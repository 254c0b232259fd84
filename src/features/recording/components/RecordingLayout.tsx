import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Page, PageDock } from "@/components/common/Page";
import { Scroller } from "@/components/common/Scroller";
import type { TitleBarProps } from "@/components/common/TitleBar";
import { useStage } from "@/components/ui/stage";
import type { Criteria } from "@/features/jobs/types";

import type { NewPileForm } from "../hooks/useNewPile";
import { AlertBanners } from "./AlertBanners";
import { CountControls } from "./CountControls";
import { DepthControls } from "./DepthControls";
import { LinkStrip } from "./LinkStrip";
import { LatestDepthRows, LiveDepthChart, LiveTimeChart } from "./LiveCharts";
import { LiveTiles } from "./LiveTiles";
import { NewPilePanel } from "./NewPilePanel";
import { NoteButtons } from "./NoteButtons";
import { SensorBanners } from "./SensorBanners";
import { TorquePanel } from "./TorquePanel";
import { UnsavedBanner } from "./UnsavedBanner";

type Props = {
  titleBar: TitleBarProps;
  job: Criteria;
  newPile: NewPileForm;
  isRecording: boolean;
  fault: ReactNode;
  onOpenDevice(): void;
};

/** One column on an upright phone. Anything wider gets the charts in a pane of their own. */
export function RecordingLayout({
  titleBar,
  job,
  newPile,
  isRecording,
  fault,
  onOpenDevice,
}: Props): ReactElement {
  const { isWide, height } = useStage();
  const isLow = isWide && height < 560;

  const gauges = (
    <>
      <View>
        <LinkStrip onOpenDevice={onOpenDevice} />
        <TorquePanel job={job} size={height < 700 ? 60 : isWide ? 104 : 72} />
      </View>
      {fault}
      <UnsavedBanner />
      <AlertBanners job={job} />
      <SensorBanners />
      <LiveTiles />
    </>
  );
  const work = isRecording ? (
    <>
      <LiveTimeChart job={job} untitled={!isWide || isLow} />
      {isWide && !isLow && <LiveDepthChart job={job} />}
      <NoteButtons />
    </>
  ) : (
    <NewPilePanel {...newPile} />
  );
  const depth = isRecording && <DepthControls />;
  const count = <CountControls create={newPile.create} />;

  return (
    <PageDock value={null}>
      {isWide ? (
        <Page {...titleBar} fullWidth>
          <View className="flex-1 flex-row gap-4 px-4 pb-3">
            <View className="flex-1">
              <Scroller>
                <View className="grow gap-3 pt-2">{work}</View>
              </Scroller>
              {isLow && depth}
            </View>
            <View className="w-1/2 max-w-[460px]">
              <Scroller>
                <View className="gap-3">
                  {gauges}
                  <LatestDepthRows />
                </View>
              </Scroller>
              <View className="gap-3">
                {!isLow && depth}
                {count}
              </View>
            </View>
          </View>
        </Page>
      ) : (
        <Page
          {...titleBar}
          scrolls
          footer={
            <>
              {depth}
              {count}
            </>
          }
        >
          <View className="grow gap-2 px-4">
            {gauges}
            {work}
          </View>
        </Page>
      )}
    </PageDock>
  );
}
