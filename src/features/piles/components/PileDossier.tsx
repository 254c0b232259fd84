import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Awaiting } from "@/components/common/Awaiting";
import { OptionStrip } from "@/components/common/OptionStrip";
import { Placard } from "@/components/common/Placard";
import { TableLine } from "@/components/common/TableLine";
import { useWording } from "@/i18n/wording";

import type { PileTabs } from "../hooks/usePileTabs";
import { depthCells, depthColumns, readingCells, readingColumns } from "../tables";
import type { DepthRow, Reading } from "../types";
import { DepthChartPanel, TimeChartPanel } from "./PileCharts";
import { PileChecks } from "./PileChecks";
import { PileDoubts } from "./PileDoubts";
import { PileFacts } from "./PileFacts";
import { PileHeadline } from "./PileHeadline";
import { PileHistory } from "./PileHistory";
import type { PileView } from "./pileView";

type Props = PileTabs & { view: PileView; actions: ReactNode };

/** One list for every tab, so that switching tabs keeps the headline where it is. */
export function PileDossier({ view, actions, tabs, tab, setTab, readings }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { job, record } = view;
  const columns = tab === "byDepth" ? depthColumns(wording) : readingColumns(wording);
  const rows = { summary: [], byDepth: record.summary.depthRows, readings: readings.data ?? [] }[
    tab
  ];

  // What lies below the chart waits for the first paint.
  const hasOpened = useDeferredValue(true, false);

  const header = (
    <>
      <View className="gap-3 px-4">
        <PileHeadline {...view} />
        <PileDoubts {...view} />
        <OptionStrip
          kind="tab"
          label={record.pile.pileCode}
          value={tab}
          options={tabs.map((value) => ({ value, label: t(`piles.${value}`) }))}
          onChange={setTab}
        />
        {tab === "summary" && (
          <TimeChartPanel className="h-[260px]" job={job} record={record} columns={record.trace} />
        )}
        {tab === "byDepth" && (
          <DepthChartPanel
            className="h-[300px]"
            job={job}
            record={record}
            rows={record.summary.depthRows}
          />
        )}
      </View>
      {tab === "summary" && hasOpened && (
        <>
          <PileChecks {...view} />
          <PileFacts {...view} />
          <PileHistory {...view} />
          <View className="gap-3 px-4 py-6">{actions}</View>
        </>
      )}
      {tab === "readings" && !readings.data && <Awaiting queries={[readings]} />}
      {tab === "readings" && readings.data?.length === 0 && (
        <Placard
          picture="wifi-off"
          title={t("piles.noReadings")}
          hint={t("piles.noReadingsHint")}
        />
      )}
      {rows.length > 0 && (
        <View className="pt-2">
          <TableLine columns={columns} />
        </View>
      )}
    </>
  );

  return (
    <FlashList<DepthRow | Reading>
      data={rows}
      getItemType={() => tab}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        "seq" in item ? (
          <TableLine
            columns={columns}
            cells={readingCells(wording, record.pile, item)}
            shaded={item.windowIndex !== null}
          />
        ) : (
          <TableLine columns={columns} cells={depthCells(wording, item)} />
        )
      }
    />
  );
}
