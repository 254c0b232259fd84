import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useWording } from "@/i18n/wording";

import { DropEditsPrompt } from "./DropEditsPrompt";
import { WriteFault } from "./WriteFault";

type Props<Typed extends FieldValues, Values> = {
  title: string;
  form: UseFormReturn<Typed, unknown, Values>;
  onSave(values: Values): Promise<void>;
  onClose(): void;
  /** `save` is for a last field's return key. */
  children(save: () => void): ReactNode;
};

/** A short form in a sheet. It closes once saved, and asks before it drops an edit. */
export function FormSheet<Typed extends FieldValues, Values>(
  props: Props<Typed, Values>,
): ReactElement {
  const { title, form, onSave, onClose, children } = props;
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const save = (): void => void form.handleSubmit((values) => saving.mutate(values))();
  const leave = form.formState.isDirty ? () => setAsking(true) : onClose;

  return (
    <>
      <Sheet
        title={title}
        onDismiss={leave}
        footer={
          <>
            <Button className="flex-1" label={t("common.cancel")} onPress={leave} />
            <Button
              className="flex-1"
              look="next"
              label={t("common.save")}
              busy={saving.isPending}
              onPress={save}
            />
          </>
        }
      >
        <View className="gap-4 py-2">
          {saving.isError && <WriteFault />}
          {children(save)}
        </View>
      </Sheet>
      {asking && <DropEditsPrompt onKeep={() => setAsking(false)} onDrop={onClose} />}
    </>
  );
}
