import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";

import { DropEditsPrompt } from "@/components/common/DropEditsPrompt";
import { Page } from "@/components/common/Page";
import { PickerLine } from "@/components/common/PickerLine";
import { WriteFault } from "@/components/common/WriteFault";
import { Button } from "@/components/ui/button";
import { useWording } from "@/i18n/wording";

import { useJobForm } from "../hooks/useJobForm";
import type { Job } from "../types";
import { JobFields } from "./JobFields";

type Props = {
  /** Null for a new job. */
  job: Job | null;
  templates: readonly Job[];
  onSaved(jobId: string): void;
};

export function JobEditor({ job, templates, onSaved }: Props): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { jobId, form, saving, template, copyFrom } = useJobForm(job);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !saving.isSuccess, ({ data }) =>
    setLeaving(data.action),
  );
  // In an effect, so that the guard above has let go before the screen leaves.
  const leave = useEffectEvent(() => onSaved(jobId));
  useEffect(() => {
    if (saving.isSuccess) leave();
  }, [saving.isSuccess]);

  return (
    <Page
      scrolls
      title={t(job ? "jobs.edit" : "jobs.new")}
      footer={
        <>
          {saving.isError && <WriteFault />}
          <Button
            look="next"
            label={t("common.save")}
            busy={saving.isPending}
            onPress={() => void form.handleSubmit((details) => saving.mutate(details))()}
          />
        </>
      }
    >
      {!job && templates.length > 0 && (
        <PickerLine
          label={t("jobs.copyFrom")}
          value={template?.id ?? ""}
          options={[
            { value: "", label: t("jobs.copyNone") },
            ...templates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(id) => copyFrom(templates.find((other) => other.id === id) ?? null)}
        />
      )}
      <FormProvider {...form}>
        <JobFields />
      </FormProvider>
      {leaving && (
        <DropEditsPrompt
          onKeep={() => setLeaving(null)}
          onDrop={() => navigation.dispatch(leaving)}
        />
      )}
    </Page>
  );
}
