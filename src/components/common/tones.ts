import type { IconName } from "@/components/ui/icon";
import type { Ink } from "@/lib/theme";

export type Tone = "neutral" | "good" | "caution" | "fault";

/** A state is always a word, an icon and a colour together. */
export const TONES: Record<Tone, { box: string; text: string; ink: Ink; icon: IconName }> = {
  neutral: { box: "border-edge bg-well", text: "text-ink", ink: "ink", icon: "info" },
  good: { box: "border-good bg-goodTint", text: "text-good", ink: "good", icon: "check" },
  caution: {
    box: "border-caution bg-cautionTint",
    text: "text-caution",
    ink: "caution",
    icon: "alert-triangle",
  },
  fault: {
    box: "border-fault bg-faultTint",
    text: "text-fault",
    ink: "fault",
    icon: "alert-octagon",
  },
};
