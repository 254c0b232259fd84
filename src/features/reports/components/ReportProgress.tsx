import type { ReactElement } from "react";
import { View } from "react-native";

import { Meter } from "@/components/common/Meter";
import { Button } from "@/components/ui/button";
import { useWording } from "@/i18n/wording";

import type { Progress, ReportOrder } from "../types";

/** The printer takes the rest of a PDF's time. */
const PDF_PILES_SHARE = 0.7;

type Props = { order: ReportOrder; progress: Progress; onCancel(): void };

export function ReportProgress({
  order,
  progress: { stage, fraction },
  onCancel,
}: Props): ReactElement {
  const { t } = useWording();
  const total = order.pileIds.length;
  const pile = Math.min(total, Math.floor(fraction * total) + 1);
  return (
    <>
      <Meter
        label={stage === "piles" ? t("reports.working", { pile, total }) : t("reports.printing")}
        fraction={fraction * (order.content.format === "pdf" ? PDF_PILES_SHARE : 1)}
      />
      {/* Generate keeps its place, so that a double tap on it does not cancel. */}
      <View className="flex-row gap-3">
        <Button className="flex-1" label={t("common.cancel")} onPress={onCancel} />
        <Button busy className="flex-1" look="next" label={t("reports.generate")} />
      </View>
    </>
  );
}
