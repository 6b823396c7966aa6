import { randomUUID } from "node:crypto";
import type {
  ReceivedChange,
  SentChange,
  SyncReply,
  SyncRequest,
} from "@picture-steps/core/api/sync";
import { limits } from "@picture-steps/core/limits";
import type { TypedRecord } from "@picture-steps/core/records";
import { startSignIn } from "@picture-steps/server/auth/sign-ins";
import {
  phones,
  type AccountRow,
} from "@picture-steps/server/db/schema/accounts";
import { eq } from "drizzle-orm";
import type { DevServer } from "./serve";

type Method = "GET" | "POST" | "PATCH" | "DELETE";
type Report = Pick<SyncRequest, "tz" | "reminders">;

export type ScriptedPhone = {
  /** Answers with the reply's JSON, and throws unless the call succeeds. */
  request: <T>(method: Method, url: string, payload?: object) => Promise<T>;
  /** Sends edits, and answers with every record that the account may hold. */
  sync: (edits?: TypedRecord[], report?: Report) => Promise<TypedRecord[]>;
  /** Takes the phone off the account, as if it had never signed in. */
  remove: () => Promise<void>;
};

/** A signed-in phone without a screen, which reads and writes through the API. */
export async function signInScriptedPhone(
  server: DevServer,
  account: AccountRow,
  phoneName?: string
): Promise<ScriptedPhone> {
  const { accessToken } = await startSignIn(server, account, phoneName);
  const headers = { authorization: `Bearer ${accessToken}` };
  const held = new Map<string, ReceivedChange>();
  const keyOf = ({ type, record }: TypedRecord): string =>
    `${type}/${record.id}`;
  let since: string | null = null;

  const request: ScriptedPhone["request"] = async (method, url, payload) => {
    const reply = await server.api.inject({ method, url, payload, headers });
    if (reply.statusCode >= 300)
      throw new Error(`${method} ${url}: ${reply.body}`);
    return JSON.parse(reply.body || "null");
  };

  /** Goes on until the cursor rests, so that the server knows the phone to be up to date. */
  async function exchange(
    unsent: SentChange[],
    report?: Report
  ): Promise<void> {
    let moved: boolean;
    do {
      const changes = unsent.splice(0, limits.changesPerRequest);
      const reply = await request<SyncReply>("POST", "/sync", {
        since,
        changes,
        ...report,
      });
      const refused = reply.results.find(({ status }) => status !== "applied");
      if (refused)
        throw new Error(`Not saved: ${refused.message ?? refused.status}`);
      for (const change of reply.changes) held.set(keyOf(change), change);
      moved = since !== reply.cursor;
      since = reply.cursor;
    } while (moved || unsent.length > 0);
  }

  return {
    request,
    async sync(edits = [], report) {
      // Pulling first puts each edit on its record's current rev.
      await exchange([]);
      await exchange(
        edits.map((edit) => ({
          ...edit,
          rev: randomUUID(),
          baseRev: held.get(keyOf(edit))?.rev ?? null,
        })),
        report
      );
      return [...held.values()];
    },
    async remove() {
      const { phoneId } = await server.tokens.verifyAccess(accessToken);
      await server.db.delete(phones).where(eq(phones.id, phoneId));
    },
  };
}
