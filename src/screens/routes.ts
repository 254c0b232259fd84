import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Jobs: undefined;
  JobForm: { jobId?: string };
  JobDetail: { jobId: string; finishedId?: string };
  DeviceConnect: undefined;
  PileRecording: { jobId: string };
  PileDetail: { jobId: string; pileId: string };
  ReportOptions: { jobId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
