import type { AccountChange } from "@picture-steps/core/api/accounts";
import { createStore } from "zustand/vanilla";
import { queueAccountChange, type People } from "@/db/accounts";
import type { Database } from "@/db/database";
import type { Editor } from "@/db/records";
import { abandonLeftRuns } from "@/db/runs";
import { hasCode } from "@/services/api/http";
import { createCaller, type SignInEnd } from "@/services/api/signed-in";
import type { Reminders } from "@/services/notifications";
import type { Services } from "@/services/services";
import { oneAtATime } from "@/utils/one-at-a-time";
import { readCursor } from "./cursor";
import { publishPeople } from "./people";
import { createPictureSync } from "./picture-sync";
import { createRecordExchange } from "./record-exchange";
import { createReminders } from "./reminders";
import { readSettings, settingsKey, type Settings } from "./settings";
import type { Subject, Workspace, WorkspaceState } from "./workspace";

const affectingReminders: Subject[] = ["event", "run", "mark"];

type ChangeListener = (subjects: Subject[]) => void;

/** One account's data on this phone, with everything that keeps it current. */
export type Planner = Workspace & {
  /** New each time that an account is opened. */
  id: string;
  reminders: Reminders;
  /** The one way to edit: SQLite first, then the screens, the reminders and the server. */
  save: <T>(work: (editor: Editor) => Promise<T>) => Promise<T>;
  changeAccount: (id: string, change: AccountChange) => Promise<void>;
  changeSettings: (change: Partial<Settings>) => Promise<void>;
  /** Exchanges records and tops up the reminders. How it went is in `state.connection`. */
  sync: () => Promise<void>;
  /** Waits for the work under way, pictures included. */
  idle: () => Promise<void>;
  onChange: (listener: ChangeListener) => () => void;
  close: () => Promise<void>;
};

export async function createPlanner(
  services: Services,
  database: Database,
  people: People,
  onSignInEnd: (end: SignInEnd) => void
): Promise<Planner> {
  const { system, keyValues } = services;
  const accountId = people.account.id;
  const closing = new AbortController();
  const listeners = new Set<ChangeListener>();
  const { since } = await readCursor({ accountId, services, database });
  const initial: WorkspaceState = {
    ...people,
    settings: await readSettings(keyValues, accountId),
    reminders: null,
    galleryAllowed: true,
    connection: "ok",
    firstPull: since === null ? 0 : null,
  };
  const state = createStore(() => initial);
  const workspace: Workspace = {
    accountId,
    services,
    database,
    state,
    folder: services.pictureFolder(accountId),
    call: createCaller(services, accountId, closing.signal, onSignInEnd),
    closing: closing.signal,
    changed,
  };
  const reminders = createReminders(workspace);
  const pictures = createPictureSync(workspace);
  const exchangeRecords = createRecordExchange(workspace);

  function topUpReminders(): Promise<void> {
    return reminders
      .rescheduleWindow()
      .catch(() =>
        state.setState({ reminders: { allowed: false, runOutAt: null } })
      );
  }

  function changed(subjects: Subject[]): void {
    if (subjects.length === 0) return;
    listeners.forEach((listener) => listener(subjects));
    pictures.notice(subjects);
    if (subjects.some((subject) => affectingReminders.includes(subject)))
      void topUpReminders();
  }

  async function save<T>(work: (editor: Editor) => Promise<T>): Promise<T> {
    const written: Editor["written"] = new Set();
    const result = await database.write((db) =>
      work({ db, accountId, now: system.now(), newId: system.newId, written })
    );
    if (written.size > 0) {
      changed([...written, "outbox"]);
      void syncing.run();
    }
    return result;
  }

  const syncing = oneAtATime(async () => {
    if (closing.signal.aborted) return;
    try {
      await exchangeRecords();
      // Only now is it known that no other device went on with them.
      await save(abandonLeftRuns);
      state.setState({ connection: "ok" });
    } catch (error) {
      state.setState({
        connection:
          hasCode(error, "unreachable", "unavailable") ? "offline" : "failed",
      });
    }
    if (closing.signal.aborted) return;
    void pictures.run();
    await topUpReminders();
  });

  async function idle(): Promise<void> {
    await syncing.idle();
    await pictures.idle();
    await reminders.idle();
  }

  return {
    ...workspace,
    id: system.newId(),
    reminders: { ...reminders, rescheduleWindow: topUpReminders },
    save,
    async changeAccount(id, change) {
      await database.write((db) => queueAccountChange(db, id, change));
      await publishPeople(workspace);
      void syncing.run();
    },
    async changeSettings(change) {
      const settings = { ...state.getState().settings, ...change };
      state.setState({ settings });
      void topUpReminders();
      void syncing.run();
      await keyValues.setItem(settingsKey(accountId), JSON.stringify(settings));
    },
    sync: syncing.run,
    idle,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      closing.abort();
      await idle();
      await database.close();
    },
  };
}
