import {
  codeRequestSchema,
  passwordResetSchema,
  signUpSchema,
  tokensSchema,
} from "@picture-steps/core/api/auth";
import {
  createAccount,
  findAccountByEmail,
  getAccount,
} from "../accounts/accounts";
import type { App, Context } from "../context";
import { inTransaction } from "../db/connection";
import { ApiError } from "../errors";
import { noContent } from "../http/schemas";
import { countAttempt, limitGuesses } from "./attempts";
import { assertEnabled } from "./authenticate";
import { issueCode, spendCode, wrongCode } from "./codes";
import { type Letter, letters } from "./letters";
import { setPassword } from "./passwords";
import { startSignIn } from "./sign-ins";

export function mailedCodeRoutes(app: App, context: Context): void {
  const { db, jwtSecret, mailer, signUpOpen } = context;

  const sending = new Set<Promise<void>>();
  app.addHook("onClose", async () => {
    await Promise.all(sending);
  });

  /** The reply waits for none of the letter, so its timing cannot tell who is registered. */
  async function mailLater(
    to: string,
    write: () => Promise<Letter | null>
  ): Promise<void> {
    if (!mailer)
      throw new ApiError("not_supported", "This server sends no mail");
    await countAttempt(context, ["mailToPerson", to]);
    const job: Promise<void> = write()
      .then((letter) => (letter ? mailer.send({ to, ...letter }) : undefined))
      .catch((err: Error) => app.log.error({ err }, "mail not sent"))
      .finally(() => sending.delete(job));
    sending.add(job);
  }

  function assertSignUpOpen(): void {
    if (!signUpOpen) throw new ApiError("sign_up_closed", "Sign-up is closed");
  }

  app.post(
    "/auth/sign-up/code",
    {
      config: { access: "public" },
      schema: {
        summary: "Mail a code for signing up",
        description:
          "The reply is the same whether or not the address is registered.",
        body: codeRequestSchema,
        response: noContent,
      },
    },
    async ({ body: { email }, ip }, reply) => {
      assertSignUpOpen();
      await countAttempt(context, ["signUpMailFromAddress", ip]);
      await mailLater(email, async () => {
        if (await findAccountByEmail(db, email))
          return letters.alreadyRegistered;
        const { code } = await issueCode(db, jwtSecret, {
          purpose: "sign-up",
          subject: email,
        });
        return letters.signUp(code);
      });
      reply.status(204);
    }
  );

  app.post(
    "/auth/sign-up",
    {
      config: { access: "public" },
      schema: {
        summary: "Create an account with a mailed code",
        body: signUpSchema,
        response: { 200: tokensSchema },
      },
    },
    async ({ body: { email, code, phoneName, ...details } }) => {
      assertSignUpOpen();
      const account = await limitGuesses(context, ["mailedCode", email], () =>
        inTransaction(db, async (tx) => {
          await spendCode(tx, jwtSecret, {
            purpose: "sign-up",
            code,
            subject: email,
          });
          return createAccount(tx, { email, ...details });
        })
      );
      return startSignIn(context, account, phoneName);
    }
  );

  app.post(
    "/auth/password-reset/code",
    {
      config: { access: "public" },
      schema: {
        summary: "Mail a code for choosing a new password",
        description:
          "The reply is the same whether or not the address is registered.",
        body: codeRequestSchema,
        response: noContent,
      },
    },
    async ({ body: { email } }, reply) => {
      await mailLater(email, async () => {
        if (!(await findAccountByEmail(db, email))) return null;
        const { code } = await issueCode(db, jwtSecret, {
          purpose: "password-reset",
          subject: email,
        });
        return letters.passwordReset(code);
      });
      reply.status(204);
    }
  );

  app.post(
    "/auth/password-reset",
    {
      config: { access: "public" },
      schema: {
        summary: "Choose a new password with a mailed code",
        description: "The account's other sign-ins end with `not_signed_in`.",
        body: passwordResetSchema,
        response: { 200: tokensSchema },
      },
    },
    async ({ body: { email, code, password, phoneName } }) => {
      const account = await limitGuesses(context, ["mailedCode", email], () =>
        inTransaction(db, async (tx) => {
          await spendCode(tx, jwtSecret, {
            purpose: "password-reset",
            code,
            subject: email,
          });
          const found = await findAccountByEmail(tx, email);
          if (!found) throw wrongCode();
          assertEnabled(found);
          await setPassword(tx, found, password);
          return getAccount(tx, found.id);
        })
      );
      return startSignIn(context, account, phoneName);
    }
  );
}
