import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Page } from "@/components/common/Page";
import { PileSketch } from "@/components/common/PileSketch";
import { Scroller } from "@/components/common/Scroller";
import type { TitleBarProps } from "@/components/common/TitleBar";
import { useStage } from "@/components/ui/stage";
import type { Criteria } from "@/features/jobs/types";

import type { NewPileForm } from "../hooks/useNewPile";
import { AlertBanners } from "./AlertBanners";
import { BannerScroller } from "./BannerScroller";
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
  const rest = (
    <BannerScroller banners={banners}>
      <LiveTiles />
      {work}
    </BannerScroller>
  );

  if (isWide) {
    return (
      <Page {...titleBar} fullWidth>
        <View className="flex-1 flex-row gap-4 px-4 pb-3">
          <View className="flex-1 gap-1">
            {isLow ? (
              <>
                {rest}
                {depth}
              </>
            ) : (
              <Scroller>
                <View className="grow gap-3 pt-2">{work}</View>
              </Scroller>
            )}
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

  const footer = (
    <>
      {depth}
      {count}
    </>
  );
  // Before the pile exists the torque scrolls too, to leave the keyboard room for its ID.
  return isRecording ? (
    <Page {...titleBar} footer={footer}>
      <View className="flex-1 px-4">
        {torque}
        {rest}
      </View>
    </Page>
  ) : (
    <Page {...titleBar} scrolls footer={footer}>
      <View className="gap-2 px-4">
        {torque}
        {banners}
        <LiveTiles />
        {work}
      </View>
    </Page>
  );
}
