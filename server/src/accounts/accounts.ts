import { hash } from "@node-rs/argon2";
import { roles } from "@picture-steps/core/api/accounts";
import * as field from "@picture-steps/core/fields";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Queries } from "../db/connection";
import { type AccountRow, accounts } from "../db/schema/accounts";
import { ApiError, parseInput } from "../errors";

const newAccountSchema = z.object({
  role: z.enum(roles),
  displayName: field.displayName,
  /** Left out for a client who has no sign-in. */
  email: field.email.optional(),
  password: field.newPassword.optional(),
  googleSub: z.string().optional(),
  phoneNumber: field.phoneNumber.optional(),
  simpleView: z.boolean().optional(),
  futureDaysLimit: field.futureDaysLimit.optional(),
});

export type NewAccount = z.input<typeof newAccountSchema>;

export async function createAccount(
  db: Queries,
  input: NewAccount
): Promise<AccountRow> {
  const { password, ...details } = parseInput(newAccountSchema, input);
  const [account] = await db
    .insert(accounts)
    .values({ ...details, passwordHash: password && (await hash(password)) })
    .onConflictDoNothing()
    .returning();
  if (!account)
    throw new ApiError(
      "bad_request",
      "email: This address already has an account"
    );
  return account;
}

export async function findAccountByEmail(
  db: Queries,
  email: string
): Promise<AccountRow | undefined> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.email, email));
  return account;
}

export function noSuchAccount(): ApiError {
  return new ApiError("not_found", "There is no such account");
}

export async function getAccount(db: Queries, id: string): Promise<AccountRow> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, id));
  if (!account) throw noSuchAccount();
  return account;
}
