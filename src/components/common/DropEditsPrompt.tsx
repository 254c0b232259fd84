import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useWording } from "@/i18n/wording";

export function DropEditsPrompt({
  onKeep,
  onDrop,
}: {
  onKeep(): void;
  onDrop(): void;
}): ReactElement {
  const { t } = useWording();
  return (
    <Prompt title={t("common.dropEdits")} message={t("common.dropEditsHint")} onDismiss={onKeep}>
      <Button look="next" label={t("common.keepEditing")} onPress={onKeep} />
      <Button look="danger" label={t("common.discard")} onPress={onDrop} />
    </Prompt>
  );
}
