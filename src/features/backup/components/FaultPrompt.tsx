import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useWording } from "@/i18n/wording";

import { faultInWords } from "../phrases";

type Props = { title: string; message: string; fault: Error | null; onClose(): void };

/** The message says what became of the data; the banner gives the cause and what to do. */
export function FaultPrompt({ title, message, fault, onClose }: Props): ReactElement {
  const wording = useWording();
  return (
    <Prompt title={title} message={message} onDismiss={onClose}>
      {fault && <Banner tone="fault" title={faultInWords(fault, wording)} />}
      <Button label={wording.t("common.close")} onPress={onClose} />
    </Prompt>
  );
}
