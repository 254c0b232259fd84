import type { ReactElement } from "react";

import { Line } from "@/components/common/Line";
import { useWording } from "@/i18n/wording";

import { useRestore } from "../hooks/useRestore";
import { FaultPrompt } from "./FaultPrompt";
import { PlanSheet } from "./PlanSheet";
import { ProgressPrompt } from "./ProgressPrompt";

export function RestoreLine(): ReactElement {
  const { t } = useWording();
  const { stage, work } = useRestore();
  const stoppedHalfway = work.isError && stage.name === "restoring";

  return (
    <>
      <Line label={t("backup.restore")} disabled={work.isPending} onPress={() => work.mutate()} />
      {work.isPending && (stage.name === "checking" || stage.name === "restoring") && (
        <ProgressPrompt title={t(`backup.${stage.name}`)} work={work} />
      )}
      {work.isPending && stage.name === "asking" && (
        <PlanSheet
          plan={stage.plan}
          onRestore={() => stage.answer(true)}
          onClose={() => stage.answer(false)}
        />
      )}
      {work.data && <PlanSheet plan={work.data} onClose={work.reset} />}
      {(stoppedHalfway || work.fault) && (
        <FaultPrompt
          title={t(stoppedHalfway ? "backup.stopped" : "backup.notRestored")}
          message={t(stoppedHalfway ? "backup.stoppedHint" : "common.loadFailedHint")}
          fault={work.fault}
          onClose={work.reset}
        />
      )}
    </>
  );
}
