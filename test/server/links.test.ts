import { changeAccount } from "@picture-steps/server/accounts/changes";
import { range } from "es-toolkit";
import { afterAll, describe, expect, test } from "vitest";
import { accountHelpers, outcome, password } from "./account-helpers";
import { startServer, type TestAccount } from "./harness";

const server = await startServer();
const { addManagedClient, issueCode, refresh, standing } =
  accountHelpers(server);
afterAll(server.close);

const addSupport = () => server.addAccount({ role: "support" });
const link = (by: TestAccount, code: string) =>
  outcome(by.request("POST", "/links", { code }));
const unlink = (by: TestAccount, other: { id: string }) =>
  outcome(by.request("DELETE", `/links/${other.id}`));
const signIn = (code: string) =>
  outcome(server.request("POST", "/auth/code", { code }));
const read = async (by: TestAccount, url = "/account") =>
  (await by.request("GET", url)).json();

describe("linking by consent", () => {
  test.each(["user", "support"])(
    "both see the link, and the %s side can end it",
    async (side) => {
      const [user, support] = [await server.addAccount(), await addSupport()];
      const code = await issueCode(user, user.id, "link");
      expect(await link(support, code.toLowerCase())).toBe("ok");
      expect((await read(user)).supporters).toEqual([
        { id: support.id, displayName: "Alex", phoneNumber: null },
      ]);
      expect((await read(support)).linkedUserIds).toEqual([user.id]);
      expect(await read(support, "/account/clients")).toMatchObject([
        { id: user.id },
      ]);

      await (side === "user" ? unlink(user, support) : unlink(support, user));
      expect((await read(user)).supporters).toEqual([]);
      expect(await read(support, "/account/clients")).toEqual([]);
    }
  );

  test("a code links one support person, and does nothing else", async () => {
    const user = await server.addAccount();
    const code = await issueCode(user, user.id, "link");
    expect(await signIn(code)).toBe("wrong_code");
    expect(await link(await server.addAccount(), code)).toBe("forbidden");
    const rivals = [await addSupport(), await addSupport()];
    const outcomes = await Promise.all(
      rivals.map((rival) => link(rival, code))
    );
    expect(outcomes.sort()).toEqual(["ok", "wrong_code"]);
  });

  test("wrong codes stop only the person who types them", async () => {
    const [user, guesser] = [await server.addAccount(), await addSupport()];
    const code = await issueCode(user, user.id, "link");
    await Promise.all(range(10).map((n) => link(guesser, `WRONG${n}`)));
    expect(await link(guesser, code)).toBe("too_many_attempts");
    expect(await link(await addSupport(), code)).toBe("ok");
  });
});

describe("a client who has no sign-in", () => {
  test("has a phone that a support person can list and sign out", async () => {
    const { support, client } = await addManagedClient();
    const url = `/accounts/${client.id}/phones`;
    expect(await read(client)).toMatchObject({
      displayName: "Kim",
      role: "user",
      email: null,
    });
    expect(await read(client, url)).toMatchObject([{ current: true }]);
    const phones = await read(support, url);
    expect(phones).toMatchObject([{ name: "Tablet", current: false }]);

    await support.request(
      "DELETE",
      `/accounts/${support.id}/phones/${phones[0].id}`
    );
    expect(await standing(client)).toBe("ok");
    await support.request("DELETE", `${url}/${phones[0].id}`);
    expect(await standing(client)).toBe("phone_signed_out");
    expect(await outcome(refresh(client.refreshToken))).toBe(
      "phone_signed_out"
    );
    expect(await read(support, "/account/clients")).toMatchObject([
      { phone: null },
    ]);
  });

  test("has sign-in codes that work once and allow ten guesses each", async () => {
    const { support, client } = await addManagedClient();
    await Promise.all(range(20).map((n) => signIn(`NEIGHBOUR${n}`)));
    const used = await issueCode(support, client.id, "sign-in");
    expect([await signIn(used), await signIn(used)]).toEqual([
      "ok",
      "wrong_code",
    ]);

    const guessed = await issueCode(support, client.id, "sign-in");
    await Promise.all(range(10).map((n) => signIn(guessed.slice(0, 5) + n)));
    expect(await signIn(guessed)).toBe("too_many_attempts");
  });

  test("keeps a link when all support persons leave at once", async () => {
    const { support, client } = await addManagedClient();
    const colleagues = await Promise.all(range(3).map(addSupport));
    for (const colleague of colleagues)
      await link(colleague, await issueCode(support, client.id, "link"));
    const outcomes = await Promise.all(
      [support, ...colleagues].map((leaver) => unlink(leaver, client))
    );
    expect(outcomes.sort()).toEqual(["last_link", "ok", "ok", "ok"]);
    expect((await read(client)).supporters).toHaveLength(1);
  });

  test("cannot end the last link, nor lose it to a deletion", async () => {
    const { support, client } = await addManagedClient();
    expect(await unlink(client, support)).toBe("last_link");
    expect(
      await outcome(
        support.request("POST", `/accounts/${support.id}/deletion`, {
          password,
        })
      )
    ).toBe("last_link");
    expect(await standing(support)).toBe("ok");
  });

  test("cannot be reached with codes that a former support person kept", async () => {
    const { support, client } = await addManagedClient();
    await server.link(await addSupport(), client);
    const linkCode = await issueCode(support, client.id, "link");
    const signInCode = await issueCode(support, client.id, "sign-in");
    await unlink(client, support);
    expect([await link(support, linkCode), await signIn(signInCode)]).toEqual([
      "wrong_code",
      "wrong_code",
    ]);
  });

  test("cannot be reached with a disabled support person's code", async () => {
    const { support, client } = await addManagedClient();
    const code = await issueCode(support, client.id, "sign-in");
    await changeAccount(server.db, support.id, { disabled: true });
    expect(await signIn(code)).toBe("wrong_code");
  });
});
