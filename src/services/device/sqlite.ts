import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";
import type { DatabaseFiles, SqlConnection, SqlValue } from "../storage";

/** Keeps each statement prepared, which halves the trips to the native side.  */
function connectionTo(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();
  // A statement has one cursor, so queries must not overlap.
  const turns = new Mutex();
  return {
    query: (sql, params) =>
      turns.runExclusive(async () => {
        const statement =
          statements.get(sql) ?? (await database.prepareAsync(sql));
        statements.set(sql, statement);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(
              params
            );
          return await result.getAllAsync();
        } catch (error) {
          statements.delete(sql);
          // Finalizing a failed statement throws too, and would hide the cause.
          await statement.finalizeAsync().catch(noop);
          throw error;
        }
      }),
    execute: (sql) => database.execAsync(sql),
    async close() {
      for (const statement of statements.values())
        await statement.finalizeAsync();
      statements.clear();
      await database.closeAsync();
    },
  };
}

async function open(name: string): Promise<SqlConnection> {
  // By default two openers share a connection, and so each other's transactions.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return connectionTo(database);
}

export const databases: DatabaseFiles = {
  open,
  async remove(name) {
    // Deleting a missing file throws, and opening makes sure that there is one.
    await (await open(name)).close();
    await deleteDatabaseAsync(name);
  },
};
