import { hash, verify } from "@node-rs/argon2";
import type { Proof } from "@picture-steps/core/api/accounts";
import { and, eq, ne } from "drizzle-orm";
import { findAccountByEmail, getAccount } from "../accounts/accounts";
import { nextUpdatedAt } from "../accounts/touch";
import type { Context } from "../context";
import type { Transaction } from "../db/connection";
import { type AccountRow, accounts, phones } from "../db/schema/accounts";
import { ApiError } from "../errors";
import { limitGuesses } from "./attempts";
import { voidCodes } from "./codes";
import type { Caller } from "./tokens";

async function matches(
  account: AccountRow | undefined,
  password: string
): Promise<boolean> {
  if (account?.passwordHash) return verify(account.passwordHash, password);
  // Takes as long, so that timing does not tell which addresses are registered.
  await hash(password);
  return false;
}

export function accountForPassword(
  context: Context,
  { email, password }: { email: string; password: string },
  ip: string
): Promise<AccountRow> {
  return limitGuesses(context, ["passwordFromAddress", email, ip], () =>
    limitGuesses(context, ["passwordFromAnywhere", email], async () => {
      const account = await findAccountByEmail(context.db, email);
      if ((await matches(account, password)) && account) return account;
      throw new ApiError(
        "wrong_login",
        "The e-mail address or password is wrong"
      );
    })
  );
}

/** Checks that whoever holds a signed-in phone is the account's owner. */
export async function checkProof(
  context: Context,
  caller: Caller,
  proof: Proof
): Promise<void> {
  const account = await getAccount(context.db, caller.accountId);
  if ("idToken" in proof) {
    const person = await context.verifyGoogle(proof.idToken, "10 minutes");
    if (person && person.sub === account.googleSub) return;
    throw new ApiError(
      "forbidden",
      "Sign in with this account's Google account again"
    );
  }
  await limitGuesses(
    context,
    ["passwordWhileSignedIn", caller.phoneId],
    async () => {
      if (await matches(account, proof.password)) return;
      throw new ApiError("wrong_password", "The password is wrong");
    }
  );
}

/** Ends the account's codes and other sign-ins. Those phones keep their data. */
export async function setPassword(
  tx: Transaction,
  { id, email }: AccountRow,
  password: string,
  keptPhoneId?: string
): Promise<void> {
  if (!email) throw new ApiError("forbidden", "This account has no sign-in");
  await tx
    .update(accounts)
    .set({ passwordHash: await hash(password), updatedAt: nextUpdatedAt })
    .where(eq(accounts.id, id));
  await tx
    .delete(phones)
    .where(
      and(
        eq(phones.accountId, id),
        keptPhoneId ? ne(phones.id, keptPhoneId) : undefined
      )
    );
  await voidCodes(tx, [id, email]);
}
