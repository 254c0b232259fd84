import { groups } from "d3-array";

import type { SqlAccess } from "@/db/database";

export type RawSql = Pick<SqlAccess, "query">;

export type Table = {
  name: string;
  /** Quoted, and without the generated ones. */
  columns: string[];
  /** The column that names a row's pile. Null for the tables that stand above piles. */
  pileKey: string | null;
};

export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** Read from the file, so that it suits every version and no new table can be forgotten. */
export async function listTables({ query }: RawSql): Promise<Table[]> {
  const rows = await query(
    `SELECT t.name, c.name FROM sqlite_schema t, pragma_table_info(t.name, 'main') c
     WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' AND t.name <> 'backup_seal'
     ORDER BY t.name, c.cid`,
    [],
  );
  return groups(rows, ([table]) => String(table)).map(([name, ofTable]) => {
    const columns = ofTable.map(([, column]) => quoted(String(column)));
    const pileKey = quoted(name === "piles" ? "id" : "pile_id");
    return { name, columns, pileKey: columns.includes(pileKey) ? pileKey : null };
  });
}

export async function listPileIds({ query }: RawSql): Promise<string[]> {
  return (await query("SELECT id FROM piles ORDER BY id", [])).map(([id]) => String(id));
}

/** Without the pages that deleted rows left free, which a backup does not take along. */
export async function usedBytes({ query }: RawSql): Promise<number> {
  const [row] = await query(
    `SELECT (page_count - freelist_count) * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    [],
  );
  return Number(row?.[0]);
}
