import { useDeferredValue, useMemo, type ReactElement } from "react";

import { Panel } from "@/components/common/Panel";
import { TableLine } from "@/components/common/TableLine";
import type { Criteria } from "@/features/jobs/types";
import { DepthChartPanel, TimeChartPanel } from "@/features/piles/components/PileCharts";
import { depthCells, depthColumns } from "@/features/piles/tables";
import type { DepthRow, PileRecord } from "@/features/piles/types";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

/** Redrawn on the recorder's beat, never for a single reading or press. */
export function LiveTimeChart({
  job,
  untitled,
}: {
  job: Criteria;
  untitled?: boolean;
}): ReactElement | null {
  const recorder = useRecorder();
  const beatT = useRecording((state) => state.beatT);
  const record = recorder.store.getState().drive?.record;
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

/** Deferred, so that a press is painted before the log is drawn again. Null while there is no log. */
function useDepthLog(): { record: PileRecord; rows: readonly DepthRow[] } | null {
  const record = useDeferredValue(useRecording(({ drive }) => drive?.record));
  const rows = useDeferredValue(useRecording(({ depthLog }) => depthLog.rows));
  return useMemo(() => (record && rows.length > 0 ? { record, rows } : null), [record, rows]);
}

export function LiveDepthChart({ job }: { job: Criteria }): ReactElement | null {
  const log = useDepthLog();
  return useMemo(
    () => log && <DepthChartPanel className="min-h-28 grow" job={job} {...log} />,
    [job, log],
  );
}

export function LatestDepthRows({ count }: { count: number }): ReactElement | null {
  const wording = useWording();
  const log = useDepthLog();
  return useMemo(() => {
    if (!log) return null;
    const columns = depthColumns(wording);
    const latest = log.rows.slice(-count).reverse();
    return (
      <Panel className="overflow-hidden p-0">
        <TableLine columns={columns} />
        {latest.map((row) => (
          <TableLine key={row.toM} columns={columns} cells={depthCells(wording, row)} />
        ))}
      </Panel>
    );
  }, [wording, log, count]);
}
