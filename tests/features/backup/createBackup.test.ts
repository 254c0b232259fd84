import { BACKUP_MAX_BYTES } from "@/features/backup/room";

import { openSqlite } from "../../support/sqlite";
import { dump, newPhone, phoneWith } from "./phone";

const attached = async ({ db }) =>
  (await db.query("PRAGMA database_list", [])).map((row) => row[1]);

test("a backup holds every row, and is named for the local time", async () => {
  const phone = await phoneWith("P-1", "P-2");
  const { connection } = await openSqlite(await phone.backUp());
  const { backup_seal, ...tables } = await dump(connection);
  expect(tables).toEqual(await dump(phone.db));
  expect(tables.readings).toHaveLength(64);
  expect(backup_seal).toMatchObject([{ made_at: phone.clock.wallMs() }]);
  expect([...phone.storage.kept.keys()]).toEqual(["Pilewright_20270107_0902.pilewright"]);
});

test("nothing of a deleted job is left in the file's bytes", async () => {
  const phone = await phoneWith("P-1");
  const jobId = await phone.saveJob({ name: "Confidential client" });
  await phone.db.query("DELETE FROM jobs WHERE id = ?", [jobId]);
  expect(Buffer.from(await phone.backUp()).includes("Confidential")).toBe(false);
});

test("a recording commits between the steps of a backup, which catches it consistent", async () => {
  const phone = await phoneWith("P-1", "P-2", "P-3", "P-4");
  await phone.begin(phone.jobId, "P-5");
  const committedAt = [];
  let progress = 0;
  let steps = 0;
  const bytes = await phone.backUp((fraction) => {
    expect(fraction).toBeGreaterThanOrEqual(progress);
    progress = fraction;
    steps += 1;
    void phone.turn(1).then(() => committedAt.push(progress));
    void phone.press({ kind: "stepDepth", stepM: 1 });
  });
  await phone.recorder.finish();
  expect(committedAt[0]).toBeLessThan(0.5);
  expect((await phone.pile("P-5")).summary.readingCount).toBe(8 + 8 * steps);

  const tablet = await newPhone();
  await tablet.restore(bytes);
  const { summary, marks } = await tablet.pile("P-5");
  expect(summary).toMatchObject({
    readingCount: 8 + 8 * marks.length,
    totalRotations: marks.length,
  });
});

function stop() {
  throw new Error("Cancelled");
}

test.each([
  ["is stopped", stop],
  ["meets a full disk", (phone) => (phone.disk.full = true)],
])("a backup that %s leaves no file, and the next one works", async (_, mishap) => {
  const phone = await phoneWith("P-1", "P-2", "P-3");
  await expect(phone.backUp((fraction) => fraction > 0 && mishap(phone))).rejects.toThrow(
    /Cancelled|full/,
  );
  expect(phone.storage.kept.size + phone.storage.temporary.size).toBe(0);
  expect(await attached(phone)).not.toContain("backup");

  phone.disk.full = false;
  expect((await (await newPhone()).restore(await phone.backUp())).pileCount).toBe(3);
});

test("a backup that would leave a recording no room is refused, with the room that is missing", async () => {
  const phone = await phoneWith("P-1");
  phone.storage.freeBytes = 10_000_000;
  const { reason, bytes } = await phone.backUp().catch((error) => error);
  expect([reason, Math.round(bytes / 1e6)]).toEqual(["noRoom", 40]);
});

test("a file over the limit is refused before it is copied", async () => {
  const copy = jest.fn();
  const opening = (await newPhone()).open([], { sizeBytes: BACKUP_MAX_BYTES + 1, copy });
  await expect(opening).rejects.toMatchObject({ reason: "tooLarge", bytes: BACKUP_MAX_BYTES });
  expect(copy).not.toHaveBeenCalled();
});
