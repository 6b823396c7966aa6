import type { Queries } from "../db/connection";
import { ApiError } from "../errors";
import { getAccount } from "./accounts";
import { mayAccess } from "./links";

/** What a caller is to an account. A manager is a support person of a client who has no sign-in. */
type Relation = "self" | "manager" | "supporter";

export function forbidden(): ApiError {
  return new ApiError("forbidden", "You may not do this for this account");
}

/** Refuses strangers alike whether or not the account exists. */
export async function relationTo(
  db: Queries,
  callerId: string,
  id: string
): Promise<Relation> {
  if (callerId === id) return "self";
  if (!(await mayAccess(db, callerId, id))) throw forbidden();
  return (await getAccount(db, id)).email ? "supporter" : "manager";
}

export async function assertSelfOrManager(
  db: Queries,
  callerId: string,
  id: string
): Promise<void> {
  if ((await relationTo(db, callerId, id)) === "supporter") throw forbidden();
}
