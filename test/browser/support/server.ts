import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import type {
  RecordOf,
  RecordType,
  TypedRecord,
} from "@picture-steps/core/records";
import {
  createAccount,
  type NewAccount,
} from "@picture-steps/server/accounts/accounts";
import { addLink } from "@picture-steps/server/accounts/links";
import type { Mail } from "@picture-steps/server/context";
import type { AccountRow } from "@picture-steps/server/db/schema/accounts";
import { addSamples, password } from "../../../dev/server/samples/accounts";
import {
  signInScriptedPhone,
  type ScriptedPhone,
} from "../../../dev/server/scripted-phone";
import { serve } from "../../../dev/server/serve";
import {
  createTemporaryStorage,
  prepareStorage,
  type Storage,
} from "../../../dev/server/storage";
import { testStart, tz } from "./time";

const root = new URL("../../..", import.meta.url);
const appDir = fileURLToPath(new URL("dev/dist", root));

/**
 * The real server and the exported app on one free port, with storage of their
 * own: a copy of `prepared`, or else a new one with the starter photos.
 */
export async function startServer(prepared?: Storage) {
  if (!existsSync(appDir)) {
    throw new Error("The app is not exported yet. Run: npm run export:browser");
  }
  const storage = await createTemporaryStorage(prepared);
  if (!prepared) await prepareStorage(storage);
  const mails: Mail[] = [];
  const server = await serve({
    storage,
    appDir,
    host: "127.0.0.1",
    port: 0,
    withGoogle: true,
    mailer: { send: async (mail) => void mails.push(mail) },
    logger: { level: "error" },
  });

  async function as<T>(
    account: AccountRow,
    work: (phone: ScriptedPhone) => Promise<T>
  ) {
    const phone = await signInScriptedPhone(server, account);
    return work(phone).finally(phone.remove);
  }

  return {
    url: server.url,
    db: server.db,
    mails,

    addAccount: (details: Partial<NewAccount> = {}) =>
      createAccount(server.db, {
        role: "user",
        displayName: "Alex",
        email: `${randomUUID().slice(0, 8)}@example.org`,
        password,
        ...details,
      }),

    addSamples: (now = testStart, zone = tz) => addSamples(server, now, zone),

    link: (support: AccountRow, user: AccountRow) =>
      addLink(server.db, support.id, user.id),

    async save(author: AccountRow, records: TypedRecord[]) {
      await as(author, (phone) => phone.sync(records));
    },

    async records<T extends RecordType>(owner: AccountRow, type: T) {
      const held = await as(owner, (phone) => phone.sync());
      return held
        .filter(
          (item) => item.type === type && item.record.ownerId === owner.id
        )
        .map(({ record }) => record as RecordOf<T>);
    },

    async addPicture(owner: AccountRow, bytes: Uint8Array<ArrayBuffer>) {
      const id = randomUUID();
      const form = new FormData();
      form.append("id", id);
      form.append("ownerId", owner.id);
      form.append("file", new Blob([bytes]));
      await as(owner, (phone) => phone.request("POST", "/pictures", form));
      return id;
    },

    signIn: (account: AccountRow, phoneName?: string) =>
      signInScriptedPhone(server, account, phoneName),

    async admin(args: string[], input = "") {
      const command = promisify(execFile)(
        process.execPath,
        ["--import", "tsx", "server/src/admin/main.ts", ...args],
        {
          cwd: root,
          env: {
            ...process.env,
            DATABASE_URL: storage.databaseUrl,
            MEDIA_DIR: storage.mediaDir,
          },
        }
      );
      command.child.stdin?.end(input);
      return (await command).stdout;
    },

    async close() {
      await server.close();
      await storage.remove();
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
