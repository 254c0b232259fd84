import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { sizePhrase } from "@/i18n/sizePhrase";
import { useWording } from "@/i18n/wording";

import type { Route } from "../hooks/useReportRun";
import { MAIL_WARNING_BYTES } from "../mail";

type Props = { sizeBytes: number; onChoose(route: Route): void; onDismiss(): void };

export function LargeMailPrompt({ sizeBytes, onChoose, onDismiss }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <Prompt
      title={t("reports.large", { size: sizePhrase(wording, sizeBytes) })}
      message={t("reports.largeHint", { limit: sizePhrase(wording, MAIL_WARNING_BYTES) })}
      onDismiss={onDismiss}
    >
      <Button
        look="next"
        icon="share"
        label={t("reports.share")}
        onPress={() => onChoose("share")}
      />
      <Button icon="mail" label={t("reports.attachAnyway")} onPress={() => onChoose("mail")} />
      <Button label={t("common.cancel")} onPress={onDismiss} />
    </Prompt>
  );
}
