import { useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

import { useReportRun } from "../hooks/useReportRun";
import { fitsOneFile, MAX_PDF_PAGES } from "../pdf/pageLimit";
import type { AssessedPile, ReportOrder } from "../types";
import { LargeMailPrompt } from "./LargeMailPrompt";
import { ReadyFile } from "./ReadyFile";
import { ReportProgress } from "./ReportProgress";

const BANNERS = {
  failed: { tone: "fault", title: "reports.failed", hint: "reports.failedHint" },
  pilesChanged: { tone: "caution", title: "reports.failed", hint: "reports.pilesChangedHint" },
  noMailApp: { tone: "caution", title: "reports.noMailApp", hint: "reports.noMailAppHint" },
  notShared: { tone: "fault", title: "reports.notShared", hint: "reports.notSharedHint" },
  largeForMail: undefined,
} as const;

function Hint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View role="status" className="flex-row items-center gap-2">
      <Icon name={icon} size={20} ink="inkSoft" />
      <Text variant="aside" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

type Props = { order: ReportOrder; chosen: readonly AssessedPile[] };

/** The footer: what stands in a report's way, how far it is, and what became of it. */
export function ReportActions({ order, chosen }: Props): ReactElement {
  const { t, formats } = useWording();
  const { network } = useServices();
  const online = useSyncExternalStore(network.onChange, network.isOnline);
  const { working, report, hitch, ...run } = useReportRun(order);
  if (working) return <ReportProgress {...working} onCancel={run.cancel} />;

  const { format, sheet } = order.content;
  const tooLong = !fitsOneFile(order.content, chosen);
  const isEmpty = chosen.every(
    ({ summary }) => format === "csv" && sheet === "depthLog" && summary.depthRows.length === 0,
  );
  const banner = hitch && BANNERS[hitch];
  return (
    <>
      {tooLong && (
        <Banner
          tone="caution"
          title={t("reports.tooLong")}
          hint={t("reports.tooLongHint", { pages: formats.number(MAX_PDF_PAGES) })}
        />
      )}
      {banner && <Banner tone={banner.tone} title={t(banner.title)} hint={t(banner.hint)} />}
      {report && (
        <View>
          <ReadyFile report={report} onShare={() => void run.handOver("share", report)} />
          {hitch === "largeForMail" && (
            <LargeMailPrompt
              sizeBytes={report.file.sizeBytes}
              onChoose={(route) => void run.handOver(route, report)}
              onDismiss={run.dismissHitch}
            />
          )}
        </View>
      )}
      {isEmpty && (
        <Hint
          icon="info"
          text={t(chosen.length === 0 ? "reports.chooseOne" : "reports.noDepthLog")}
        />
      )}
      {!online && <Hint icon="cloud-off" text={t("reports.offline")} />}
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          icon="mail"
          label={t("reports.email")}
          disabled={isEmpty || tooLong || !online}
          onPress={() => void run.start("mail")}
        />
        <Button
          className="flex-1"
          look="next"
          label={t("reports.generate")}
          disabled={isEmpty || tooLong}
          onPress={() => void run.start("share")}
        />
      </View>
    </>
  );
}
