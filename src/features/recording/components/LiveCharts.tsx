import type { ReactElement } from "react";

import { Panel } from "@/components/common/Panel";
import { TableLine } from "@/components/common/TableLine";
import type { Criteria } from "@/features/jobs/types";
import { DepthChartPanel, TimeChartPanel } from "@/features/piles/components/PileCharts";
import { depthCells, depthColumns } from "@/features/piles/tables";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

/** Redrawn on the recorder's beat, never for a single reading. */
export function LiveTimeChart({
  job,
  untitled,
}: {
  job: Criteria;
  untitled?: boolean;
}): ReactElement | null {
  const recorder = useRecorder();
  const beatT = useRecording((state) => state.beatT);
  const record = useRecording(({ drive }) => drive?.record);
  if (!record) return null;
  return (
    <TimeChartPanel
      className="min-h-28 grow"
      job={job}
      record={record}
      columns={recorder.traceColumns()}
      liveT={beatT}
      untitled={untitled}
    />
  );
}

export function LiveDepthChart({ job }: { job: Criteria }): ReactElement | null {
  const recorder = useRecorder();
  const record = useRecording(({ drive }) => drive?.record);
  const rows = recorder.depthRows();
  if (!record || rows.length === 0) return null;
  return <DepthChartPanel className="min-h-28 grow" job={job} record={record} rows={rows} />;
}

export function LatestDepthRows({ count }: { count: number }): ReactElement | null {
  const wording = useWording();
  const recorder = useRecorder();
  const record = useRecording(({ drive }) => drive?.record);
  const rows = recorder.depthRows().slice(-count).reverse();
  const columns = depthColumns(wording);
  if (!record || rows.length === 0) return null;
  return (
    <Panel className="overflow-hidden p-0">
      <TableLine columns={columns} />
      {rows.map((row) => (
        <TableLine key={row.toM} columns={columns} cells={depthCells(wording, row)} />
      ))}
    </Panel>
  );
}
