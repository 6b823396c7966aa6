import { isEqual } from "es-toolkit";
import {
  heldOwners,
  readPeople,
  removeOwner,
  settleAccountChange,
  storeAccounts,
  storeOwnAccount,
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

async function fetchAccount({
  database,
  call,
  changed,
}: Workspace): Promise<void> {
  const account = await call(calls.account());
  await database.write((db) => storeOwnAccount(db, account));
  changed(["links"]);
}

async function fetchClients({ database, call }: Workspace): Promise<void> {
  const clients = await call(calls.clients());
  await database.write((db) => storeAccounts(db, clients));
}

export async function sendAccountChanges(workspace: Workspace): Promise<void> {
  const { database, call, accountId } = workspace;
  for (const { id, change } of await database.read(unsentAccountChanges)) {
    await call(calls.changeAccount(id, change)).catch((error: unknown) => {
      // A change that can never go through must not hold up the records.
      if (!hasCode(error, "forbidden", "not_found", "bad_request")) throw error;
    });
    await (id === accountId ? fetchAccount : fetchClients)(workspace);
    await database.write((db) => settleAccountChange(db, id, change));
  }
}

/** Clients are fetched every time, since the state of their phones keeps changing. */
export async function refreshPeople(
  workspace: Workspace,
  accountUpdatedAt: string
): Promise<void> {
  const known = workspace.state.getState().account;
  if (known.updatedAt !== accountUpdatedAt) await fetchAccount(workspace);
  if (known.role === "support") await fetchClients(workspace);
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
