import type { Tokens } from "@picture-steps/core/api/auth";
import { and, eq, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { inTransaction, type Queries } from "../db/connection";
import { type AccountRow, accounts, phones } from "../db/schema/accounts";
import { assertEnabled, checkPhone } from "./authenticate";
import { notSignedIn } from "./tokens";

export async function startSignIn(
  { db, tokens }: Pick<Context, "db" | "tokens">,
  account: AccountRow,
  phoneName?: string
): Promise<Tokens> {
  const [phone] = await inTransaction(db, async (tx) => {
    const [current] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, account.id))
      .for("share");
    // A change of password also ends a sign-in that was just being checked.
    if (current?.passwordHash !== account.passwordHash) throw notSignedIn();
    assertEnabled(current);
    return tx
      .insert(phones)
      .values({ accountId: account.id, name: phoneName || null })
      .returning();
  });
  return tokens.issue({
    accountId: account.id,
    phoneId: phone.id,
    generation: phone.generation,
  });
}

/** A refresh token is spent only once its successor is used, so a lost reply signs nobody out. */
export async function renewSignIn(
  { db, tokens }: Context,
  refreshToken: string
): Promise<Tokens> {
  const { accountId, phoneId, generation } =
    await tokens.verifyRefresh(refreshToken);
  await checkPhone(db, phoneId);
  const { rowCount } = await db
    .update(phones)
    .set({ generation, lastSeenAt: sql`now()` })
    .where(and(eq(phones.id, phoneId), lte(phones.generation, generation)));
  if (!rowCount) throw notSignedIn();
  return tokens.issue({ accountId, phoneId, generation: generation + 1 });
}

export async function endSignIn(db: Queries, phoneId: string): Promise<void> {
  await db.delete(phones).where(eq(phones.id, phoneId));
}

/** Makes one of an account's phones, or all, clear themselves when they next call. */
export async function signOutRemotely(
  db: Queries,
  accountId: string,
  phoneId?: string
): Promise<void> {
  await db
    .update(phones)
    .set({ accountId: null, name: null })
    .where(
      and(
        eq(phones.accountId, accountId),
        phoneId ? eq(phones.id, phoneId) : undefined
      )
    );
}
