import { randomUUID } from "node:crypto";
import {
  createAccount,
  type NewAccount,
} from "@picture-steps/server/accounts/accounts";
import { addLink, removeLink } from "@picture-steps/server/accounts/links";
import { buildServer } from "@picture-steps/server/app";
import { startSignIn } from "@picture-steps/server/auth/sign-ins";
import { createTokenService } from "@picture-steps/server/auth/tokens";
import type { Mail, ServerOptions } from "@picture-steps/server/context";
import { openDatabase } from "@picture-steps/server/db/connection";
import type { AccountRow } from "@picture-steps/server/db/schema/accounts";
import { migrate } from "@picture-steps/server/migrate";
import { createTemporaryStorage } from "../../dev/server/storage";

type Method = "GET" | "POST" | "PATCH" | "DELETE";

/** The real server on storage of its own. Call `close` afterwards. */
export async function startServer(overrides: Partial<ServerOptions> = {}) {
  const { remove, ...storage } = await createTemporaryStorage();
  const db = await openDatabase(storage.databaseUrl, 5);
  await migrate(db);
  const mails: Mail[] = [];
  const options: ServerOptions = {
    db,
    mediaDir: storage.mediaDir,
    jwtSecret: randomUUID(),
    signUpOpen: true,
    mailer: { send: async (mail) => void mails.push(mail) },
    google: null,
    ...overrides,
  };
  const app = await buildServer(options);
  const tokens = await createTokenService(options.jwtSecret);

  /** Makes requests with this token, or with none. */
  const requestAs =
    (accessToken?: string) => (method: Method, url: string, payload?: object) =>
      app.inject({
        method,
        url,
        payload,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      });

  /** Signs one more phone in to an account. */
  async function signIn(account: AccountRow, phoneName?: string) {
    const issued = await startSignIn({ db, tokens }, account, phoneName);
    return {
      ...account,
      ...issued,
      headers: { authorization: `Bearer ${issued.accessToken}` },
      request: requestAs(issued.accessToken),
    };
  }

  return {
    ...storage,
    app,
    db,
    options,
    mails,
    request: requestAs(),
    requestAs,
    signIn,
    /** A new signed-in account: a user without a password, unless told otherwise. */
    async addAccount(details: Partial<NewAccount> = {}) {
      return signIn(
        await createAccount(db, {
          role: "user",
          displayName: "Alex",
          email: `${randomUUID()}@example.org`,
          ...details,
        })
      );
    },
    link: (support: { id: string }, user: { id: string }) =>
      addLink(db, support.id, user.id),
    unlink: (support: { id: string }, user: { id: string }) =>
      removeLink(db, support.id, user.id),
    async close() {
      await app.close();
      await db.$client.end();
      await remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestAccount = Awaited<ReturnType<TestServer["addAccount"]>>;
