import { randomUUID } from "node:crypto";
import { buildServer } from "@picture-steps/server/app";
import { jwtDecode } from "jwt-decode";
import { OAuth2Issuer, OAuth2Server } from "oauth2-mock-server";
import { afterAll, expect, test } from "vitest";
import { outcome } from "./account-helpers";
import { startServer } from "./harness";

const provider = new OAuth2Server();
const { kid } = await provider.issuer.keys.generate("RS256");
await provider.start(0, "127.0.0.1");
const origin = `http://127.0.0.1:${provider.address().port}`;
const google = {
  issuers: [provider.issuer.url!],
  jwksUrl: `${origin}/jwks`,
  clientIds: ["ios", "android"],
};
const server = await startServer({ google });
afterAll(() => Promise.all([server.close(), provider.stop()]));

const secondsAgo = (seconds: number) => Math.floor(Date.now() / 1000) - seconds;

function tokenWith(claims: object, issuer = provider.issuer) {
  const usual = {
    aud: "android",
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    email_verified: true,
  };
  return issuer.buildToken({
    scopesOrTransform: (_, payload) => Object.assign(payload, usual, claims),
  });
}

async function signIn(
  idToken: string | Promise<string>,
  role?: string,
  app = server.app
) {
  return app.inject({
    method: "POST",
    url: "/auth/google",
    payload: { idToken: await idToken, role },
  });
}

async function accountIdFor(claims: object) {
  return jwtDecode((await signIn(tokenWith(claims))).json().accessToken).sub;
}

test("a first sign-in asks for a role, and later ones follow the person to a new address", async () => {
  const token = tokenWith({
    sub: "1",
    email: "Mei@gmail.com",
    name: "美".repeat(100),
  });
  expect(await outcome(signIn(token))).toBe("role_needed");
  const { accessToken } = (await signIn(token, "support")).json();
  const account = (
    await server.requestAs(accessToken)("GET", "/account")
  ).json();
  expect(account).toMatchObject({
    role: "support",
    email: "mei@gmail.com",
    displayName: "美".repeat(80),
    hasPassword: false,
  });
  expect(await accountIdFor({ sub: "1" })).toBe(account.id);
});

test("it joins an existing account only where Google vouches for the address, and only once", async () => {
  const { id, email } = await server.addAccount();
  const vouched = { email, hd: "example.org" };
  expect(await outcome(signIn(tokenWith({ email }), "user"))).toBe(
    "google_refused"
  );
  expect(
    await outcome(signIn(tokenWith({ ...vouched, email_verified: false })))
  ).toBe("google_refused");
  expect(await accountIdFor(vouched)).toBe(id);
  expect(await outcome(signIn(tokenWith(vouched), "user"))).toBe(
    "google_refused"
  );
});

test.each([
  ["another audience", { aud: "another app" }],
  ["another issuer", { iss: "another issuer" }],
  ["a past expiry", { exp: secondsAgo(60) }],
  ["no expiry", { exp: undefined }],
  ["no subject", { sub: undefined }],
])("a token with %s is refused", async (_, claims) => {
  expect(await outcome(signIn(tokenWith(claims), "user"))).toBe(
    "google_refused"
  );
});

test.each([
  ["Google's", kid],
  ["an unknown", "unknown"],
])(
  "a token signed by someone else under %s key id is refused",
  async (_, keyId) => {
    const other = new OAuth2Issuer();
    other.url = provider.issuer.url;
    await other.keys.generate("RS256", { kid: keyId });
    expect(await outcome(signIn(tokenWith({}, other), "user"))).toBe(
      "google_refused"
    );
  }
);

test.each([
  ["sign_up_closed", { signUpOpen: false }],
  ["not_supported", { google: null }],
  ["unavailable", { google: { ...google, jwksUrl: `${origin}/missing` } }],
])("a server that cannot take the sign-in says %s", async (code, settings) => {
  const app = await buildServer({ ...server.options, ...settings });
  expect(await outcome(signIn(tokenWith({}), "user", app))).toBe(code);
  await app.close();
});

test("deleting an account takes a fresh token of the same person", async () => {
  const user = await server.addAccount({ googleSub: "2" });
  const remove = async (claims: object) =>
    outcome(
      user.request("POST", `/accounts/${user.id}/deletion`, {
        idToken: await tokenWith(claims),
      })
    );
  expect(await remove({ sub: "3" })).toBe("forbidden");
  expect(await remove({ sub: "2", iat: secondsAgo(1200) })).toBe("forbidden");
  expect(await remove({ sub: "2" })).toBe("ok");
});
