import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PortalHost } from "@rn-primitives/portal";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { PageDock } from "@/components/common/Page";
import { Underlay } from "@/components/ui/overlay";
import { useColors } from "@/components/ui/stage";
import { DeviceConnectScreen } from "@/screens/DeviceConnectScreen";
import { JobDetailScreen } from "@/screens/JobDetailScreen";
import { JobFormScreen } from "@/screens/JobFormScreen";
import { JobsScreen } from "@/screens/JobsScreen";
import { PileDetailScreen } from "@/screens/PileDetailScreen";
import { PileRecordingScreen } from "@/screens/PileRecordingScreen";
import { ReportOptionsScreen } from "@/screens/ReportOptionsScreen";
import type { Routes } from "@/screens/routes";
import { SettingsScreen } from "@/screens/SettingsScreen";

import { Confirmations } from "./Confirmations";
import { RecordingDock } from "./RecordingDock";
import { RecoveryPrompts } from "./RecoveryPrompts";

const Stack = createNativeStackNavigator<Routes>();

export function ScreenStack(): ReactElement {
  const colors = useColors();
  const animation = useReducedMotion() ? "none" : "default";

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <PageDock value={<RecordingDock />}>
        <Stack.Navigator
          layout={({ children }) => <Underlay>{children}</Underlay>}
          screenOptions={{ headerShown: false, animation }}
        >
          <Stack.Screen name="Jobs" component={JobsScreen} />
          <Stack.Screen name="JobForm" component={JobFormScreen} />
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen name="DeviceConnect" component={DeviceConnectScreen} />
          {/* A glove that drags across START must not swipe the screen away. */}
          <Stack.Screen
            name="PileRecording"
            component={PileRecordingScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="PileDetail" component={PileDetailScreen} />
          <Stack.Screen name="ReportOptions" component={ReportOptionsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </PageDock>
      <RecoveryPrompts />
      <PortalHost />
      <Confirmations />
    </NavigationContainer>
  );
}
