import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** The database or one of its transactions. */
export type Queries = NodePgDatabase;

const naming = { casing: "snake_case" } as const;

/** Opens a pool and checks that PostgreSQL answers. `db.$client.end()` closes it. */
export async function openDatabase(
  url: string,
  poolSize = 10
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    const { host, port, database } = new pg.Client(url);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${host}:${port}/${database} (${message || code}). Start it, or set DATABASE_URL to another address.`
    );
  }
  return drizzle(pool, naming);
}

/** Use this, not `db.transaction`, which never frees a connection that is cut before BEGIN. */
export async function inTransaction<T>(
  db: Database,
  work: (tx: Transaction) => Promise<T>
): Promise<T> {
  const client = await db.$client.connect();
  try {
    const tx = drizzle(client, naming);
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}
