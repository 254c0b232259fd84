import { useIsFocused, useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RecordingBar } from "@/features/recording/components/RecordingBar";
import { useRecording } from "@/features/recording/hooks/useRecorder";
import type { Routes } from "@/screens/routes";

export function RecordingDock(): ReactElement | null {
  const navigation = useNavigation<NavigationProp<Routes>>();
  // Screens lower in the stack stay mounted, and must not redraw with every reading.
  const isFocused = useIsFocused();
  const pile = useRecording(({ drive }) => (isFocused ? drive?.record.pile : undefined));
  if (!pile) return null;

  const { jobId, pileCode } = pile;
  return (
    <RecordingBar
      jobId={jobId}
      code={pileCode}
      onOpen={() => navigation.navigate("PileRecording", { jobId }, { pop: true })}
    />
  );
}
