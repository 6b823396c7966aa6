import { verify } from "@node-rs/argon2";
import { loginSchema, tokensSchema } from "@picture-steps/core/api/auth";
import { findAccountByEmail } from "../accounts/accounts";
import type { App, Context } from "../context";
import { ApiError } from "../errors";
import { startSignIn } from "./sign-ins";

export function authRoutes(app: App, context: Context): void {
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
    async ({ body }) => {
      const account = await findAccountByEmail(context.db, body.email);
      if (
        !account?.passwordHash ||
        !(await verify(account.passwordHash, body.password))
      ) {
        throw new ApiError(
          "wrong_login",
          "The e-mail address or password is wrong"
        );
      }
      return startSignIn(context, account, body.phoneName);
    }
  );
}
