import { DAY, HOUR } from "@picture-steps/core/days";
import { changeAccount } from "@picture-steps/server/accounts/changes";
import { buildServer } from "@picture-steps/server/app";
import { sweep } from "@picture-steps/server/auth/sweep";
import { countBy, range } from "es-toolkit";
import { jwtDecode } from "jwt-decode";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { accountHelpers, outcome, password } from "./account-helpers";
import { startServer } from "./harness";

const server = await startServer();
const { login, refresh, standing } = accountHelpers(server);
afterAll(server.close);
afterEach(() => vi.useRealTimers());

describe("passwords", () => {
  test("case, spaces and the way accents are composed make no difference", async () => {
    const { id } = await server.addAccount({
      email: "åsa@example.org",
      password: "blåbär och grädde",
    });
    const reply = await login(
      " ÅSA@Example.org ".normalize("NFD"),
      "blåbär och grädde".normalize("NFD")
    );
    expect(jwtDecode(reply.json().accessToken).sub).toBe(id);
  });

  test("a wrong password, an unknown address and an account without one answer alike", async () => {
    const known = await server.addAccount({ password });
    const without = await server.addAccount();
    const wrong = (await login(known.email, "wrong")).json();
    expect(wrong.code).toBe("wrong_login");
    expect((await login("nobody@example.org")).json()).toEqual(wrong);
    expect((await login(without.email)).json()).toEqual(wrong);
  });

  test("a change needs the current password and ends only the other sign-ins", async () => {
    const phone = await server.addAccount({ password });
    const tablet = await server.signIn(phone);
    const change = (currentPassword: string) =>
      outcome(
        phone.request("POST", "/account/password", {
          currentPassword,
          password: "battery staple",
        })
      );

    expect(await change("wrong")).toBe("wrong_password");
    expect(await change(password)).toBe("ok");
    expect(await standing(phone)).toBe("ok");
    expect(await standing(tablet)).toBe("not_signed_in");
    expect(await outcome(refresh(tablet.refreshToken))).toBe("not_signed_in");
    expect(await outcome(login(phone.email))).toBe("wrong_login");
    expect(await outcome(login(phone.email, "battery staple"))).toBe("ok");
    // A sign-in that had passed its check before the change.
    await expect(server.signIn(phone)).rejects.toMatchObject({
      code: "not_signed_in",
    });
  });
});

describe("attempts", () => {
  test("guesses sent together to two servers share one limit, which locks nobody else out", async () => {
    const second = await buildServer(server.options);
    const { email } = await server.addAccount({ password });
    const neighbour = await server.addAccount({ password });
    const guesses = await Promise.all(
      range(30).map((n) =>
        outcome(
          (n % 2 ? second : server.app).inject({
            method: "POST",
            url: "/auth/login",
            payload: { email, password: `guess ${n}` },
          })
        )
      )
    );
    await second.close();

    expect(countBy(guesses, String)).toEqual({
      wrong_login: 10,
      too_many_attempts: 20,
    });
    expect(await outcome(login(email))).toBe("too_many_attempts");
    expect(await outcome(login(neighbour.email))).toBe("ok");
    expect(await outcome(login(email, password, "192.0.2.1"))).toBe("ok");

    await server.db.execute(
      "update attempts set expires_at = now() - interval '1s'"
    );
    expect(await outcome(login(email))).toBe("ok");
  });

  test("guesses from many addresses are limited too", async () => {
    const guesses = await Promise.all(
      range(101).map((n) =>
        outcome(login("far@example.org", "guess", `192.0.2.${n}`))
      )
    );
    expect(countBy(guesses, String)).toEqual({
      wrong_login: 100,
      too_many_attempts: 1,
    });
  });

  test("right passwords use none up", async () => {
    const { email } = await server.addAccount({ password });
    for (const n of range(12))
      expect(await outcome(login(email)), `sign-in ${n}`).toBe("ok");
  });

  test("a burst of right passwords leaves nobody locked out", async () => {
    const { email } = await server.addAccount({ password });
    await Promise.all(range(30).map(() => login(email)));
    expect(await outcome(login(email))).toBe("ok");
  });
});

