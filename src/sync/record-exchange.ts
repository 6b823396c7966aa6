import type { SyncReply } from "@picture-steps/core/api/sync";
import { isEqual, uniq } from "es-toolkit";
import type { Db } from "@/db/database";
import { nextBatch, queueResends, settleResults } from "@/db/outbox";
import { storeReceived } from "@/db/received";
import { subjectOf } from "@/db/records";
import { advanceSecondPull, readSecondPull } from "@/db/second-pull";
import { calls } from "@/services/api/calls";
import { readCursor, writeCursor } from "./cursor";
import {
  keepOnlyOwners,
  publishPeople,
  refreshPeople,
  sendAccountChanges,
} from "./people";
import type { Subject, Workspace } from "./workspace";

/** Batches start small and double, so that some get through in time on the slowest network. */
const FIRST_BATCH_BYTES = 32_000;
const LARGEST_BATCH_BYTES = 1_000_000;

async function storeReply(
  db: Db,
  accountId: string,
  reply: SyncReply
): Promise<Subject[]> {
  if (reply.restored) await queueResends(db, accountId);
  await settleResults(db, reply.results);
  await storeReceived(db, reply.changes);
  const subjects: Subject[] = uniq(reply.changes.map(subjectOf));
  if (reply.results.length > 0) subjects.push("outbox");
  if (reply.restored) subjects.push("picture");
  return subjects;
}

/** Makes a job that sends this phone's edits and takes the server's until both are level. */
export function createRecordExchange(
  workspace: Workspace
): () => Promise<void> {
  const { accountId, services, database, call, state, changed } = workspace;
  let checkedOwners: string[] = [];

  async function store(reply: SyncReply): Promise<void> {
    const hasNewOwners =
      !isEqual(reply.owners, checkedOwners) ||
      // The list of clients can show a link that began and ended between two replies.
      state.getState().clients.some(({ id }) => !reply.owners.includes(id));
    const isEmpty = reply.changes.length + reply.results.length === 0;
    if (isEmpty && !hasNewOwners && !reply.restored) return;
    const subjects = await database.write(async (db): Promise<Subject[]> => {
      const stored = await storeReply(db, accountId, reply);
      const hasLostOwner =
        hasNewOwners && (await keepOnlyOwners(db, reply.owners));
      return hasLostOwner ? [...stored, "links"] : stored;
    });
    checkedOwners = reply.owners;
    if (subjects.includes("links")) await publishPeople(workspace);
    changed(subjects);
  }

  function countFirstPull({ more, changes }: SyncReply): void {
    const { firstPull } = state.getState();
    if (firstPull !== null)
      state.setState({ firstPull: more ? firstPull + changes.length : null });
  }

  /** Ends with a call that moves nothing, which tells support persons that the phone is up to date. */
  async function exchangeUntilLevel(): Promise<SyncReply> {
    let room = FIRST_BATCH_BYTES;
    for (;;) {
      const { key, since } = await readCursor(workspace);
      const changes = await database.read((db) => nextBatch(db, room));
      const reply = await call(
        calls.sync({
          since,
          changes,
          tz: services.system.region().tz,
          reminders: state.getState().reminders ?? undefined,
        })
      );
      await store(reply);
      const hasMoved = reply.cursor !== since;
      if (hasMoved) await writeCursor(workspace, { key, since: reply.cursor });
      countFirstPull(reply);
      if (changes.length > 0) room = Math.min(room * 2, LARGEST_BATCH_BYTES);
      else if (!hasMoved && !reply.more) return reply;
    }
  }

  /** Answers whether there was a page to take. */
  async function takePageAgain(): Promise<boolean> {
    const pull = await database.read(readSecondPull);
    if (!pull) return false;
    const reply = await call(calls.sync({ since: pull.since, changes: [] }));
    await store(reply);
    await database.write((db) => advanceSecondPull(db, pull, reply));
    return true;
  }

  return async () => {
    await sendAccountChanges(workspace);
    do {
      const { accountUpdatedAt } = await exchangeUntilLevel();
      await refreshPeople(workspace, accountUpdatedAt);
    } while (await takePageAgain());
  };
}
