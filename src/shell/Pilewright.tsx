import "../global.css";

import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesProvider } from "@/services/context";
import type { Services } from "@/services/types";

import { StartGate } from "./StartGate";

void preventAutoHideAsync();

export function Pilewright({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <StartGate />
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
