import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { sizePhrase } from "@/i18n/sizePhrase";
import { useWording, type Wording } from "@/i18n/wording";

import { BackupRefusal } from "../refusal";

function faultPhrase(wording: Wording, error: Error): string {
  if (!(error instanceof BackupRefusal)) return wording.t("common.storageHint");
  return wording.t(`backup.${error.reason}`, { size: sizePhrase(wording, error.bytes) });
}

type Props = { title: string; message: string; fault: Error | null; onClose(): void };

/** The message says what became of the data; the banner gives the cause and what to do. */
export function FaultPrompt({ title, message, fault, onClose }: Props): ReactElement {
  const wording = useWording();
  return (
    <Prompt title={title} message={message} onDismiss={onClose}>
      {fault && <Banner tone="fault" title={faultPhrase(wording, fault)} />}
      <Button label={wording.t("common.close")} onPress={onClose} />
    </Prompt>
  );
}
