import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import type { Tone } from "@/components/common/tones";
import type { Criteria } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";

import { alertPhrase } from "../guidance/alertPhrase";
import type { Alert } from "../guidance/lookout";
import { useAlerts } from "../hooks/useGuidance";

export const ALERT_TONES: Record<Alert, Tone> = {
  overRating: "fault",
  nearRating: "caution",
  notCounting: "caution",
  goalReached: "good",
};

export function AlertBanners({ job }: { job: Criteria }): ReactElement {
  const wording = useWording();
  return (
    <>
      {useAlerts().map((alert) => (
        <Banner
          key={alert}
          testID={`alert-${alert}`}
          tone={ALERT_TONES[alert]}
          title={alertPhrase(wording, job, alert)}
        />
      ))}
    </>
  );
}
