import * as field from "@picture-steps/core/fields";
import { findAccountByEmail, getAccount } from "../accounts/accounts";
import type { Database } from "../db/connection";
import type { AccountRow } from "../db/schema/accounts";

export const accountHelp =
  "an e-mail address, or the id of a client who has none";

export async function findAccount(
  db: Database,
  emailOrId: string
): Promise<AccountRow> {
  const id = field.id.safeParse(emailOrId.trim()).data;
  if (id) return getAccount(db, id);
  const email = field.email.safeParse(emailOrId).data;
  const account = email && (await findAccountByEmail(db, email));
  if (!account) throw new Error(`No account has the address ${emailOrId}`);
  return account;
}
