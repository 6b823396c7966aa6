import type { AccountChange } from "@picture-steps/core/api/accounts";
import { eq } from "drizzle-orm";
import { compact } from "es-toolkit";
import { voidCodes } from "../auth/codes";
import { signOutRemotely } from "../auth/sign-ins";
import type { Database } from "../db/connection";
import { accounts } from "../db/schema/accounts";
import { removeOwnerFiles, type Storage } from "../pictures/media-files";
import { getAccount } from "./accounts";
import { afterLinksEnded, linkedIds, withLinksLocked } from "./links";
import { nextUpdatedAt, touchAccounts } from "./touch";

export function changeAccount(
  db: Database,
  id: string,
  change: AccountChange & { futureDaysLimit?: number; disabled?: boolean }
): Promise<void> {
  return withLinksLocked(db, async (tx) => {
    await tx
      .update(accounts)
      .set({ ...change, updatedAt: nextUpdatedAt })
      .where(eq(accounts.id, id));
    const linked = await linkedIds(tx, id);
    // Linked accounts show this one's name, number and settings.
    await touchAccounts(tx, linked);
    // A client's code must not be a way back in.
    if (change.disabled) await voidCodes(tx, [id, ...linked]);
  });
}

/** Removes what the account owns. What it made for its clients is theirs, and stays. */
export async function deleteAccount(
  { db, mediaDir }: Storage,
  id: string
): Promise<void> {
  await withLinksLocked(db, async (tx) => {
    const { email } = await getAccount(tx, id);
    const linked = await linkedIds(tx, id);
    await signOutRemotely(tx, id);
    await tx.delete(accounts).where(eq(accounts.id, id));
    await voidCodes(tx, compact([id, email]));
    await afterLinksEnded(tx, linked);
  });
  await removeOwnerFiles(mediaDir, id);
}
