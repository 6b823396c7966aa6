import type { Account } from "@picture-steps/core/api/accounts";
import type { SignInRequest } from "@picture-steps/core/api/auth";
import { limits } from "@picture-steps/core/limits";
import { Mutex } from "async-mutex";
import { memoize, noop } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { countAllUnsent, readPeople, storeOwnAccount } from "@/db/accounts";
import { openDatabase } from "@/db/database";
import { listEditorDrafts } from "@/db/drafts";
import { removeMeta } from "@/db/meta";
import { calls } from "@/services/api/calls";
import { send } from "@/services/api/http";
import type { SignInEnd } from "@/services/api/signed-in";
import type { Services } from "@/services/services";
import { cursorKey } from "./cursor";
import { createPlanner, type Planner } from "./planner";
import { settingsKey } from "./settings";

const ACCOUNT_KEY = "account";
/** Names the account whose data is being removed, so that a restart finishes the job. */
const ERASING_KEY = "erasing";

export type SessionState = {
  /** `expired` keeps its planner, so that reminders still ring and open. `removed` was signed out from elsewhere. */
  phase:
    "starting" | "failed" | "signedOut" | "removed" | "expired" | "signedIn";
  planner: Planner | null;
  actions: {
    /** Opens the account that was last signed in. Does nothing once that has worked. */
    start: () => Promise<void>;
    signIn: (request: SignInRequest) => Promise<void>;
    signOut: () => Promise<void>;
  };
};

function databaseName(accountId: string): string {
  return `${accountId}.db`;
}

function createSession(services: Services): StoreApi<SessionState> {
  const { keyValues, tokens, notifier, databases, background, system } =
    services;
  const turns = new Mutex();

  async function open(
    accountId: string,
    fetched?: Account
  ): Promise<Planner | null> {
    const database = await openDatabase(
      await databases.open(databaseName(accountId))
    );
    let planner: Planner | null = null;
    try {
      if (fetched) {
        await database.write(async (db) => {
          await storeOwnAccount(db, fetched);
          await removeMeta(db, "communityCheckedAt");
        });
      }
      const people = await database.read((db) => readPeople(db, accountId));
      planner =
        people &&
        (await createPlanner(
          services,
          database,
          people,
          (end) => void endSignIn(planner, end)
        ));
      planner?.state.subscribe(({ connection }, before) => {
        if (connection === "ok" && before.connection !== "ok") resume();
      });
      return planner;
    } finally {
      if (!planner) await database.close();
    }
  }

  async function erase(accountId: string): Promise<void> {
    await notifier.clear();
    await tokens.clear();
    await databases.remove(databaseName(accountId));
    await services.pictureFolder(accountId).removeAll();
    for (const key of [
      cursorKey(accountId),
      settingsKey(accountId),
      ACCOUNT_KEY,
      ERASING_KEY,
    ]) {
      await keyValues.removeItem(key);
    }
  }

  /** An earlier account's data stays only if it holds work, for when that account signs in again. */
  async function eraseUnlessNeeded(accountId: string): Promise<void> {
    const database = await openDatabase(
      await databases.open(databaseName(accountId))
    );
    const holdsWork = await database
      .read(
        async (db) =>
          (await countAllUnsent(db)) > 0 ||
          (await listEditorDrafts(db)).length > 0
      )
      .finally(() => database.close());
    if (holdsWork) return;
    await keyValues.setItem(ERASING_KEY, accountId).catch(noop);
    await erase(accountId);
  }

  async function leave(
    planner: Planner,
    phase: "signedOut" | "removed"
  ): Promise<void> {
    // A full disk must not keep the data from being removed.
    await keyValues.setItem(ERASING_KEY, planner.accountId).catch(noop);
    session.setState({ phase, planner: null });
    await planner.close();
    await erase(planner.accountId);
    background.stop().catch(noop);
  }

  function endSignIn(planner: Planner | null, end: SignInEnd): Promise<void> {
    return turns.runExclusive(async () => {
      if (!planner || planner !== session.getState().planner) return;
      if (end === "removed") await leave(planner, end).catch(noop);
      else session.setState({ phase: end });
    });
  }

  /** An account that was turned off and on again goes on unaided, since a client may have no password. */
  function resume(): void {
    if (session.getState().phase === "expired")
      session.setState({ phase: "signedIn" });
  }

  async function start(): Promise<void> {
    if (!["starting", "failed"].includes(session.getState().phase)) return;
    try {
      const erasing = await keyValues.getItem(ERASING_KEY);
      if (erasing) {
        await erase(erasing);
        background.stop().catch(noop);
      }
      const accountId = await keyValues.getItem(ACCOUNT_KEY);
      const planner = accountId ? await open(accountId) : null;
      // Tokens and reminders can outlive a reinstall.
      if (!planner) await Promise.all([tokens.clear(), notifier.clear()]);
      session.setState({ phase: planner ? "signedIn" : "signedOut", planner });
    } catch {
      session.setState({ phase: "failed" });
    }
  }

  async function signIn(request: SignInRequest): Promise<void> {
    const phoneName =
      system.phoneName ?
        [...system.phoneName].slice(0, limits.displayName).join("")
      : undefined;
    const fresh = await send(services, calls.signIn(request, phoneName));
    const account = await send(services, calls.account(), fresh.accessToken);
    const previous = session.getState().planner;
    try {
      await previous?.close();
      if (previous?.accountId !== account.id) await notifier.clear();
      if (previous && previous.accountId !== account.id)
        await eraseUnlessNeeded(previous.accountId);
      await tokens.write(fresh);
      await keyValues.setItem(ACCOUNT_KEY, account.id);
      session.setState({
        phase: "signedIn",
        planner: await open(account.id, account),
      });
    } catch {
      session.setState({ phase: "failed", planner: null });
    }
  }

  async function signOut(): Promise<void> {
    const { planner } = session.getState();
    if (!planner) return;
    // Signing out must work offline too.
    await planner.call(calls.signOut()).catch(noop);
    await leave(planner, "signedOut");
  }

  const session = createStore<SessionState>(() => ({
    phase: "starting",
    planner: null,
    actions: {
      start: () => turns.runExclusive(start),
      signIn: (request) => turns.runExclusive(() => signIn(request)),
      signOut: () => turns.runExclusive(signOut),
    },
  }));
  return session;
}

/** The screens and the background job share one session, and so one database connection. */
export const sessionOf = memoize(createSession);
