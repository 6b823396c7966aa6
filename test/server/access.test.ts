import { recordTypes } from "@picture-steps/core/records";
import { signOutRemotely } from "@picture-steps/server/auth/sign-ins";
import { afterAll, describe, expect, test } from "vitest";
import { outcome, password } from "./account-helpers";
import { startServer, type TestAccount } from "./harness";
import { formOf, jpegOf, upload } from "./picture-fixtures";
import { listRoutes } from "./route-list";
import { pathOf, sampleBodies } from "./route-samples";
import { at, create, edit, everything, statuses, sync } from "./sync-support";

const server = await startServer();
const routes = await listRoutes(server);
const photo = await jpegOf("red");
afterAll(server.close);

/** An account with one record of every type, and the people around it. */
async function setScene(ownerDetails = {}) {
  const addSupport = () => server.addAccount({ role: "support", password });
  const [owner, linked, former, stranger] = await Promise.all([
    server.addAccount({ password, ...ownerDetails }),
    addSupport(),
    addSupport(),
    addSupport(),
  ]);
  await server.link(linked, owner);
  await server.link(former, owner);

  const event = create("event", owner);
  const others = (
    ["instruction", "survey", "run", "answer", "mark"] as const
  ).map((type) => create(type, owner));
  await sync(former, [event, edit(event, { updatedAt: at(2) })]);
  await sync(owner, [
    edit(event, { title: "Lunch", updatedAt: at(1) }),
    ...others,
  ]);
  const picture = (
    await upload(server, former, photo, { ownerId: owner.id })
  ).json();
  await server.unlink(former, owner);

  function call(name: string, caller?: TestAccount) {
    const route = routes.find((known) => known.name === name)!;
    const ids = {
      id: name.includes("/accounts/") ? owner.id : picture.id,
      ownerId: owner.id,
    };
    return outcome(
      server.app.inject({
        method: route.method,
        url: pathOf(route, { ...ids, otherAccountId: owner.id }),
        headers: caller?.headers,
        payload:
          name === "POST /pictures" ? formOf(photo, ids) : sampleBodies[name],
      })
    );
  }

  /** The owner goes last, since their request may remove what the others ask for. */
  async function asEach<T>(act: (caller: TestAccount) => Promise<T>) {
    const results: T[] = [];
    for (const caller of [stranger, former, linked, owner])
      results.unshift(await act(caller));
    return results;
  }

  return { owner, call, asEach };
}

const ok = "ok";
const no = "forbidden";

const publicRoutes = [
  "GET /health",
  "GET /capabilities",
  "POST /auth/login",
  "POST /auth/google",
  "POST /auth/code",
  "POST /auth/refresh",
  "POST /auth/sign-up/code",
  "POST /auth/sign-up",
  "POST /auth/password-reset/code",
  "POST /auth/password-reset",
];

// Columns: the owner, a linked support person, a formerly linked one, a stranger.
const guardedRoutes = {
  "POST /auth/logout": [ok, ok, ok, ok],
  "GET /account": [ok, ok, ok, ok],
  "POST /account/password": [ok, ok, ok, ok],
  "GET /account/clients": [ok, ok, ok, ok],
  "POST /account/clients": [no, ok, ok, ok],
  "PATCH /accounts/:id": [ok, no, no, no],
  "POST /accounts/:id/deletion": [ok, no, no, no],
  "GET /accounts/:id/export": [ok, no, no, no],
  "POST /accounts/:id/link-codes": [ok, no, no, no],
  "POST /accounts/:id/sign-in-codes": [no, no, no, no],
  "GET /accounts/:id/phones": [ok, no, no, no],
  "DELETE /accounts/:id/phones/:phoneId": [ok, no, no, no],
  "POST /links": Array(4).fill("wrong_code"),
  "DELETE /links/:otherAccountId": [ok, ok, ok, ok],
  "POST /sync": [ok, ok, ok, ok],
  "POST /pictures": [ok, ok, no, no],
  "GET /media/u/:ownerId/:id.jpg": [ok, ok, no, no],
  "GET /media/c/:id.jpg": Array(4).fill("not_found"),
  "GET /community-photos": [ok, ok, ok, ok],
};

const whereOwnerHasNoSignIn = {
  "POST /account/password": ["wrong_password", ok, ok, ok],
  "POST /accounts/:id/deletion": ["phone_signed_out", ok, no, no],
  "GET /accounts/:id/export": [ok, ok, no, no],
  "POST /accounts/:id/link-codes": [ok, ok, no, no],
  "POST /accounts/:id/sign-in-codes": [no, ok, no, no],
  "GET /accounts/:id/phones": [ok, ok, no, no],
  "DELETE /accounts/:id/phones/:phoneId": [ok, ok, no, no],
  "DELETE /links/:otherAccountId": [ok, "last_link", ok, ok],
};

const records = {
  event: ["read add edit", "read add edit", "", ""],
  instruction: ["read add edit", "read add edit", "", ""],
  survey: ["read add edit", "read add edit", "", ""],
  run: ["read add edit", "read", "", ""],
  answer: ["read add", "read", "", ""],
  mark: ["read add edit", "read add edit", "", ""],
  picture: ["read", "read", "", ""],
  // The owner is the one who lost it.
  conflict: ["read edit", "read", "", ""],
};

describe("routes", () => {
  test("the table has every one", () => {
    const named = (isPublic: boolean) =>
      routes
        .filter((route) => route.isPublic === isPublic)
        .map(({ name }) => name)
        .sort();
    expect(named(true)).toEqual(publicRoutes.sort());
    expect(named(false)).toEqual(Object.keys(guardedRoutes).sort());
  });

  test.each(Object.entries(guardedRoutes))(
    "%s answers %j",
    async (name, expected) => {
      const { call, asEach } = await setScene();
      expect(await asEach((caller) => call(name, caller))).toEqual(expected);
    }
  );

  test.each(Object.entries(whereOwnerHasNoSignIn))(
    "%s answers %j for a client who has no sign-in",
    async (name, expected) => {
      const { call, asEach } = await setScene({
        email: undefined,
        password: undefined,
      });
      expect(await asEach((caller) => call(name, caller))).toEqual(expected);
    }
  );

  test("no guarded one serves a caller without a token, or a phone that was signed out", async () => {
    const { owner, call } = await setScene();
    await signOutRemotely(server.db, owner.id);
    for (const name of Object.keys(guardedRoutes)) {
      expect([await call(name), await call(name, owner)], name).toEqual([
        "not_signed_in",
        "phone_signed_out",
      ]);
    }
  });
});

test.each(recordTypes)(
  "%s records are open only as the table says",
  async (type) => {
    const { owner, asEach } = await setScene();
    const seenBy = async (caller: TestAccount) =>
      (await everything(caller)).find((change) => change.type === type);

    const rights = await asEach(async (caller) => {
      const current = (await seenBy(owner))!;
      const id = crypto.randomUUID();
      const copy = {
        ...edit(current, { id, instructionId: id }),
        baseRev: null,
      };
      const read = await seenBy(caller);
      const [added, edited] = statuses(
        await sync(caller, [copy, edit(current, { deleted: true })])
      );
      return [
        read && "read",
        added === "applied" && "add",
        edited === "applied" && "edit",
      ]
        .filter(Boolean)
        .join(" ");
    });
    expect(rights).toEqual(records[type]);
  }
);
