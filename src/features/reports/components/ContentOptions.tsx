import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupTitle } from "@/components/common/GroupTitle";
import { OptionStrip } from "@/components/common/OptionStrip";
import { SwitchLine } from "@/components/common/SwitchLine";
import { useWording } from "@/i18n/wording";

import type { ReportContent } from "../types";
import { FormatCards } from "./FormatCards";

type Props = { content: ReportContent; onChange(content: ReportContent): void };

export function ContentOptions({ content, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <>
      <GroupTitle text={t("reports.format")} className="pb-2 pt-2" />
      <FormatCards value={content.format} onChange={(format) => onChange({ ...content, format })} />
      {content.format === "pdf" ? (
        <View className="pt-2">
          <SwitchLine
            label={t("reports.withReadings")}
            hint={t("reports.withReadingsHint")}
            on={content.withReadings}
            onChange={(withReadings) => onChange({ ...content, withReadings })}
          />
        </View>
      ) : (
        <View className="px-4">
          <GroupTitle text={t("reports.rowPer")} className="px-0 pb-2 pt-4" />
          <OptionStrip
            kind="radio"
            label={t("reports.rowPer")}
            value={content.sheet}
            options={[
              { value: "readings", label: t("reports.perReading") },
              { value: "piles", label: t("reports.pile") },
              { value: "depthLog", label: t("reports.perDepth") },
            ]}
            onChange={(sheet) => onChange({ ...content, sheet })}
          />
        </View>
      )}
    </>
  );
}
