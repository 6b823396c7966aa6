import { afterAll, expect, test, vi } from "vitest";
import { outcome } from "./account-helpers";
import { startServer } from "./harness";
import { create } from "./sync-support";

let log = "";
const server = await startServer({
  logger: { level: "trace", stream: { write: (line) => (log += line) } },
  mailer: {
    send: async (mail) => {
      throw Object.assign(new Error(`550 <${mail.to}>\n${mail.text}`), {
        code: "EENVELOPE",
        rejected: [mail.to],
      });
    },
  },
});
afterAll(server.close);

test("logs name routes and faults, but hold no secrets and no users' text", async () => {
  const login = {
    email: "confidential@example.org",
    password: "confidential password",
  };
  const user = await server.addAccount(login);
  // PostgreSQL quotes the row that fails a check, and Drizzle the query's parameters.
  await server.db.execute(
    "alter table accounts add constraint broken_accounts check (false) not valid"
  );
  await server.db.execute(
    "alter table events add constraint broken_events check (false)"
  );

  const outcomes = await Promise.all(
    [
      server.request("POST", "/auth/login", login),
      server.request("POST", "/auth/login", {
        ...login,
        password: "confidential guess",
      }),
      server.request("GET", "/confidential?confidential"),
      user.request("GET", "/accounts/confidential/phones"),
      user.request("PATCH", `/accounts/${user.id}`, {
        displayName: "confidential\n    at confidential",
      }),
      user.request("POST", "/sync", {
        since: null,
        changes: [create("event", user, { title: "confidential" })],
      }),
      server.request("POST", "/auth/password-reset/code", login),
    ].map(outcome)
  );
  expect(outcomes).toEqual([
    "ok",
    "wrong_login",
    "not_found",
    "bad_request",
    "server_fault",
    "server_fault",
    "ok",
  ]);
  await vi.waitUntil(() => log.includes("EENVELOPE"), 30_000);

  for (const fact of [
    "/auth/login",
    "wrong_login",
    "/accounts/:id",
    "broken_accounts",
    "broken_events",
  ])
    expect(log).toContain(fact);
  expect(log).not.toMatch(/confidential|eyJ|argon2|Type this code/);
  expect(log).not.toContain(server.options.jwtSecret);
});
