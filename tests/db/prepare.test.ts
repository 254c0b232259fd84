import { MIGRATIONS } from "@/db/migrations";
import { NewerDatabaseError, prepareDatabase } from "@/db/prepare";

import { dump, phoneWith } from "../features/backup/phone";
import { openSqlite } from "../support/sqlite";

async function storedFile() {
  const sqlite = await openSqlite((await phoneWith("P-1", "P-2")).file.export());
  return { ...sqlite, before: await dump(sqlite.connection) };
}

const versionOf = async ({ query }) => (await query("PRAGMA user_version", []))[0][0];

test("a migration that rebuilds the jobs table loses no row, and deleting the job then leaves none", async () => {
  const { connection, before } = await storedFile();
  await connection.exec("PRAGMA foreign_keys = ON");
  const [[create]] = await connection.query(
    "SELECT sql FROM sqlite_schema WHERE name = 'jobs'",
    [],
  );
  // drizzle-kit turns the keys back on after a script's first rebuild, so its second runs like this.
  const rebuild = `
    PRAGMA foreign_keys = ON;
    ${create.replaceAll("jobs", "__new_jobs")};
    INSERT INTO __new_jobs SELECT * FROM jobs;
    DROP TABLE jobs;
    ALTER TABLE __new_jobs RENAME TO jobs;`;

  const db = await prepareDatabase(connection, [...MIGRATIONS, rebuild]);
  expect(await dump(db)).toEqual(before);
  expect(await versionOf(db)).toBe(MIGRATIONS.length + 1);

  await db.query("DELETE FROM jobs", []);
  expect(Object.values(await dump(db)).flat()).toEqual(before.settings);
});

test.each([
  ["fails halfway", ["DELETE FROM readings", "ALTER TABLE nowhere ADD x"], "no such table"],
  ["leaves piles without their job", ["DELETE FROM jobs"], "without their parent"],
])("an upgrade that %s leaves the database as it was", async (_, scripts, complaint) => {
  const { connection, before } = await storedFile();
  await expect(prepareDatabase(connection, [...MIGRATIONS, ...scripts])).rejects.toThrow(complaint);
  expect(await versionOf(connection)).toBe(MIGRATIONS.length);
  expect(await dump(await prepareDatabase(connection))).toEqual(before);
});

test("a newer version's database is refused and left as it was", async () => {
  const { connection, before } = await storedFile();
  await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(await versionOf(connection)).toBe(MIGRATIONS.length + 1);
  expect(await dump(connection)).toEqual(before);
});
