import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Placard } from "@/components/common/Placard";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { shell } from "@/i18n/messages";
import { useWording } from "@/i18n/wording";

type Message = `shell.${keyof typeof shell}`;

type Props = { title: Message; hint: Message; error: unknown; onRetry(): void };

/** Takes the whole screen when the app cannot go on. The cause is shown for whoever is asked to help. */
export function Setback({ title, hint, error, onRetry }: Props): ReactElement {
  const { t } = useWording();
  return (
    <ScrollView role="main" contentContainerClassName="grow py-10">
      <Placard picture="alert-triangle" title={t(title)} hint={t(hint)}>
        <Text variant="readout" selectable className="rounded-md bg-well p-3 text-xs">
          {error instanceof Error ? error.message : String(error)}
        </Text>
        <Button look="next" icon="refresh-cw" label={t("common.retry")} onPress={onRetry} />
      </Placard>
    </ScrollView>
  );
}
