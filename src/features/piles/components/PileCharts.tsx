import { max } from "d3-array";
import type { ReactElement } from "react";

import { Panel } from "@/components/common/Panel";
import { Text } from "@/components/ui/text";
import { Chart } from "@/features/charts/components/Chart";
import type { TraceColumn } from "@/features/charts/trace";
import type { Criteria } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";
import { stopwatch } from "@/lib/formats";

import { pileDepthChart, pileTimeChart } from "../pileCharts";
import type { DepthRow, PileRecord } from "../types";

type Props = { job: Criteria; record: PileRecord; className: string };

type TimeProps = Props & { columns: readonly TraceColumn[]; liveT?: number; untitled?: boolean };

export function TimeChartPanel({
  job,
  record,
  className,
  columns,
  liveT,
  untitled,
}: TimeProps): ReactElement {
  const wording = useWording();
  const { t, formats } = wording;
  const { startedAt, endedAt } = record.pile;
  const summary = t("piles.timeChartSummary", {
    duration: stopwatch((endedAt ?? liveT ?? startedAt) - startedAt),
    max: formats.withUnit("torque", max(columns, (column) => column[3]) ?? null),
  });
  return (
    <Panel className={`gap-2 p-2.5 ${className}`}>
      {!untitled && (
        <Text variant="readout">{t("piles.overTime", { unit: formats.units.torque.symbol })}</Text>
      )}
      <Chart
        className="flex-1"
        summary={summary}
        draw={(canvas) => pileTimeChart({ wording, job, record }, columns, canvas, liveT)}
      />
    </Panel>
  );
}

export function DepthChartPanel({
  job,
  record,
  className,
  rows,
}: Props & { rows: readonly DepthRow[] }): ReactElement {
  const wording = useWording();
  const { t, formats } = wording;
  const summary = t("piles.depthChartSummary", {
    torque: formats.withUnit("torque", rows.at(-1)?.averageNm ?? null),
    depth: formats.withUnit("depth", rows.at(-1)?.toM ?? null),
  });
  return (
    <Panel className={`gap-2 p-2.5 ${className}`}>
      <Text variant="readout">
        {t("piles.overDepth", {
          unit: formats.units.torque.symbol,
          depthUnit: formats.units.depth.symbol,
        })}
      </Text>
      <Chart
        className="flex-1"
        summary={summary}
        draw={(canvas) => pileDepthChart({ wording, job, record }, rows, canvas)}
      />
    </Panel>
  );
}
