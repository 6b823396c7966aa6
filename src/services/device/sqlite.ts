import { noop } from "es-toolkit";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import type { DatabaseFiles, SqlConnection, SqlValue } from "../storage";

async function query(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[]
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result =
      await statement.executeForRawResultAsync<Record<string, SqlValue>>(
        params
      );
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement throws too, and would hide the cause.
    await statement.finalizeAsync().catch(noop);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

async function open(name: string): Promise<SqlConnection> {
  // By default two openers share a connection, and so each other's transactions.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    query: (sql, params) => query(database, sql, params),
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export const databases: DatabaseFiles = {
  open,
  async remove(name) {
    // Deleting a missing file throws, and opening makes sure that there is one.
    await (await open(name)).close();
    await deleteDatabaseAsync(name);
  },
};
