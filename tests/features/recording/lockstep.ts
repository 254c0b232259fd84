import { max } from "d3-array";

import type { Press } from "@/features/recording/drive/step";

import { settle } from "../../support/handset";
import type { Site } from "../../support/site";
import * as model from "./model";

const KILL_LOSES_MS = 250;
const RETRY_MS = 1000;

async function storedForm(site: Site) {
  const [record, rows] = await Promise.all([site.stored(), site.rows()]);
  if (!record) return null;
  const { pile, windows, events } = record;
  return {
    rows: rows.map(({ t, torqueNm, peakTorqueNm, rpm, rotationCount, windowIndex }) => {
      return [t, torqueNm, peakTorqueNm, rpm, rotationCount, windowIndex];
    }),
    windows: windows.map((window) => [window.startCount, window.stopCount, window.fallenTurns]),
    total: pile.totalRotations,
    events: events.map((event) => event.kind),
    serial: pile.deviceSerial,
    depthM: pile.depthM,
    drops: pile.droppedCount,
  };
}

/** Does each thing to the app and to the model, and compares them wherever a pile is stored. */
export function lockstep(site: Site, seen: Set<string>) {
  const { handset } = site;
  let pile = model.emptyPile();
  let memory: model.Memory = {};
  /** The states that a kill may leave on disk, oldest first. */
  let candidates: { at: number; state: string; done?: boolean }[] = [];
  let connection = { far: site.far(), dial: 0, from: 0 };
  let pileClockMs = 0;
  let healthySince = -Infinity;
  let ending: { how: string; done: Promise<boolean>; outcome: model.ModelPile | null } | null =
    null;
  /** What Discard goes back to. */
  let finishedAs = "null";

  const now = () => handset.now() + pileClockMs;
  const remember = () => candidates.push({ at: handset.now(), state: JSON.stringify(pile) });

  function opened(event?: string) {
    const openedAt = site.state().beatT;
    expect(openedAt).toBeGreaterThanOrEqual(Math.max(handset.wallMs(), pile.rows.at(-1)?.t ?? 0));
    pileClockMs = openedAt - handset.now();
    const open = model.openOf(pile);
    memory = {
      justResumed: true,
      last: open && { t: open.times.at(-1)!, count: open.counts.at(-1)! },
    };
    finishedAs = event === "continued" ? JSON.stringify(pile) : "null";
    if (event) pile.events.push(event);
    remember();
  }

  function begin() {
    pile = model.emptyPile();
    candidates = [{ at: -Infinity, state: "null" }];
    site.begin();
    opened();
  }

  async function expectCompleted() {
    const { summary } = await site.completed();
    const flags = summary.flags.map(({ code, amount }) =>
      code === "counterReset" ? `${code} ${amount}` : code,
    );
    expect(await storedForm(site)).toEqual(model.storedForm(pile));
    expect(flags.sort()).toEqual(model.expectedFlags(pile));
    expect(summary.maxTorqueNm).toBe(max(pile.rows, (row) => row.peak) ?? null);
    [...summary.flags.map(({ code }) => code), ...pile.events].forEach((name) => seen.add(name));
  }

  async function continueCompleted() {
    await expectCompleted();
    candidates = [{ at: -Infinity, state: JSON.stringify(pile), done: true }];
    await site.recorder.continuePile(site.pileId);
    pile.fresh.push(pile.rows.length);
    opened("continued");
  }

  async function setDisk(state: "working" | "full" | "slow") {
    if (state !== "working") healthySince = Infinity;
    else healthySince = Math.min(healthySince, handset.now());
    if (state === "slow") return handset.holdCommits();
    handset.disk.full = state === "full";
    await handset.releaseCommits();
    if (!ending) return;

    const { how, done, outcome } = ending;
    ending = null;
    expect(await done).toBe(state === "working");
    seen.add(`${how} on a ${state} disk`);
    if (state === "full") return;
    if (outcome) {
      pile = outcome;
      return continueCompleted();
    }
    expect([await site.stored(), await site.rows()]).toEqual([null, []]);
    begin();
  }

  begin();
  return {
    setDisk,
    /** A message measured `lateMs` ago. */
    deliver(message: model.Message, lateMs: number, tsLeadMs: number) {
      const far = site.far();
      if (!far.open) return;
      if (far !== connection.far || far.dials.length !== connection.dial) {
        connection = { far, dial: far.dials.length, from: now() };
      }
      const t = Math.max(now() - lateMs, connection.from);
      site.send({ ...message, ts: handset.now() - lateMs + tsLeadMs }, 0);
      model.receive(pile, memory, { ...message, t, connection: connection.dial }, now());
      remember();
    },
    garble() {
      if (site.far().open) pile.drops += 1;
      site.far().write('{"type":"reading","tor\n');
      remember();
    },
    press(kind: string) {
      const taken = site.recorder.press({ kind, stepM: 0.25, note: "refusal" } as Press);
      const due = model.press(pile, memory, kind, now());
      if (!ending) expect(taken).toBe(due);
      if (taken && healthySince < Infinity) candidates = [];
      remember();
    },
    /** Leaves its commit in flight, until the disk next works or fails. */
    async end(how: "finish" | "discard") {
      if (ending) return;
      await setDisk("slow");
      const outcome = JSON.parse(how === "finish" ? JSON.stringify(pile) : finishedAs);
      if (how === "finish") model.finish(outcome, { ...memory }, now());
      const done = site.recorder[how]()
        .then(() => true)
        .catch(() => false);
      ending = { how, done, outcome };
    },
    async settle() {
      await settle();
      const safeUpTo = handset.now() - KILL_LOSES_MS;
      if (healthySince > safeUpTo - RETRY_MS) return;
      while (candidates[1]?.at <= safeUpTo) candidates.shift();
    },
    async restart(downMs: number, choice: "resume" | "finish") {
      await site.kill();
      ending = null;
      await setDisk("working");
      handset.skip(downMs);
      await site.relaunch();

      const found = JSON.stringify(await storedForm(site));
      const states = candidates.map(({ state }) => JSON.parse(state));
      const forms = states.map((state) => JSON.stringify(state && model.storedForm(state)));
      expect(forms).toContain(found);
      pile = states[forms.indexOf(found)];
      if (!pile) return begin();
      if (candidates[forms.indexOf(found)].done) return continueCompleted();

      if (choice === "resume") {
        candidates = [{ at: -Infinity, state: JSON.stringify(pile) }];
        await site.recorder.resumeStranded();
        return opened("resumed");
      }
      pile.events.push("interrupted");
      model.closeWindow(pile, {}, null);
      await site.recorder.finishStranded();
      await continueCompleted();
    },
    async finish() {
      await setDisk("working");
      model.finish(pile, memory, now());
      await site.recorder.finish();
      await expectCompleted();
    },
  };
}
