// Only the server and login are taken from DATABASE_URL. The database that it
// names is never opened, so test logins cannot reach real data.
import { randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import pg from "pg";
import { SetupError } from "./setup-error";

const defaultServer = "postgres://postgres:postgres@localhost:5432";
const advice =
  "To use another server or login, set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT in the environment or in .env.";

function configuredServer(): string {
  const file = new URL("../../.env", import.meta.url);
  const saved: { DATABASE_URL?: string } =
    existsSync(file) ? parseEnv(readFileSync(file, "utf8")) : {};
  return process.env.DATABASE_URL || saved.DATABASE_URL || defaultServer;
}

function addressOf(database: string): URL {
  const address = URL.parse(configuredServer());
  if (!address?.protocol.startsWith("postgres")) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address. ${advice}`);
  }
  address.pathname = database;
  return address;
}

async function onServer(
  work: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  const client = new pg.Client({
    connectionString: addressOf("postgres").href,
    connectionTimeoutMillis: 10_000,
  });
  const where = `${client.host}:${client.port} as "${client.user}"`;
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error instanceof pg.DatabaseError ?
        `PostgreSQL at ${where} refused the login: ${error.message}. ${advice}`
      : `PostgreSQL does not answer at ${where} (${error.code ?? error.message}). Is it running? ${advice}`
    );
  });
  try {
    await work(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new SetupError(`PostgreSQL at ${where}: ${error.message}. ${advice}`);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and answers with its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const found = await client.query(
      "select from pg_database where datname = $1",
      [name]
    );
    if (!found.rowCount) await create(client, name);
  });
  return addressOf(name).href;
}

export type TemporaryDatabase = {
  name: string;
  url: string;
  drop: () => Promise<void>;
};

/** An empty database, or a copy of `template`, to which nothing may be connected. */
export async function createTemporaryDatabase(
  template?: string
): Promise<TemporaryDatabase> {
  const name = `picture_steps_test_${randomBytes(8).toString("hex")}`;
  await onServer((client) => create(client, name, template));
  return {
    name,
    url: addressOf(name).href,
    drop: () =>
      onServer((client) => client.query(`drop database ${name} with (force)`)),
  };
}

async function create(
  client: pg.Client,
  name: string,
  template = "template0"
): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`
  );
}
