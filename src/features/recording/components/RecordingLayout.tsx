import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Page } from "@/components/common/Page";
import { PileSketch } from "@/components/common/PileSketch";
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

/** What a tablet's right pane needs for all but the depth log, and what one row of that takes. */
const PANE_HEIGHT = 660;
const ROW_HEIGHT = 36;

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
  const { isWide, isLow, height } = useStage();
  const isTablet = isWide && !isLow;

  const torque = (
    <View>
      <LinkStrip onOpenDevice={onOpenDevice} />
      <TorquePanel job={job} size={height < 700 ? 60 : isWide ? 104 : 72} />
    </View>
  );
  const banners = (
    <>
      {fault}
      <UnsavedBanner />
      <AlertBanners job={job} />
      <SensorBanners />
    </>
  );
  const work = isRecording ? (
    <>
      <LiveTimeChart job={job} untitled={!isTablet} />
      {isTablet && <LiveDepthChart job={job} />}
      <NoteButtons />
    </>
  ) : (
    <>
      <NewPilePanel {...newPile} />
      {isTablet && (
        <View className="grow items-center justify-center">
          <PileSketch />
        </View>
      )}
    </>
  );
  const depth = isRecording && <DepthControls />;
  const count = <CountControls create={newPile.create} />;

  if (isWide) {
    return (
      <Page {...titleBar} fullWidth>
        <View className="flex-1 flex-row gap-4 px-4 pb-3">
          <View className="flex-1 gap-1">
            <Scroller>
              <View className={`grow pt-2 ${isLow ? "gap-2" : "gap-3"}`}>
                {isLow && banners}
                {isLow && <LiveTiles />}
                {work}
              </View>
            </Scroller>
            {isLow && depth}
          </View>
          <View className="w-1/2 max-w-[460px]">
            <Scroller>
              <View className="gap-3">
                {torque}
                {isTablet && (
                  <>
                    {banners}
                    <LiveTiles />
                    <LatestDepthRows count={Math.max(3, (height - PANE_HEIGHT) / ROW_HEIGHT)} />
                  </>
                )}
              </View>
            </Scroller>
            <View className="gap-3">
              {isTablet && depth}
              {count}
            </View>
          </View>
        </View>
      </Page>
    );
  }
  return (
    <Page
      {...titleBar}
      scrolls={!isRecording}
      footer={
        <>
          {depth}
          {count}
        </>
      }
    >
      {isRecording ? (
        // In two parts, so that reaching the notes on a small phone leaves torque and alerts in view.
        <>
          <ScrollView className="grow-0" contentContainerClassName="gap-2 px-4 pb-2">
            {torque}
            {banners}
          </ScrollView>
          <ScrollView className="min-h-16 flex-1" contentContainerClassName="grow gap-2 px-4 pb-2">
            <LiveTiles />
            {work}
          </ScrollView>
        </>
      ) : (
        <View className="gap-2 px-4">
          {torque}
          {banners}
          <LiveTiles />
          {work}
        </View>
      )}
    </Page>
  );
}
