import { isEqual } from "es-toolkit";
import {
  heldOwners,
  readPeople,
  removeOwner,
  settleAccountChange,
  storeAccounts,
  unsentAccountChanges,
} from "@/db/accounts";
import type { Db } from "@/db/database";
import { calls } from "@/services/api/calls";
import { hasCode } from "@/services/api/http";
import type { Workspace } from "./workspace";

/** Shows the accounts as the database now has them. */
export async function publishPeople({
  database,
  accountId,
  state,
}: Workspace): Promise<void> {
  const people = await database.read((db) => readPeople(db, accountId));
  if (!people) return;
  const { account, clients } = state.getState();
  if (!isEqual(account, people.account))
    state.setState({ account: people.account });
  if (!isEqual(clients, people.clients))
    state.setState({ clients: people.clients });
}

export async function sendAccountChanges({
  database,
  call,
  accountId,
}: Workspace): Promise<void> {
  for (const { id, change } of await database.read(unsentAccountChanges)) {
    await call(calls.changeAccount(id, change)).catch((error: unknown) => {
      // The link has ended, which the sync that follows finds out and says.
      if (!hasCode(error, "forbidden", "not_found")) throw error;
    });
    const fetched =
      id === accountId ?
        [await call(calls.account())]
      : await call(calls.clients());
    await database.write(async (db) => {
      await storeAccounts(db, fetched);
      await settleAccountChange(db, id, change);
    });
  }
}

/** Clients are fetched every time, since the state of their phones keeps changing. */
export async function refreshPeople(
  workspace: Workspace,
  accountUpdatedAt: string
): Promise<void> {
  const { database, call, state } = workspace;
  const known = state.getState().account;
  const account =
    known.updatedAt === accountUpdatedAt ? [] : [await call(calls.account())];
  const clients = known.role === "support" ? await call(calls.clients()) : [];
  const fetched = [...account, ...clients];
  if (fetched.length > 0)
    await database.write((db) => storeAccounts(db, fetched));
  await publishPeople(workspace);
}

/** Answers whether there was anyone to remove. */
export async function keepOnlyOwners(
  db: Db,
  owners: string[]
): Promise<boolean> {
  const former = (await heldOwners(db)).filter((id) => !owners.includes(id));
  for (const id of former) await removeOwner(db, id);
  return former.length > 0;
}
