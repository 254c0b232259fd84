import type { ReactElement } from "react";

import { Tag } from "@/components/common/Tag";
import type { IconName } from "@/components/ui/icon";
import { useWording } from "@/i18n/wording";

import type { Assessment } from "../assessment";
import { resultPhrase, VERDICT_TONES } from "../phrases";

const ICONS: Record<Assessment["verdict"], IconName> = {
  completed: "check",
  meets: "check-circle",
  review: "alert-triangle",
  fallsShort: "x-circle",
};

export function ResultTag({
  assessment,
  testID,
}: {
  assessment: Assessment;
  testID?: string;
}): ReactElement {
  const { verdict } = assessment;
  return (
    <Tag
      testID={testID}
      tone={VERDICT_TONES[verdict]}
      icon={ICONS[verdict]}
      text={resultPhrase(useWording(), assessment)}
    />
  );
}
