import { buildServer } from "@picture-steps/server/app";
import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { accountHelpers, outcome, password } from "./account-helpers";
import { startServer } from "./harness";

const server = await startServer();
const { login, requestMail, standing } = accountHelpers(server);
afterAll(server.close);

const signUp = (email: string, code?: string) =>
  server.request("POST", "/auth/sign-up", {
    email,
    code,
    password,
    displayName: "Noor",
    role: "support",
  });
const reset = (email: string, code?: string) =>
  server.request("POST", "/auth/password-reset", {
    email,
    code,
    password: "battery staple",
  });

test("an account exists only once its code is typed, in any case and spacing", async () => {
  const { code } = await requestMail("sign-up", "Noor@example.org");
  expect(await outcome(login("noor@example.org"))).toBe("wrong_login");

  const typed = ` ${code!.toLowerCase().replaceAll(" ", "-")} `;
  const { accessToken } = (await signUp("noor@example.org", typed)).json();
  expect(
    (await server.requestAs(accessToken)("GET", "/account")).json()
  ).toMatchObject({
    email: "noor@example.org",
    role: "support",
    displayName: "Noor",
    hasPassword: true,
    futureDaysLimit: 30,
    linkedUserIds: [],
    tz: null,
  });
  expect(await outcome(signUp("noor@example.org", code))).toBe("wrong_code");
});

test("a code holds for one address and purpose, until it is replaced or runs out", async () => {
  const email = "one@example.org";
  const first = await requestMail("sign-up", email);
  const { code } = await requestMail("sign-up", email);
  expect(await outcome(signUp(email, first.code))).toBe("wrong_code");
  expect(await outcome(signUp("other@example.org", code))).toBe("wrong_code");
  expect(await outcome(reset(email, code))).toBe("wrong_code");

  const { rows } = await server.db.execute(
    "update codes set expires_at = now() - interval '1s' returning *"
  );
  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(code!.replaceAll(" ", " ?"))
  );
  expect(await outcome(signUp(email, code))).toBe("wrong_code");
});

test("ten wrong codes stop the right one too", async () => {
  const email = "guessed@example.org";
  const { code } = await requestMail("sign-up", email);
  await Promise.all(range(10).map((n) => signUp(email, `WRONG${n}`)));
  expect(await outcome(signUp(email, code))).toBe("too_many_attempts");
});

test("only the mailbox learns that an address is registered", async () => {
  const { email } = await server.addAccount();
  const mail = await requestMail("sign-up", email!);
  expect(mail.subject).toContain("already have an account");
  expect(mail.code).toBeUndefined();
});

test.each(["sign-up", "password-reset"])(
  "asking for %s codes answers alike for any address, without waiting for the mail",
  async (way) => {
    let fail = () => {};
    const stuck = new Promise<void>(
      (_, reject) => (fail = () => reject(new Error("Mail server down")))
    );
    const app = await buildServer({
      ...server.options,
      mailer: { send: () => stuck },
    });
    const { email: registered } = await server.addAccount();
    for (const email of [registered, `unknown-${way}@example.org`]) {
      const statuses = [];
      for (let n = 0; n < 6; n++) {
        statuses.push(
          (
            await app.inject({
              method: "POST",
              url: `/auth/${way}/code`,
              payload: { email },
            })
          ).statusCode
        );
      }
      expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    }
    fail();
    await app.close();
  }
);

test("a reset signs this phone in and ends the others", async () => {
  const old = await server.addAccount({ password });
  const { code } = await requestMail("password-reset", old.email!);
  expect(await standing((await reset(old.email!, code)).json())).toBe("ok");
  expect(await standing(old)).toBe("not_signed_in");
  expect(await outcome(login(old.email))).toBe("wrong_login");
  expect(await outcome(login(old.email, "battery staple"))).toBe("ok");
  expect(await outcome(reset(old.email!, code))).toBe("wrong_code");
});

test.each([
  [{ signUpOpen: false }, true, "sign-up", "sign_up_closed"],
  [{ mailer: null }, false, "password-reset", "not_supported"],
])(
  "a server with %j offers only what it supports",
  async (settings, passwordReset, way, refusal) => {
    const app = await buildServer({ ...server.options, ...settings });
    const payload = { email: "closed@example.org" };
    expect((await app.inject("/capabilities")).json()).toEqual({
      signUp: false,
      passwordReset,
      google: false,
    });
    expect(
      await outcome(
        app.inject({ method: "POST", url: `/auth/${way}/code`, payload })
      )
    ).toBe(refusal);
    await app.close();
  }
);
