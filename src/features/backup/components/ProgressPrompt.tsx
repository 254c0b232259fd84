import type { ReactElement } from "react";

import { Meter } from "@/components/common/Meter";
import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useWording } from "@/i18n/wording";

type Props = { title: string; work: { fraction: number; cancel(): void } };

export function ProgressPrompt({ title, work: { fraction, cancel } }: Props): ReactElement {
  const { t, formats } = useWording();
  const label = t("backup.percent", { percent: formats.number(fraction * 100) });
  return (
    <Prompt title={title} message={t("backup.keepOpen")} onDismiss={cancel}>
      <Meter label={label} fraction={fraction} />
      <Button className="mt-2" label={t("common.cancel")} onPress={cancel} />
    </Prompt>
  );
}
