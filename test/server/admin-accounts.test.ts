import { afterAll, expect, test } from "vitest";
import { accountHelpers, outcome, password } from "./account-helpers";
import { startServer } from "./harness";
import { runAdmin } from "./run-admin";

const server = await startServer();
const { addManagedClient, login, standing } = accountHelpers(server);
afterAll(server.close);

const admin = (line: string, input?: string) =>
  runAdmin(server, line.split(" "), input);

test.concurrent("an account is added, given a limit and listed", async () => {
  await admin(
    "accounts add --email Ana@Example.org --name Ana --role user --password-stdin",
    `${password}\r\n`
  );
  await admin("accounts set-limit ANA@example.org 14");
  const { accessToken } = (await login("ana@example.org")).json();
  expect(
    (await server.requestAs(accessToken)("GET", "/account")).json()
      .futureDaysLimit
  ).toBe(14);
  expect((await admin("accounts list")).stdout).toMatch(
    /ana@example.org.*Ana.*user.*14/
  );
});

test.concurrent(
  "an account is disabled, enabled and given a new password",
  async () => {
    const user = await server.addAccount();
    await admin(`accounts disable ${user.email}`);
    expect(await standing(user)).toBe("account_disabled");
    await admin(`accounts enable ${user.email}`);
    await admin(
      `accounts reset-password ${user.email} --password-stdin`,
      password
    );
    expect(await standing(user)).toBe("not_signed_in");
    expect(await outcome(login(user.email))).toBe("ok");
  }
);

test.concurrent(
  "a client without an address is handed over and deleted by id",
  async () => {
    const { support, client } = await addManagedClient();
    const colleague = await server.addAccount({ role: "support" });
    await admin(`links add ${colleague.email} ${client.id}`);
    await admin(`links remove ${support.email} ${client.id}`);
    const { stdout } = await admin("links list");
    expect(stdout).toMatch(new RegExp(`${colleague.email}.*${client.id}.*Kim`));
    expect(stdout).not.toContain(support.email);
    await admin(`accounts delete ${client.id} --yes`);
    expect(await standing(client)).toBe("phone_signed_out");
  }
);

test.concurrent.each([
  ["accounts set-limit ana@example.org 366", "from 7 to 365"],
  [
    "accounts disable nobody@example.org",
    "No account has the address nobody@example.org",
  ],
  [
    "accounts add --email b@example.org --name B --role user --password-stdin",
    "password: ",
  ],
])("`%s` fails and says why", async (line, reason) => {
  expect(await admin(line)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(reason),
  });
});