describe("tokens", () => {
  test("neither kind passes for the other, nor with another signature", async () => {
    const { accessToken, refreshToken } = await server.addAccount();
    const forged = accessToken.replace(/[^.]+$/, refreshToken.split(".")[2]);
    expect(await standing({ accessToken })).toBe("ok");
    expect(await outcome(refresh(accessToken))).toBe("not_signed_in");
    expect(await standing({ accessToken: refreshToken })).toBe("not_signed_in");
    expect(await standing({ accessToken: forged })).toBe("not_signed_in");
  });

  test("a refresh token can be repeated until its successor is used", async () => {
    const { refreshToken } = await server.addAccount();
    const replies = await Promise.all([
      refresh(refreshToken),
      refresh(refreshToken),
    ]);
    for (const reply of replies) {
      expect(await outcome(refresh(reply.json().refreshToken))).toBe("ok");
    }
    expect(await outcome(refresh(refreshToken))).toBe("not_signed_in");
    expect(await standing(replies[0].json())).toBe("ok");
  });

  test("an access token lasts an hour, and a sign-in a year from its last use", async () => {
    const first = await server.addAccount();
    expect(await standing(first)).toBe("ok");
    vi.setSystemTime(Date.now() + HOUR);
    expect(await standing(first)).toBe("not_signed_in");

    vi.setSystemTime(Date.now() + 360 * DAY);
    const second = (await refresh(first.refreshToken)).json();
    vi.setSystemTime(Date.now() + 360 * DAY);
    const third = (await refresh(second.refreshToken)).json();
    expect(await standing(third)).toBe("ok");
    vi.setSystemTime(Date.now() + 366 * DAY);
    expect(await outcome(refresh(third.refreshToken))).toBe("not_signed_in");
  });

  test("signing out ends both tokens of that phone alone", async () => {
    const phone = await server.addAccount();
    const tablet = await server.signIn(phone);
    expect((await phone.request("POST", "/auth/logout")).statusCode).toBe(204);
    expect(await standing(phone)).toBe("not_signed_in");
    expect(await outcome(refresh(phone.refreshToken))).toBe("not_signed_in");
    expect(await standing(tablet)).toBe("ok");
  });

  test("a restored backup keeps the sign-ins that it knows, and makes no other phone clear itself", async () => {
    const { id, refreshToken } = await server.addAccount();
    let latest = refreshToken;
    for (let n = 0; n < 3; n++)
      latest = (await refresh(latest)).json().refreshToken;

    await server.db.$client.query(
      "update phones set generation = 0 where account_id = $1",
      [id]
    );
    expect(await outcome(refresh(latest))).toBe("ok");
    await server.db.$client.query("delete from phones where account_id = $1", [
      id,
    ]);
    expect(await outcome(refresh(latest))).toBe("not_signed_in");
  });

  test("a disabled account is refused until it is enabled", async () => {
    const user = await server.addAccount({ password });
    await changeAccount(server.db, user.id, { disabled: true });
    expect(await standing(user)).toBe("account_disabled");
    expect(await outcome(refresh(user.refreshToken))).toBe("account_disabled");
    expect(await outcome(login(user.email))).toBe("account_disabled");
    expect(await outcome(login(user.email, "wrong"))).toBe("wrong_login");
    await changeAccount(server.db, user.id, { disabled: false });
    expect(await standing(user)).toBe("ok");
  });

  test("sweeping removes only sign-ins that have run out", async () => {
    const [idle, gone] = [await server.addAccount(), await server.addAccount()];
    const age =
      "update phones set last_seen_at = now() - $2::interval where account_id = $1";
    await server.db.$client.query(age, [idle.id, "360 days"]);
    await server.db.$client.query(age, [gone.id, "370 days"]);
    await sweep(server.db);
    expect([await standing(idle), await standing(gone)]).toEqual([
      "ok",
      "not_signed_in",
    ]);
  });
});
