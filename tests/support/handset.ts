import { setImmediate } from "node:timers/promises";

import type { SqlConnection } from "@/db/connection";
import { createListeners } from "@/lib/listeners";
import type { Clock, LocationFix } from "@/services/types";

import { createVirtualClock } from "../../dev/crew/virtualClock";
import { freshDatabase, openSqlite } from "./sqlite";

export const MORNING = Date.UTC(2026, 5, 10, 15);
const TICK_MS = 50;
// Copying a migrated file is much quicker than migrating each of thousands.
const migratedFile = freshDatabase().then(({ file }) => file.export());

/** SQLite runs in memory, so every write that can finish has done so after one turn of the loop. */
export const settle = () => setImmediate();

/** What outlives the app on a phone: its clocks and its disk. */
export async function openHandset() {
  const { connection, disk, file } = await openSqlite((await migratedFile).slice());
  const time = createVirtualClock(MORNING, "America/Vancouver");
  let commitGate: Promise<void> | undefined;
  let openGate: (() => void) | undefined;
  let ids = 0;

  const handset = {
    disk,
    file,
    wallLeadMs: 0,
    timersFrozen: false,
    commits: 0,
    now: time.monotonicMs,
    wallMs: () => time.wallMs() + handset.wallLeadMs,
    /** Lets time pass in one step, as it does for an app that is not running. */
    skip: time.advance,
    wait(ms: number) {
      for (let left = ms; left > 0; left -= TICK_MS) time.advance(Math.min(left, TICK_MS));
    },
    /** Leaves the next COMMIT in flight. */
    holdCommits() {
      commitGate ??= new Promise((resolve) => (openGate = resolve));
    },
    async releaseCommits() {
      openGate?.();
      commitGate = undefined;
      await settle();
    },
    count: (table: string) => file.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0] as number,
    startProcess,
  };

  /** The services of one run of the app. Once killed it never runs another timer or statement. */
  function startProcess() {
    let alive = true;
    const never = new Promise<never>(() => undefined);
    const timers: (() => void)[] = [];
    const activity = createListeners<boolean>();
    const fixes = createListeners<LocationFix | null>();
    const seen = { awake: false, locating: false, vibrations: [] as string[] };

    const clock: Clock = {
      ...time,
      wallMs: handset.wallMs,
      every(intervalMs, task) {
        timers.push(time.every(intervalMs, () => handset.timersFrozen || task()));
        return timers.at(-1)!;
      },
    };
    const mortal: SqlConnection = {
      ...connection,
      query: (sql, params) => (alive ? connection.query(sql, params) : never),
      async exec(script) {
        if (script === "COMMIT") await commitGate;
        await (alive ? connection.exec(script) : never);
        if (script === "COMMIT") handset.commits += 1;
      },
    };
    const services = {
      clock,
      newId: () => `${String((ids += 1)).padStart(8, "0")}-0000-4000-8000-000000000000`,
      cues: { sound() {}, vibrate: (cue: string) => void seen.vibrations.push(cue) },
      phone: { onActiveChange: activity.add, keepAwake: (on: boolean) => void (seen.awake = on) },
      locator: {
        watch(onFix: (fix: LocationFix) => void, onUnavailable: () => void) {
          seen.locating = true;
          const stop = fixes.add((fix) => (fix ? onFix(fix) : onUnavailable()));
          return () => {
            seen.locating = false;
            stop();
          };
        },
      },
    };
    async function kill() {
      alive = false;
      timers.forEach((stop) => stop());
      await connection.exec("ROLLBACK").catch(() => undefined);
    }
    /** `locate(null)` is a denied permission. */
    return {
      services,
      connection: mortal,
      seen,
      setActive: activity.emit,
      locate: fixes.emit,
      kill,
    };
  }

  return handset;
}

export type Handset = Awaited<ReturnType<typeof openHandset>>;
