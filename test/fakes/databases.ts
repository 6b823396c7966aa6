import Sqlite from "better-sqlite3";
import { memoize } from "es-toolkit";
import type { SqlConnection } from "@/services/storage";

function createFile() {
  const sqlite = new Sqlite(":memory:");
  return { sqlite, prepare: memoize((sql: string) => sqlite.prepare(sql)) };
}

/** Real SQLite databases that outlive their connections, as files do. */
export function createFakeDatabases() {
  const files = new Map<string, ReturnType<typeof createFile>>();

  async function open(name: string): Promise<SqlConnection> {
    if (!files.has(name)) files.set(name, createFile());
    let file = files.get(name);
    function opened() {
      if (!file) throw new Error("Access to closed resource");
      return file;
    }
    return {
      async query(sql, params) {
        const statement = opened().prepare(sql);
        if (statement.reader) return statement.raw().all(params);
        statement.run(params);
        return [];
      },
      execute: async (sql) => void opened().sqlite.exec(sql),
      close: async () => (file = undefined),
    };
  }

  return {
    open,
    async remove(name: string) {
      files.get(name)?.sqlite.close();
      files.delete(name);
    },
    names: () => [...files.keys()],
    /** What SQLite does when its process ends or its disk fills up. */
    rollBack() {
      for (const { sqlite } of files.values())
        if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
    },
  };
}
