import type { Tone } from "@/components/common/tones";
import type { IconName } from "@/components/ui/icon";

import type { LinkStatus } from "./types";

export const LINK_LOOKS: Record<LinkStatus, { tone: Tone; icon: IconName }> = {
  disconnected: { tone: "neutral", icon: "wifi-off" },
  connecting: { tone: "neutral", icon: "loader" },
  connected: { tone: "good", icon: "wifi" },
  invalid: { tone: "fault", icon: "alert-octagon" },
  lost: { tone: "fault", icon: "wifi-off" },
  error: { tone: "fault", icon: "wifi-off" },
};
