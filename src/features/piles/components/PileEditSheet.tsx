import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Field } from "@/components/common/Field";
import { FormSheet } from "@/components/common/FormSheet";
import { useWording } from "@/i18n/wording";
import { useDatabase, useServices } from "@/services/context";

import { pileEditRules } from "../pileRules";
import { editPile } from "../repositories/pileRepository";
import type { CompletedPile, ListedPile } from "../types";

type Props = { record: CompletedPile; siblings: readonly ListedPile[]; onClose(): void };

export function PileEditSheet({ record, siblings, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t, formats } = wording;
  const db = useDatabase();
  const { clock } = useServices();
  const { pile } = record;
  const form = useForm({
    resolver: zodResolver(pileEditRules(wording, record, siblings)),
    defaultValues: {
      pileCode: pile.pileCode,
      depthM: formats.editable("depth", pile.depthM),
      groundElevationM: formats.editable("depth", pile.groundElevationM),
      notes: pile.notes ?? "",
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t("piles.edit")}
      form={form}
      onSave={(edit) => editPile(db, record, edit, clock.wallMs())}
      onClose={onClose}
    >
      {() => (
        <>
          <Field
            control={control}
            name="pileCode"
            label={t("piles.code")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Field control={control} name="depthM" label={t("piles.depth")} quantity="depth" />
          <Field
            control={control}
            name="groundElevationM"
            label={t("piles.groundElevation")}
            hint={t("piles.groundElevationHint")}
            quantity="depth"
            signed
          />
          <Field control={control} name="notes" label={t("jobs.notes")} multiline />
        </>
      )}
    </FormSheet>
  );
}
