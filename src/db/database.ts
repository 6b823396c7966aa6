import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SqlConnection } from "@/services/storage";
import bundle from "../../drizzle/migrations";

export type Db = SqliteRemoteDatabase;

type Work<T> = (db: Db) => Promise<T>;

/** All work queues up, since a stray statement would join another's open transaction. */
export type Database = {
  read: <T>(work: Work<T>) => Promise<T>;
  /** Saves all of the work or none of it. */
  write: <T>(work: Work<T>) => Promise<T>;
  close: () => Promise<void>;
};

async function inTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>
): Promise<T> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses this.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const [[applied]] = await connection.query("PRAGMA user_version", []);
  const migrations: string[] = Object.values(bundle.migrations);
  if (Number(applied) > migrations.length) {
    throw new Error("The database is from a newer version of the app");
  }
  for (let done = Number(applied); done < migrations.length; done++) {
    await inTransaction(connection, () =>
      connection.execute(
        `${migrations[done]}\n;PRAGMA user_version = ${done + 1}`
      )
    );
  }
}

export async function openDatabase(
  connection: SqlConnection
): Promise<Database> {
  try {
    // Random ids scatter a large pull over every index page, so pages are large and stay cached.
    await connection.execute(`
      PRAGMA page_size = 16384; PRAGMA cache_size = -32000;
      PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL`);
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === "get" ? rows[0] : rows };
  });
  const queue = new Mutex();
  return {
    read: (work) => queue.runExclusive(() => work(db)),
    write: (work) =>
      queue.runExclusive(() => inTransaction(connection, () => work(db))),
    close: () => queue.runExclusive(() => connection.close()),
  };
}
