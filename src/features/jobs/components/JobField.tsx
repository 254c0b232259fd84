import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { Field } from "@/components/common/Field";
import type { InputProps } from "@/components/ui/input";

import { isJobNumber, JOB_NUMBERS, type TypedJob } from "../jobRules";

type Props = InputProps & { name: keyof TypedJob; label: string; hint?: string };

export function JobField(props: Props): ReactElement {
  const { control } = useFormContext<TypedJob>();
  const [quantity, limit] = isJobNumber(props.name) ? JOB_NUMBERS[props.name] : [];
  return <Field control={control} quantity={quantity} signed={limit && limit.min < 0} {...props} />;
}
