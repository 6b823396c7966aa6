import { DAY, HOUR } from "@picture-steps/core/days";
import { changeAccount } from "@picture-steps/server/accounts/changes";
import { signOutRemotely } from "@picture-steps/server/auth/sign-ins";
import { phones } from "@picture-steps/server/db/schema/accounts";
import { eq } from "drizzle-orm";
import { describe, expect } from "vitest";
import { writeDraft } from "@/db/drafts";
import { calls } from "@/services/api/calls";
import { onServer, sync, test } from "./support/household";
import { losingReplies, offline, online, onPath } from "./support/network";

const endSignIns = ({ db }, { id }) =>
  db.delete(phones).where(eq(phones.accountId, id));

const phaseOf = (phone) =>
  expect.poll(() => phone.session.phase, { timeout: 20_000 });

/** Spoils the signature, so that only the server can tell. */
function spoilAccessToken({ device }) {
  device.tokens = {
    ...device.tokens,
    accessToken: `${device.tokens.accessToken}x`,
  };
}

async function fill(phone, user) {
  await phone.addEvent(user, { pictureId: await phone.addPhoto(user, "red") });
  await phone.planner.changeSettings({ readAloud: true });
  await phone.sync();
}

const traces = ({ device }) => [
  ...device.databases.names(),
  ...device.keyValues.keys(),
  ...device.pictures.files.keys(),
  ...device.notifications.pending(),
  ...Object.keys(device.tokens ?? {}),
];

describe("tokens", () => {
  test("calls that meet a 401 together share one refresh", async ({
    user,
    phone,
  }) => {
    spoilAccessToken(phone);
    const replies = await Promise.all(
      [1, 2, 3].map(() => phone.planner.call(calls.account()))
    );
    expect(replies).toMatchObject(Array(3).fill({ id: user.id }));
    expect(phone.tripsTo("/auth/refresh")).toHaveLength(1);
  });

  test("a refresh that fails leads to sign-in, and the data and reminders stay", async ({
    server,
    user,
    phone,
  }) => {
    await fill(phone, user);
    await endSignIns(server, user);
    phone.trips = [];
    await phone.sync();
    expect(phone.trips.map(({ path }) => path)).toEqual([
      "/sync",
      "/auth/refresh",
    ]);
    await phaseOf(phone).toBe("expired");
    expect(await phone.titles()).toEqual(["Swim"]);
    expect(phone.pending()).toHaveLength(1);
  });

  test("a lost reply to a refresh signs nobody out", async ({ phone }) => {
    spoilAccessToken(phone);
    phone.network = onPath("/auth/refresh", losingReplies);
    await phone.sync();
    expect(phone.session.phase).toBe("signedIn");
    phone.network = online;
    await phone.sync();
    expect(phone.state.connection).toBe("ok");
  });

  test("a clock a year ahead costs one refresh, not one for each call", async ({
    phone,
  }) => {
    phone.setClockOff(365 * DAY);
    await sync(phone, phone, phone);
    expect(phone.tripsTo("/auth/refresh")).toHaveLength(1);
  });

  test("an account that is turned off and on again goes on without signing in", async ({
    server,
    user,
    phone,
  }) => {
    await changeAccount(server.db, user.id, { disabled: true });
    await phone.sync();
    await phaseOf(phone).toBe("expired");
    await changeAccount(server.db, user.id, { disabled: false });
    await phone.sync();
    expect(phone.session.phase).toBe("signedIn");
  });
});

test("work from before a sign-in ended is sent after the next one, and another account never sees it", async ({
  server,
  user,
  phone,
}) => {
  phone.network = offline;
  await fill(phone, user);
  await endSignIns(server, user);
  phone.setClockOff(2 * HOUR);
  phone.network = online;
  await phone.sync();

  await phone.signIn(await server.addAccount());
  await phone.sync();
  expect([
    await phone.titles(),
    await phone.planner.folder.names(),
    phone.pending(),
  ]).toEqual([[], [], []]);
  expect(await onServer(server, user, "event")).toEqual([]);

  await phone.signIn(user);
  await phone.sync();
  expect(await onServer(server, user, "event")).toHaveLength(1);
  expect(await onServer(server, user, "picture")).toHaveLength(1);
  expect(phone.pending()).toHaveLength(1);
});

describe("signing in over another account's ended sign-in", () => {
  async function tracesAfterSwitch(server, user, phone) {
    await endSignIns(server, user);
    await phone.sync();
    await phone.signIn(await server.addAccount());
    await phone.restart();
    expect(phone.session.phase).toBe("signedIn");
    return traces(phone).filter((trace) =>
      JSON.stringify(trace).includes(user.id)
    );
  }

  test("erases its data when all is sent", async ({ server, user, phone }) => {
    await fill(phone, user);
    expect(await tracesAfterSwitch(server, user, phone)).toEqual([]);
  });

  test("keeps its data for a draft", async ({ server, user, phone }) => {
    await phone.planner.database.write((db) =>
      writeDraft(db, {
        kind: "event",
        id: "new",
        ownerId: user.id,
        content: {},
      })
    );
    expect(await tracesAfterSwitch(server, user, phone)).toContain(
      `${user.id}.db`
    );
  });

  test("keeps its data for an unsent picture", async ({
    server,
    user,
    phone,
  }) => {
    phone.network = onPath("/pictures", offline);
    await fill(phone, user);
    expect(await tracesAfterSwitch(server, user, phone)).toContain(
      `${user.id}.db`
    );
  });
});

describe("signing out", () => {
  test("ends the sign-in on the server and leaves nothing on the phone", async ({
    server,
    user,
    phone,
  }) => {
    await fill(phone, user);
    const { accessToken } = phone.device.tokens;
    await phone.session.actions.signOut();
    expect(traces(phone)).toEqual([]);
    expect(
      (await server.requestAs(accessToken)("GET", "/account")).statusCode
    ).toBe(401);
  });

  test("works offline on a full disk", async ({ user, phone }) => {
    phone.network = offline;
    await fill(phone, user);
    phone.device.isDiskFull = true;
    await phone.session.actions.signOut();
    expect(traces(phone)).toEqual([]);
  });

  test.for([1, 3, 5])(
    "that is cut short after %i writes is finished by the next start",
    async (writes, { user, phone }) => {
      await fill(phone, user);
      phone.device.writesLeft = writes;
      await expect(phone.session.actions.signOut()).rejects.toThrow("killed");
      await phone.restart();
      expect(phone.session.phase).toBe("signedOut");
      expect(traces(phone)).toEqual([]);
    }
  );

  test("from elsewhere clears the phone at its next sync", async ({
    server,
    user,
    phone,
  }) => {
    await fill(phone, user);
    await signOutRemotely(server.db, user.id);
    await phone.sync();
    await phaseOf(phone).toBe("removed");
    await expect.poll(() => traces(phone)).toEqual([]);
  });
});

test("a reinstall drops the tokens and reminders that outlived it", async ({
  user,
  phone,
}) => {
  await fill(phone, user);
  phone.device.keyValues.clear();
  await phone.restart();
  expect([phone.session.phase, phone.device.tokens, phone.pending()]).toEqual([
    "signedOut",
    null,
    [],
  ]);
});
