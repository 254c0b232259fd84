import { z } from "zod";

import { fieldRule, optionalText, quantityRule, Refusal } from "@/components/common/fieldRules";
import type { Wording } from "@/i18n/wording";
import { LIMITS, PILE_CODE_MAX_LENGTH } from "@/lib/limits";

import { codeKey, isCodeTooLong, tidyCode } from "./pileCode";
import type { PileEdit } from "./repositories/pileRepository";
import type { ListedPile, PileRecord } from "./types";

export function takenCodeKeys(piles: readonly ListedPile[], exceptId?: string): Set<string> {
  return new Set(piles.filter(({ pile }) => pile.id !== exceptId).map(({ pile }) => pile.codeKey));
}

export function codeRule(
  { t }: Wording,
  takenKeys: ReadonlySet<string>,
): z.ZodType<string, string> {
  return fieldRule((typed) => {
    const code = tidyCode(typed);
    if (code === "") return new Refusal(t("piles.codeRequired"));
    if (isCodeTooLong(code))
      return new Refusal(t("piles.codeTooLong", { max: String(PILE_CODE_MAX_LENGTH) }));
    return takenKeys.has(codeKey(code)) ? new Refusal(t("piles.codeTaken")) : code;
  });
}

export function pileEditRules(
  wording: Wording,
  { pile, marks }: PileRecord,
  siblings: readonly ListedPile[],
): z.ZodType<PileEdit, Record<keyof PileEdit, string>> {
  return z.object({
    pileCode: codeRule(wording, takenCodeKeys(siblings, pile.id)),
    depthM: quantityRule(wording, "depth", LIMITS.depthM, pile.depthM).refine(
      (depthM) => depthM !== null || marks.length < 2,
      wording.t("piles.depthNeeded"),
    ),
    groundElevationM: quantityRule(wording, "depth", LIMITS.elevationM, pile.groundElevationM),
    notes: optionalText,
  });
}
