import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { GuidanceProvider } from "@/features/recording/hooks/useGuidance";
import { RecorderProvider } from "@/features/recording/hooks/useRecorder";
import { SensorProvider } from "@/features/sensor/hooks/useSensor";
import { SettingsProvider } from "@/features/settings/hooks/useSettings";
import { DatabaseProvider } from "@/services/context";

import { Announcer } from "./Announcer";
import { Presentation } from "./Presentation";
import { RenderGuard } from "./RenderGuard";
import type { Runtime } from "./runtime";
import { ScreenStack } from "./ScreenStack";

export function RunningApp({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <DatabaseProvider value={runtime.db}>
      <QueryClientProvider client={runtime.queries}>
        <SettingsProvider value={runtime.settings}>
          <SensorProvider value={runtime.sensor}>
            <RecorderProvider value={runtime.recorder}>
              <GuidanceProvider value={runtime.guidance}>
                <Presentation settings={useStore(runtime.settings.store)}>
                  <Announcer />
                  <RenderGuard>
                    <ScreenStack />
                  </RenderGuard>
                </Presentation>
              </GuidanceProvider>
            </RecorderProvider>
          </SensorProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </DatabaseProvider>
  );
}
