import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Field } from "@/components/common/Field";
import { FormSheet } from "@/components/common/FormSheet";
import { Line } from "@/components/common/Line";
import type { InputProps } from "@/components/ui/input";
import { useWording } from "@/i18n/wording";

import { useSettings, useSettingsStore } from "../hooks/useSettings";

type Props = InputProps & {
  setting: "companyName" | "defaultRecipient";
  rule: z.ZodType<string | null, string>;
  label: string;
  hint?: string;
};

function TextSettingSheet({
  setting,
  rule,
  onClose,
  ...field
}: Props & { onClose(): void }): ReactElement {
  const { t } = useWording();
  const { change } = useSettingsStore();
  const form = useForm({
    resolver: zodResolver(z.object({ text: rule })),
    defaultValues: { text: useSettings()[setting] ?? "" },
  });
  return (
    <FormSheet
      title={t("settings.reports")}
      form={form}
      onSave={({ text }) => change({ [setting]: text })}
      onClose={onClose}
    >
      {(save) => (
        <Field autoFocus control={form.control} name="text" onSubmitEditing={save} {...field} />
      )}
    </FormSheet>
  );
}

export function TextSettingLine(props: Props): ReactElement {
  const { t } = useWording();
  const value = useSettings()[props.setting];
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Line
        label={props.label}
        value={value ?? t("common.notSet")}
        onPress={() => setEditing(true)}
      />
      {editing && <TextSettingSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
