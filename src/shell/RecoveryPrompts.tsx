import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import { BreakPrompt } from "@/features/recording/components/BreakPrompt";
import { StrandedPrompt } from "@/features/recording/components/StrandedPrompt";
import { useRecording } from "@/features/recording/hooks/useRecorder";
import type { Routes } from "@/screens/routes";

export function RecoveryPrompts(): ReactElement {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const stranded = useRecording((state) => state.stranded);
  if (!stranded) return <BreakPrompt />;

  const params = { jobId: stranded.record.pile.jobId };
  function show(...screens: (keyof Routes)[]): void {
    navigation.reset({ routes: [{ name: "Jobs" }, ...screens.map((name) => ({ name, params }))] });
  }
  return (
    <StrandedPrompt
      {...stranded}
      onResumed={() => show("JobDetail", "PileRecording")}
      onFinished={() => show("JobDetail")}
    />
  );
}
