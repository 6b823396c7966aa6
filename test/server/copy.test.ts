import { inTransaction } from "@picture-steps/server/db/connection";
import { copyInto } from "@picture-steps/server/db/copy";
import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { startServer } from "./harness";

const { db, close } = await startServer();
afterAll(close);
await db.$client.query(`
  create table numbers (
    value integer check (value <> -1 or pg_terminate_backend(pg_backend_pid())))`);

const faults = [
  { fault: "a bad row", line: "x" },
  { fault: "a cut connection", line: "-1" },
];

test.for(
  faults.flatMap((fault) =>
    [0, 25_000, 49_999].map((row) => ({ ...fault, row }))
  )
)(
  "$fault at row $row stores nothing and frees the connection",
  async ({ line, row }) => {
    const copying = inTransaction(db, (tx) =>
      copyInto(tx, "numbers", range(50_000), (value) =>
        value === row ? line : `${value}`.padEnd(200)
      )
    );
    await expect(copying).rejects.toThrow();
    const { rowCount } = await db.$client.query("select from numbers");
    expect(rowCount).toBe(0);
    expect(db.$client.idleCount).toBe(db.$client.totalCount);
  }
);
