import { eq } from "drizzle-orm";
import type { App, Context } from "../context";
import type { Queries } from "../db/connection";
import { accounts, phones } from "../db/schema/accounts";
import { ApiError } from "../errors";
import { type Caller, notSignedIn } from "./tokens";

/* eslint-disable @typescript-eslint/consistent-type-definitions -- only interfaces merge */
declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /**
     * Unset, a route needs a signed-in phone. With `token`, only the token is checked for it, and
     * it must call `assertSignedIn` on a row from its own query.
     */
    access?: "public" | "token";
  }
}
/* eslint-enable @typescript-eslint/consistent-type-definitions */

/** The caller's row of `phones`, left-joined to `accounts`. */
type Standing = { accountId: string | null; disabled: boolean | null };

export function assertEnabled({ disabled }: Pick<Standing, "disabled">): void {
  if (disabled)
    throw new ApiError("account_disabled", "This account is disabled");
}

export function assertSignedIn<T extends Standing>(
  phone: T | undefined
): asserts phone is T {
  // A restored backup also lacks rows, so a missing one must never make a phone clear itself.
  if (!phone) throw notSignedIn();
  if (!phone.accountId)
    throw new ApiError("phone_signed_out", "This phone was signed out");
  assertEnabled(phone);
}

export async function checkPhone(db: Queries, phoneId: string): Promise<void> {
  const [phone] = await db
    .select({ accountId: phones.accountId, disabled: accounts.disabled })
    .from(phones)
    .leftJoin(accounts, eq(accounts.id, phones.accountId))
    .where(eq(phones.id, phoneId));
  assertSignedIn(phone);
}

/** Guards every route before its body is read. */
export function requireSignIn(app: App, { db, tokens }: Context): void {
  app.decorateRequest("caller");
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = request.headers.authorization?.match(/^Bearer (.+)/i)?.[1];
    if (!token) throw notSignedIn();
    request.caller = await tokens.verifyAccess(token);
    if (access !== "token") await checkPhone(db, request.caller.phoneId);
  });
}
