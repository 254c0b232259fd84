import { useEffect, useState } from "react";

import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useDatabase, useServices } from "@/services/context";

import { openBackup } from "../openBackup";
import { BackupRefusal } from "../refusal";
import type { RestorePlan } from "../types";
import { useLongWork, type LongWork } from "./useLongWork";

type Stage =
  | { name: "picking" | "checking" | "restoring" }
  | { name: "asking"; plan: RestorePlan; answer(agreed: boolean): void };

/** From the file picker to the last pile. It gives the plan carried out, or null if the user backs out. */
export function useRestore(): { stage: Stage; work: LongWork<RestorePlan | null> } {
  const db = useDatabase();
  const services = useServices();
  const settings = useSettingsStore();
  const [stage, setStage] = useState<Stage>({ name: "picking" });
  // Leaving the screen is a no, which lets the private copy go.
  useEffect(() => (stage.name === "asking" ? () => stage.answer(false) : undefined), [stage]);

  const work = useLongWork(async (onProgress) => {
    setStage({ name: "picking" });
    const picked = await services.backupFiles
      .pick()
      .catch(() => Promise.reject(new BackupRefusal("unreadable")));
    if (!picked) return null;

    setStage({ name: "checking" });
    const { plan, restore, close } = await openBackup(db, services, picked, onProgress);
    try {
      onProgress(0);
      const agreed = await new Promise((answer) => setStage({ name: "asking", plan, answer }));
      if (!agreed) return null;
      setStage({ name: "restoring" });
      await restore(settings, onProgress);
      return plan;
    } finally {
      await close();
    }
  });
  return { stage, work };
}
