import { useState, type ReactElement, type ReactNode } from "react";
import { toast } from "sonner-native";

import { Page } from "@/components/common/Page";
import { RemovalPrompt } from "@/components/common/RemovalPrompt";
import { Button } from "@/components/ui/button";
import type { Job } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";
import { useDatabase, useServices } from "@/services/context";

import { assessPile } from "../assessment";
import { usePileTabs } from "../hooks/usePileTabs";
import { deletePile } from "../repositories/pileRepository";
import type { CompletedPile, ListedPile } from "../types";
import { Pager } from "./Pager";
import { PileDossier } from "./PileDossier";
import { PileEditSheet } from "./PileEditSheet";

type Props = {
  job: Job;
  record: CompletedPile;
  siblings: readonly ListedPile[];
  continueAction: ReactNode;
  onDeleted(): void;
};

export function PilePage({
  job,
  record,
  siblings,
  continueAction,
  onDeleted,
}: Props): ReactElement {
  const { t, formats } = useWording();
  const db = useDatabase();
  const { clock } = useServices();
  const tabs = usePileTabs(record);
  const [dialog, setDialog] = useState<"edit" | "delete" | null>(null);
  const { pile } = record;
  const close = (): void => setDialog(null);

  async function remove(): Promise<void> {
    await deletePile(db, pile, clock.wallMs());
    toast.success(t("piles.deleted"));
    onDeleted();
  }

  return (
    <Page
      title={pile.pileCode}
      subtitle={`${formats.date(pile.startedAt, pile.timeZone)} · ${job.name}`}
      actions={
        <Button
          iconOnly
          look="bare"
          icon="edit-2"
          label={t("piles.edit")}
          onPress={() => setDialog("edit")}
        />
      }
      footer={tabs.tab === "readings" && tabs.pager.pageCount > 1 && <Pager {...tabs.pager} />}
    >
      <PileDossier
        {...tabs}
        view={{ job, record, assessment: assessPile(job, pile, record.summary) }}
        actions={
          <>
            {continueAction}
            <Button
              look="danger"
              icon="trash-2"
              label={t("piles.delete")}
              onPress={() => setDialog("delete")}
            />
          </>
        }
      />
      {dialog === "edit" && <PileEditSheet record={record} siblings={siblings} onClose={close} />}
      {dialog === "delete" && (
        <RemovalPrompt
          title={t("piles.deleteTitle", { code: pile.pileCode })}
          message={t("piles.deleteHint")}
          verb={t("common.delete")}
          onRemove={remove}
          onClose={close}
        />
      )}
    </Page>
  );
}
