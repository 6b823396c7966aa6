import type { ReminderReport } from "@picture-steps/core/api/sync";
import type { StoreApi } from "zustand/vanilla";
import type { People } from "@/db/accounts";
import type { Database } from "@/db/database";
import type { RecordSubject } from "@/db/records";
import type { Caller } from "@/services/api/signed-in";
import type { PictureFolder } from "@/services/pictures";
import type { Services } from "@/services/services";
import type { Settings } from "./settings";

/** A kind of stored data that screens read. */
export type Subject = RecordSubject | "community" | "outbox" | "links";

export type WorkspaceState = People & {
  settings: Settings;
  /** Null until the reminders have been scheduled once. */
  reminders: ReminderReport | null;
  galleryAllowed: boolean;
  /** How the last exchange with the server ended. */
  connection: "ok" | "offline" | "failed";
  /** How many records have come so far, while a new phone gets its calendar. */
  firstPull: number | null;
};

/** What the sync jobs of one account share. */
export type Workspace = {
  accountId: string;
  services: Services;
  database: Database;
  folder: PictureFolder;
  call: Caller;
  state: StoreApi<WorkspaceState>;
  closing: AbortSignal;
  /** Refreshes the screens, and the reminders where they are affected. */
  changed: (subjects: Subject[]) => void;
};
