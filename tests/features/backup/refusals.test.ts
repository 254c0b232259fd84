import * as fc from "fast-check";

import { faultInHeader } from "@/features/backup/fileHeader";
import { MIGRATIONS } from "@/db/migrations";

import { openSqlite } from "../../support/sqlite";
import { dump, newPhone, phoneWith } from "./phone";

let crew;
let whole;
beforeAll(async () => {
  crew = await phoneWith("P-1", "P-2");
  whole = await crew.backUp();
});

async function altered(bytes, script) {
  const { file } = await openSqlite(bytes?.slice());
  file.exec(script);
  return file.export();
}

test.each([
  ["an empty file", "empty", () => new Uint8Array()],
  ["a PDF", "foreign", () => new TextEncoder().encode("%PDF-1.7\n".repeat(50))],
  ["a two-letter text", "foreign", () => new TextEncoder().encode("hi")],
  ["another app's database", "foreign", () => altered(undefined, "CREATE TABLE jobs (id)")],
  ["half a backup", "cutOff", () => whole.slice(0, whole.length / 2)],
  [
    "a later version's",
    "newer",
    () => altered(whole, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  ],
  ["a download that ends in zeros", "damaged", () => whole.slice().fill(0, whole.length / 2)],
  [
    "one changed torque",
    "damaged",
    () => altered(whole, "UPDATE readings SET torque_nm = 3000.1 WHERE seq = 9"),
  ],
  ["a missing reading", "damaged", () => altered(whole, "DELETE FROM readings WHERE seq = 0")],
  ["a changed depth", "damaged", () => altered(whole, "UPDATE depth_marks SET depth_m = 2")],
  ["a changed target", "damaged", () => altered(whole, "UPDATE jobs SET target_torque_nm = 25")],
  ["a missing table", "damaged", () => altered(whole, "DROP TABLE pile_events")],
  [
    "a pile whose row no longer matches its index",
    "damaged",
    async () => {
      const { id, jobId } = (await crew.pile("P-1")).pile;
      const at = Buffer.from(whole).lastIndexOf(id + jobId);
      return whole.slice().fill("x".charCodeAt(0), at, at + 1);
    },
  ],
  ["a missing seal", "damaged", () => altered(whole, "DELETE FROM backup_seal")],
])("%s is refused as %s, and changes nothing", async (_, reason, make) => {
  const phone = await phoneWith("A-1");
  const before = await dump(phone.db);
  await expect(phone.restore(await make())).rejects.toMatchObject({ reason });
  expect(await dump(phone.db)).toEqual(before);
  expect(phone.storage.temporary.size).toBe(0);
});

test("a file cut off at any byte is known as cut off", () => {
  const faults = new Set();
  for (let size = 1; size < whole.length; size += 1) {
    faults.add(faultInHeader(whole.subarray(0, Math.min(size, 100)), size));
  }
  expect([...faults]).toEqual(["cutOff"]);
});

test("a flipped bit is refused, or lies where it changes no figure", async () => {
  const rounded = (tables) =>
    JSON.stringify(tables, (_, value) => (typeof value === "number" ? value.toFixed(5) : value));
  const expected = rounded(await dump(crew.db));
  const inUse = [...whole.keys()].filter((offset) => whole[offset] !== 0);
  const flips = fc.sample(fc.tuple(fc.nat(inUse.length - 1), fc.nat(7)), {
    seed: 7,
    numRuns: 200,
    unbiased: true,
  });

  let phone = await newPhone();
  let refused = 0;
  for (const [index, bit] of flips) {
    const bytes = whole.slice();
    bytes[inUse[index]] ^= 1 << bit;
    const { reason } = await phone.restore(bytes).catch((error) => error);
    if (reason) {
      refused += 1;
    } else {
      expect(rounded(await dump(phone.db))).toBe(expected);
      phone = await newPhone();
    }
  }
  expect(refused).toBeGreaterThan(100);
});

test("a file that cannot be copied, or for which there is no room, is refused with that cause", async () => {
  const phone = await newPhone();
  const copy = () => Promise.reject(new Error("The drive is offline"));
  await expect(phone.open(whole, { copy })).rejects.toMatchObject({ reason: "unreadable" });
  phone.storage.freeBytes = 50_000_000 + whole.length;
  await expect(phone.open(whole)).rejects.toMatchObject({ reason: "noRoom", bytes: whole.length });
});
