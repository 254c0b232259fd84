import { extent, range } from "d3-array";

import { drawDepthChart, type DepthChart } from "@/features/charts/depthChart";
import { torqueAxis, type Drawing } from "@/features/charts/drawing";
import { drawTimeChart } from "@/features/charts/timeChart";
import { emptyTrace, extendTrace, type TraceColumn } from "@/features/charts/trace";
import { createFormats } from "@/lib/formats";

import { startedPile } from "../../support/site";

const formats = createFormats("en-US", { torqueUnit: "Nm", depthUnit: "m" });
const CANVAS = { width: 360, height: 200, fontSize: 11 };

function traceOf(times: number[], torqueAt: (index: number) => number) {
  const trace = emptyTrace();
  times.forEach((t, index) => extendTrace(trace, t, torqueAt(index), torqueAt(index)));
  return trace.columns;
}

function timeChart(columns: readonly TraceColumn[], canvas = CANVAS, extras = {}) {
  const span = { startT: columns[0]?.[0] ?? 0, endT: columns.at(-1)?.[1] ?? 0 };
  const chart = { columns, ...span, windows: [], pins: [], target: null, ...extras };
  return drawTimeChart(chart, canvas, formats);
}

function depthChart(averages: (number | null)[], canvas = CANVAS, extras = {}) {
  const rows = averages.map((averageNm, fromM) => ({ fromM, toM: fromM + 1, averageNm }));
  const chart: DepthChart = { rows, plannedDepthM: null, finalLengthM: 1, pins: [], target: null };
  return drawDepthChart({ ...chart, ...extras }, canvas, formats);
}

/** The separate lines drawn in one ink, each as its [x, y] points. */
function linesOf({ shapes }: Drawing, ink = "trace") {
  return shapes
    .flatMap((shape) => (shape.kind === "path" && shape.stroke === ink ? shape.d.split("M") : []))
    .filter(Boolean)
    .map((line) => line.split("L").map((point) => point.split(" ").map(parseFloat)));
}

test.each([
  ["no readings", []],
  ["one reading", [5200]],
  ["all zeros", [0, 0, 0]],
])("%s draw no NaN or Infinity, on a canvas of any size", (_, torques: number[]) => {
  const columns = traceOf(range(0, torques.length * 100, 100), (index) => torques[index]);
  const dressed = {
    windows: [{ startedAt: 0, stoppedAt: null }],
    pins: [{ t: 0, depthM: 0, text: "1" }],
    target: { torqueNm: 5000, label: "Target" },
  };
  for (const size of [{}, { width: 0 }, { height: 0 }, { width: 40, height: 30 }]) {
    for (const extras of [{}, dressed]) {
      const canvas = { ...CANVAS, ...size };
      const drawings = [timeChart(columns, canvas, extras), depthChart(torques, canvas, extras)];
      const values = drawings.flatMap(({ shapes }) => shapes.flatMap(Object.values));
      expect(values.join(" ")).not.toMatch(/NaN|Infinity/);
    }
  }
});

test("readings at 0 to 2 s and 62 to 64 s are two lines, live and stored, with no rows between", async () => {
  const site = await startedPile();
  site.turn(0.4, 3000);
  site.handset.wait(60_000);
  site.turn(0.4, 3000);
  const live = timeChart(site.recorder.traceColumns());
  const { trace } = await site.finish();

  expect(linesOf(live)).toHaveLength(2);
  expect(linesOf(live, "fault")).toHaveLength(1);
  expect(timeChart(trace)).toEqual(live);
  expect(await site.rows()).toHaveLength(41);
});

test.each([
  [2999, 1],
  [3000, 2],
])("%i ms of silence in an hour's pile leaves %i line(s)", (silentMs, lines) => {
  const half = range(0, 1_800_001, 500);
  const times = [...half, ...half.map((t) => t + 1_800_000 + silentMs)];
  expect(linesOf(timeChart(traceOf(times, () => 4000)))).toHaveLength(lines);
});

test("ten hours draw about 600 points from zero up, with their one spike and one dip", () => {
  const torques: Record<number, number> = { 12_345: 8000, 54_321: 0 };
  const columns = traceOf(range(0, 36_000_000, 500), (index) => torques[index] ?? 4000);
  const target = { torqueNm: 8000, label: "Target" };
  const drawing = timeChart(columns, { ...CANVAS, width: 1200 }, { target });
  const points = linesOf(drawing).flat();
  const levelOf = (ink: string) => linesOf(drawing, ink)[0][0][1];

  expect(columns.length).toBeLessThanOrEqual(600);
  expect(points.length).toBeLessThanOrEqual(604);
  expect(extent(points, ([, y]) => y)).toEqual([levelOf("good"), levelOf("rule")]);
  expect(drawing.shapes.find((shape) => shape.kind === "text")).toMatchObject({ text: "0" });
});

test("a pile that is continued the next morning keeps its detail, and most of the width", () => {
  const day = range(0, 600_000, 100);
  const drawing = timeChart(traceOf([...day, ...day.map((t) => t + 18 * 3_600_000)], () => 4000));
  const lines = linesOf(drawing);
  expect(lines).toHaveLength(2);
  for (const line of lines) {
    expect(line.length).toBeGreaterThan(200);
    expect(line.at(-1)![0] - line[0][0]).toBeGreaterThan(CANVAS.width * 0.4);
  }
  expect(drawing.shapes.map((shape) => shape.text).join(" ")).toMatch(/ 0:00 .*18:00:00/);
});

test("a link that drops after every reading still leaves a trace of bounded size", () => {
  expect(traceOf(range(0, 36_000_000, 4000), () => 4000).length).toBeLessThanOrEqual(1200);
});

test("each torque label states its tick exactly, however tall the chart", () => {
  for (const tickCount of [2, 5, 20]) {
    for (const { torqueNm, text } of torqueAxis(1000, tickCount, formats).ticks) {
      expect(parseFloat(text) * (text.endsWith("k") ? 1000 : 1)).toBeCloseTo(torqueNm);
    }
  }
});

test("the depth chart runs downward, and breaks at a row without readings", () => {
  const [upper, lower, ...others] = linesOf(depthChart([1000, 2000, null, 4000]));
  expect([upper.length, lower.length, others]).toEqual([4, 2, []]);
  expect(lower[0][0]).toBeGreaterThan(upper[3][0]);
  expect(lower[0][1]).toBeGreaterThan(upper[3][1]);
});
