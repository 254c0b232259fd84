import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useSettings } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";
import { useDatabase, useServices } from "@/services/context";

import { blankJob } from "../blankJob";
import { jobRules, typedJob, type TypedJob } from "../jobRules";
import { saveJob } from "../repositories/jobRepository";
import type { Job, JobDetails } from "../types";

/** These belong to one job alone. Copied, they would put a wrong number on a report. */
const NOT_COPIED = { name: "", jobNumber: null, permitNumber: null, notes: null };

export type JobForm = {
  jobId: string;
  form: UseFormReturn<TypedJob, unknown, JobDetails>;
  saving: UseMutationResult<void, Error, JobDetails>;
  template: Job | null;
  /** Fills the fields that the user has not typed in. */
  copyFrom(template: Job | null): void;
};

export function useJobForm(job: Job | null): JobForm {
  const wording = useWording();
  const db = useDatabase();
  const { clock, newId } = useServices();
  const defaults = blankJob(useSettings().depthUnit);
  const [jobId] = useState(() => job?.id ?? newId());
  const [template, setTemplate] = useState<Job | null>(null);

  const sourceWith = (other: Job | null): JobDetails =>
    job ?? (other ? { ...other, ...NOT_COPIED } : defaults);
  const source = sourceWith(template);
  const today = DateTime.fromMillis(clock.wallMs(), { zone: clock.timeZone() }).toISODate() ?? "";
  const form = useForm({
    resolver: zodResolver(jobRules(wording, { source, defaults, today })),
    defaultValues: typedJob(wording, source),
  });

  return {
    jobId,
    form,
    saving: useMutation({
      mutationFn: (details: JobDetails) => saveJob(db, jobId, details, clock.wallMs()),
    }),
    template,
    copyFrom(other) {
      const [before, after] = [typedJob(wording, source), typedJob(wording, sourceWith(other))];
      for (const name of Object.keys(defaults) as (keyof TypedJob)[]) {
        if (form.getValues(name) === before[name])
          form.setValue(name, after[name], { shouldDirty: true });
      }
      setTemplate(other);
    },
  };
}
