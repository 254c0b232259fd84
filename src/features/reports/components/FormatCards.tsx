import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { ReportFormat } from "../types";

const FORMATS = [
  { format: "pdf", icon: "file-text", name: "reports.pdf", hint: "reports.pdfHint" },
  { format: "csv", icon: "grid", name: "reports.csv", hint: "reports.csvHint" },
] as const;

type Props = { value: ReportFormat; onChange(format: ReportFormat): void };

export function FormatCards({ value, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t("reports.format")} className="flex-row gap-3 px-4">
      {FORMATS.map(({ format, icon, name, hint }) => (
        <Pressable
          key={format}
          testID={`format-${format}`}
          role="radio"
          aria-checked={format === value}
          className={`flex-1 rounded-lg bg-panel active:opacity-60 ${format === value ? "border-2 border-trace p-3" : "border border-edge p-[13px]"}`}
          onPress={() => onChange(format)}
        >
          <View className="flex-row justify-between pb-1.5">
            <Icon name={icon} size={24} />
            {format === value && <Icon name="check-circle" />}
          </View>
          <Text variant="strong">{t(name)}</Text>
          <Text variant="aside">{t(hint)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
