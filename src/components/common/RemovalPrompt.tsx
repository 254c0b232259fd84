import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useWording } from "@/i18n/wording";

import { WriteFault } from "./WriteFault";

type Props = {
  title: string;
  message: string;
  verb: string;
  /** Shown while the removal runs. */
  progress?: ReactNode;
  onRemove(): Promise<void>;
  onClose(): void;
};

/** Asks before data is destroyed. */
export function RemovalPrompt({
  title,
  message,
  verb,
  progress,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useWording();
  const { mutate, isPending, isError } = useMutation({ mutationFn: onRemove, onSuccess: onClose });
  return (
    <Prompt title={title} message={message} onDismiss={isPending ? undefined : onClose}>
      {isPending && progress}
      {isError && <WriteFault title={t("common.deleteFailed")} />}
      <Button label={t("common.cancel")} disabled={isPending} onPress={onClose} />
      <Button look="danger" icon="trash-2" label={verb} busy={isPending} onPress={() => mutate()} />
    </Prompt>
  );
}
