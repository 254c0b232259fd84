import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/db/connection";

const FILE_NAME = "pilewright.db";

export const openDatabase = (): Promise<SqlConnection> => openSqliteFile(FILE_NAME);

export async function openSqliteFile(name: string, folderUri?: string): Promise<SqlConnection> {
  // By default Android shares one handle between opens, and closes it when the first is collected.
  const file = await openDatabaseAsync(name, { useNewConnection: true }, folderUri);
  return {
    async query(sql, params) {
      const statement = await file.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing rejects only after a failed step, and would replace that step's own error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    exec: (script) => file.execAsync(script),
    close: () => file.closeAsync(),
  };
}
