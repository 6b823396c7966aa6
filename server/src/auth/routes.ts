import {
  codeLoginSchema,
  googleLoginSchema,
  loginSchema,
  tokensSchema,
} from "@picture-steps/core/api/auth";
import { getAccount } from "../accounts/accounts";
import type { App, Context } from "../context";
import { noContent } from "../http/schemas";
import { limitGuesses } from "./attempts";
import { spendCode } from "./codes";
import { accountForGoogle } from "./google-account";
import { accountForPassword } from "./passwords";
import { endSignIn, renewSignIn, startSignIn } from "./sign-ins";

export function authRoutes(app: App, context: Context): void {
  const { db, jwtSecret } = context;

  app.post(
    "/auth/login",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign in with a password",
        body: loginSchema,
        response: { 200: tokensSchema },
      },
    },
    async ({ body, ip }) => {
      const account = await accountForPassword(context, body, ip);
      return startSignIn(context, account, body.phoneName);
    }
  );

  app.post(
    "/auth/google",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign in with a Google ID token",
        description:
          "A first sign-in needs a Gmail or Google Workspace address. It joins the account with that address or, where sign-up is open, creates one; without a `role` that answers `role_needed`.",
        body: googleLoginSchema,
        response: { 200: tokensSchema },
      },
    },
    async ({ body }) => {
      const account = await accountForGoogle(context, body.idToken, body.role);
      return startSignIn(context, account, body.phoneName);
    }
  );

  app.post(
    "/auth/code",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign a client's phone in with a support person's code",
        body: codeLoginSchema,
        response: { 200: tokensSchema },
      },
    },
    async ({ body: { code, phoneName } }) => {
      // The caller is unknown, so the code's start stands in for a name and its rest for a password.
      const accountId = await limitGuesses(
        context,
        ["signInCode", code.slice(0, 4)],
        () => spendCode(db, jwtSecret, { purpose: "sign-in", code })
      );
      return startSignIn(context, await getAccount(db, accountId), phoneName);
    }
  );

  app.post(
    "/auth/refresh",
    {
      config: { access: "public" },
      schema: {
        summary: "Renew the tokens",
        description:
          "An access token lasts an hour. A refresh token lasts a year, or until a later one is used.",
        body: tokensSchema.pick({ refreshToken: true }),
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => renewSignIn(context, body.refreshToken)
  );

  app.post(
    "/auth/logout",
    { schema: { summary: "End this sign-in", response: noContent } },
    async ({ caller }, reply) => {
      await endSignIn(db, caller.phoneId);
      reply.status(204);
    }
  );
}
