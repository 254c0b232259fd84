import { useEffect } from "react";
import { useStore } from "zustand";

import type { Criteria } from "@/features/jobs/types";
import { requiredContext } from "@/lib/requiredContext";

import type { Guidance } from "../guidance/guidance";
import type { Alert } from "../guidance/lookout";

export const [GuidanceProvider, useGuidance] = requiredContext<Guidance>("Guidance");

export function useGuidanceFor(job: Criteria | null | undefined): void {
  const guidance = useGuidance();
  useEffect(() => (job ? guidance.follow(job) : undefined), [guidance, job]);
}

export function useAlerts(): Alert[] {
  return useStore(useGuidance().store, (state) => state.alerts);
}
