import { sql } from "drizzle-orm";
import { check, type CheckBuilder, type SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Limit } from "@/lib/limits";

/** NULL passes every check, so these suit optional columns too. */
export function within(name: string, column: SQLiteColumn, limit: Limit): CheckBuilder {
  const low = sql.raw(`${limit.aboveMin ? ">" : ">="} ${limit.min}`);
  return check(name, sql`${column} ${low} AND ${column} <= ${sql.raw(String(limit.max))}`);
}

export function oneOf(name: string, column: SQLiteColumn, values: readonly string[]): CheckBuilder {
  return check(
    name,
    sql`${column} IN (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`,
  );
}
