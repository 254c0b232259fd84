import { generateSQLiteDrizzleJson, generateSQLiteMigration } from "drizzle-kit/api";

import * as schema from "@/db/schema";

import { dump, phoneWith } from "../features/backup/phone";
import { openSqlite } from "../support/sqlite";

let db;
beforeEach(async () => ({ db } = await phoneWith("P-1", "P-2")));

test.each([
  ["jobs SET name = '  '", "job_name"],
  ["jobs SET target_torque_nm = 0", "job_target"],
  ["jobs SET safety_factor = 0.9", "job_safety_factor"],
  ["piles SET pile_code = ''", "pile_code"],
  [`piles SET pile_code = '${"x".repeat(21)}'`, "pile_code"],
  ["piles SET code_key = 'p-1'", "UNIQUE constraint failed: piles.job_id, piles.code_key"],
  ["piles SET status = 'recording', ended_at = NULL", "UNIQUE constraint failed: piles.status"],
  ["piles SET ended_at = NULL", "pile_end"],
  ["piles SET depth_m = -0.01", "pile_depth"],
  ["piles SET depth_m = 100.01", "pile_depth"],
  ["piles SET device_type = 'drone'", "pile_device_type"],
  ["piles SET longitude = NULL", "pile_position"],
  ["piles SET total_rotations = -1", "pile_total"],
  ["piles SET job_id = 'gone'", "FOREIGN KEY"],
  ["readings SET torque_nm = 200000.1", "reading_torque"],
  ["readings SET angle_deg = -90.1", "reading_angle"],
  ["readings SET rpm = 200.1", "reading_rpm"],
  ["readings SET rotation_count = -1", "reading_count"],
  ["readings SET pile_id = pile_id || 'gone'", "FOREIGN KEY"],
  ["rotation_windows SET stop_count = NULL", "window_end"],
  ["depth_marks SET depth_m = 101", "mark_depth"],
  ["settings SET id = 2", "settings_single_row"],
  ["settings SET language = 'xx'", "settings_language"],
  ["settings SET sensor_port = 65536", "settings_port"],
])("the database refuses UPDATE %s", async (change, constraint) => {
  await expect(db.query(`UPDATE ${change}`, [])).rejects.toThrow(constraint);
});

test.each([
  `piles SET pile_code = '${"🔩".repeat(20)}', depth_m = 100, planned_depth_m = 0`,
  "piles SET status = 'recording', ended_at = NULL WHERE pile_code = 'P-1'",
  "readings SET torque_nm = 200000, angle_deg = -90, rpm = 200, rotation_count = 0",
])("the database takes UPDATE %s, which is on the limit", async (change) => {
  expect(await db.query(`UPDATE ${change} RETURNING 1`, [])).not.toEqual([]);
});

test("deleting a pile takes all of its rows, and none of its neighbour's", async () => {
  const before = await dump(db);
  const { id } = before.piles[0];
  await db.query("DELETE FROM piles WHERE id = ?", [id]);
  for (const [table, rows] of Object.entries(await dump(db))) {
    expect(rows).not.toEqual([]);
    expect(rows).toEqual(before[table].filter((row) => (row.pile_id ?? row.id) !== id));
  }
});

test("readings are stored by their key, with no second index", async () => {
  expect(await db.query("SELECT wr FROM pragma_table_list('readings')", [])).toEqual([[1]]);
});

/** Each table's and index's clauses, in an order that does not depend on when they were added. */
async function clausesOf({ query }) {
  const objects = await query("SELECT name, sql FROM sqlite_schema WHERE sql NOT NULL", []);
  const clauses = (sql) =>
    sql
      .replace(/["`]| WITHOUT ROWID/g, "")
      .split(/\s*[,\n]\s*/)
      .sort();
  return Object.fromEntries(objects.map(([name, sql]) => [name, clauses(sql).filter(Boolean)]));
}

test("the migrations build what the Drizzle schema declares", async () => {
  const { connection } = await openSqlite();
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(schema, undefined, "snake_case"),
  );
  await connection.exec(statements.join("\n"));
  expect(await clausesOf(db)).toEqual(await clausesOf(connection));
});
