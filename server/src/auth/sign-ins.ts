import type { Tokens } from "@picture-steps/core/api/auth";
import type { Context } from "../context";
import { type AccountRow, phones } from "../db/schema/accounts";
import { assertEnabled } from "./authenticate";

export async function startSignIn(
  { db, tokens }: Pick<Context, "db" | "tokens">,
  account: AccountRow,
  phoneName?: string
): Promise<Tokens> {
  assertEnabled(account);
  const [phone] = await db
    .insert(phones)
    .values({ accountId: account.id, name: phoneName || null })
    .returning();
  return tokens.issue({
    accountId: account.id,
    phoneId: phone.id,
    generation: phone.generation,
  });
}
