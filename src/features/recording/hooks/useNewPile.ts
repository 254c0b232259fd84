import { zodResolver } from "@hookform/resolvers/zod";
import { greatest } from "d3-array";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";

import { quantityRule } from "@/components/common/fieldRules";
import { suggestCode } from "@/features/piles/pileCode";
import { codeRule, takenCodeKeys } from "@/features/piles/pileRules";
import type { ListedPile } from "@/features/piles/types";
import { depthStepM } from "@/features/settings/depthStep";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";
import { LIMITS } from "@/lib/limits";
import { useServices } from "@/services/context";

import type { NewPile } from "../drive/drive";
import { useGuidance } from "./useGuidance";
import { useRecorder } from "./useRecorder";

type Entered = Pick<NewPile, "pileCode" | "plannedDepthM">;

export type NewPileForm = {
  control: Control<Record<keyof Entered, string>, unknown, Entered>;
  /** Checks the fields and creates the pile, then runs `next`. */
  create(next?: () => void): void;
};

/** The next pile, filled in from the last one, so that starting it takes no typing. */
export function useNewPile(jobId: string, piles: readonly ListedPile[]): NewPileForm {
  const wording = useWording();
  const recorder = useRecorder();
  const guidance = useGuidance();
  const settings = useSettings();
  const { cues } = useServices();
  const latest = greatest(piles, ({ pile }) => pile.startedAt)?.pile;
  const takenKeys = takenCodeKeys(piles);
  const plannedDepthM = latest?.plannedDepthM ?? null;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        pileCode: codeRule(wording, takenKeys),
        plannedDepthM: quantityRule(wording, "depth", LIMITS.depthM, plannedDepthM),
      }),
    ),
    defaultValues: {
      pileCode: suggestCode(latest?.pileCode ?? null, takenKeys),
      plannedDepthM: wording.formats.editable("depth", plannedDepthM),
    },
  });

  return {
    control,
    create: (next) =>
      void handleSubmit(
        (entered) => {
          // A second tap can arrive while the first is still being checked.
          if (recorder.store.getState().drive) return;
          recorder.begin(
            { ...entered, jobId, depthStepM: depthStepM(settings) },
            guidance.missedTheStart(),
          );
          next?.();
        },
        () => cues.vibrate("refused"),
      )(),
  };
}
