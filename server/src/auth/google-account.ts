import type { Role } from "@picture-steps/core/api/accounts";
import { and, eq, isNull } from "drizzle-orm";
import { createAccount, findAccountByEmail } from "../accounts/accounts";
import type { Context } from "../context";
import { type AccountRow, accounts } from "../db/schema/accounts";
import { ApiError } from "../errors";

function refused(reason: string): ApiError {
  return new ApiError("google_refused", reason);
}

/** The account that Google's `sub` belongs to, else the one with its address, else a new one. */
export async function accountForGoogle(
  { db, verifyGoogle, signUpOpen }: Context,
  idToken: string,
  role?: Role
): Promise<AccountRow> {
  const person = await verifyGoogle(idToken);
  if (!person) throw refused("Google's token is not valid for this server");
  const { sub: googleSub, vouched } = person;

  const [known] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.googleSub, googleSub));
  if (known) return known;
  if (!vouched)
    throw refused("Google does not vouch for this address. Use a password");

  const [joined] = await db
    .update(accounts)
    .set({ googleSub })
    .where(and(eq(accounts.email, vouched.email), isNull(accounts.googleSub)))
    .returning();
  if (joined) return joined;
  if (await findAccountByEmail(db, vouched.email)) {
    throw refused("This address belongs to another Google account");
  }

  if (!signUpOpen) throw new ApiError("sign_up_closed", "Sign-up is closed");
  if (!role) throw new ApiError("role_needed", "A new account needs a role");
  return createAccount(db, { ...vouched, role, googleSub });
}
