import { pairs, sum } from "d3-array";

// The recording rules once more, as plainly as they can be put, and with no code from the app.

export type Message = { serial: string; torque: number; rpm: number; rotations: number };
type Row = Message & { t: number; peak: number; window: number | null };
type Window = { counts: number[]; times: number[]; open: boolean };

export type ModelPile = {
  serial: string | null;
  rows: Row[];
  windows: Window[];
  /** Rows whose count does not carry on from the row before. */
  fresh: number[];
  events: string[];
  steps: number;
  drops: number;
};

/** What a kill forgets. */
export type Memory = {
  last?: { t: number; count: number };
  arrivedAt?: number;
  slots?: { connection: number; centre: number };
  press?: { at: number; count: number };
  stranger?: string;
  justResumed?: boolean;
  /** Where in the open window, and at which row, a long break ended. */
  question?: { at: number; row: number };
};

export function emptyPile(): ModelPile {
  return { serial: null, rows: [], windows: [], fresh: [], events: [], steps: 0, drops: 0 };
}

export const openOf = (pile: ModelPile) => pile.windows.find((window) => window.open);
const isLive = (memory: Memory, now: number) =>
  !memory.stranger && now - (memory.arrivedAt ?? -Infinity) < 3000;

export function receive(
  pile: ModelPile,
  memory: Memory,
  message: Message & { t: number; connection: number },
  now: number,
) {
  const { t, connection, rotations: count } = message;
  pile.serial ??= message.serial;
  memory.stranger = message.serial === pile.serial ? undefined : message.serial;
  if (memory.stranger) return;

  const open = openOf(pile);
  if (
    open &&
    memory.justResumed &&
    t - open.times.at(-1)! > 300_000 &&
    count > open.counts.at(-1)!
  ) {
    memory.question = { at: open.counts.length, row: pile.rows.length };
  }
  open?.counts.push(count);
  open?.times.push(t);
  const isFirst = memory.slots?.connection !== connection;
  if (isFirst) memory.slots = { connection, centre: t };
  const slotOf = (time: number) => Math.floor((time - memory.slots!.centre + 50) / 100);
  const outdone = !isFirst && slotOf(memory.last!.t) === slotOf(t) ? pile.rows.pop() : undefined;
  const peak = Math.max(message.torque, outdone?.peak ?? 0);
  pile.rows.push({ ...message, peak, window: open ? pile.windows.length - 1 : null });
  Object.assign(memory, { last: { t, count }, arrivedAt: now, justResumed: false });
}

export function closeWindow(pile: ModelPile, memory: Memory, now: number | null) {
  const open = openOf(pile);
  if (!open) return;
  open.open = false;
  memory.question = undefined;
  if (now !== null && !isLive(memory, now)) pile.events.push("stoppedWithoutSignal");
}

export function finish(pile: ModelPile, memory: Memory, now: number) {
  if (memory.stranger && !openOf(pile)) pile.events.push("stoppedWithoutSignal");
  closeWindow(pile, memory, now);
}

/** Gives whether the press takes effect. */
export function press(pile: ModelPile, memory: Memory, button: string, now: number): boolean {
  const { last, press: before, stranger, question } = memory;
  const open = openOf(pile);
  if (button === "start" || button === "stop") {
    const slip = before && now - before.at < 400 && Math.abs(last!.count - before.count) <= 1;
    if (slip || (button === "start" ? open || !isLive(memory, now) : !open)) return false;
    if (open) closeWindow(pile, memory, now);
    else pile.windows.push({ counts: [last!.count], times: [last!.t], open: true });
    memory.press = { at: now, count: last!.count };
  } else if (button === "adoptStranger" && stranger) {
    closeWindow(pile, memory, null);
    pile.serial = stranger;
    pile.events.push("sensorChanged");
    pile.fresh.push(pile.rows.length);
    memory.stranger = memory.arrivedAt = memory.press = memory.slots = undefined;
  } else if (button === "leaveOutBreak" && question && open) {
    closeWindow(pile, memory, null);
    const [counts, times] = [open.counts.splice(question.at), open.times.splice(question.at)];
    pile.windows.push({ counts, times, open: true });
    pile.rows.slice(question.row).forEach((row) => (row.window = pile.windows.length - 1));
    pile.events.push("turnsLeftOut");
    pile.fresh.push(question.row);
  } else if (button === "stepDepth") pile.steps += 1;
  else if (button === "undoMark" && pile.steps > 0) pile.steps -= 1;
  else if (button === "note") pile.events.push("refusal");
  else if (button === "undoNote" && pile.events.at(-1) === "refusal") pile.events.pop();
  else return false;
  return true;
}

/** What the database should hold of a pile, recording or not. */
export function storedForm({ rows, windows, events, serial, steps, drops }: ModelPile) {
  const closed = windows.filter((window) => !window.open);
  return {
    rows: rows.map((row) => [row.t, row.torque, row.peak, row.rpm, row.rotations, row.window]),
    windows: windows.map(({ counts, open }) => [
      counts[0],
      open ? null : counts.at(-1),
      sum(pairs(counts), ([from, to]) => Math.max(0, from - to)),
    ]),
    total: sum(closed, ({ counts }) => Math.max(0, counts.at(-1)! - counts[0])),
    events,
    serial,
    depthM: steps / 4 || null,
    drops,
  };
}

/** Every torque that the test sends is 0 or well over 5% of the highest. */
const isLoaded = (row: Row) => row.rpm > 0 && row.torque > 0;

export function expectedFlags({ rows, windows, events, fresh }: ModelPile) {
  const lastLoaded = rows.findLastIndex(isLoaded);
  let [outside, unseen, free] = [0, 0, 0];
  rows.forEach((row, index) => {
    const before = fresh.includes(index) ? undefined : rows[index - 1];
    const from = before?.rotations ?? windows[row.window ?? -1]?.counts[0] ?? row.rotations;
    const turns = Math.max(0, row.rotations - from);
    const loaded = isLoaded(row) || (before && isLoaded(before) && row.t - before.t >= 3000);
    if (loaded && row.window === null) outside += turns;
    if (!loaded && row.window === null && before && row.t - before.t >= 3000) unseen += turns;
    if (!loaded && row.window !== null && lastLoaded >= 0 && index > lastLoaded) free += turns;
  });
  const hasGap = ({ times }: Window) => {
    const [from, to] = [times[0], times.at(-1)!];
    const inside = rows.map((row) => row.t).filter((t) => t > from && t < to);
    return pairs([from, ...inside, to]).some(([before, after]) => after - before >= 3000);
  };
  const hasOnlyUncountedLoad = (from: number) =>
    from <= lastLoaded && rows.slice(from).every((row) => !isLoaded(row) || row.window === null);
  const steps = windows.flatMap(({ counts }) => pairs(counts, (from, to) => to - from));
  const flags = [
    steps.some((step) => step < 0) && `counterReset ${sum(steps, (step) => Math.max(0, step))}`,
    windows.some(hasGap) && "signalGap",
    windows.length === 0 && "noStart",
    (outside >= 2 || fresh.some(hasOnlyUncountedLoad)) && "loadOutsideWindow",
    unseen >= 2 && "unseenTurns",
    free > 1 && "unloadedTurns",
    ...new Set(events.filter((event) => event !== "turnsLeftOut")),
  ];
  return flags.filter(Boolean).sort();
}
