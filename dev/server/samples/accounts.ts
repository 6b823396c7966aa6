import { dayIn } from "@picture-steps/core/zones";
import { createAccount } from "@picture-steps/server/accounts/accounts";
import { addLink } from "@picture-steps/server/accounts/links";
import type { AccountRow } from "@picture-steps/server/db/schema/accounts";
import { compact } from "es-toolkit";
import { signInScriptedPhone } from "../scripted-phone";
import type { DevServer } from "../serve";
import { historyOf } from "./history";
import { planActivity } from "./plans";
import { priyasWeek, samsWeek, tomsWeek, type Activity } from "./weeks";

export const password = "picture-steps";

export const logins = {
  sam: { email: "sam@example.org", about: "a user with a week of routines" },
  maria: {
    email: "maria@example.org",
    about: "a support person for Sam, Priya and Tom",
  },
  priya: { email: "priya@example.org", about: "a user who needs attention" },
  alex: { email: "alex@example.org", about: "a new, empty account" },
};

type Samples = Record<keyof typeof logins | "tom", AccountRow>;

type Client = {
  account: { displayName: string; email?: string; simpleView?: boolean };
  week: Activity[];
  doneShare: number;
  phoneName: string;
  remindersAllowed: boolean;
};

/** Adds the sample people, with their history up to `now`. */
export async function addSamples(
  server: DevServer,
  now: number,
  tz: string
): Promise<Samples> {
  const { db } = server;
  const maria = await createAccount(db, {
    role: "support",
    displayName: "Maria",
    email: logins.maria.email,
    password,
    // From the range that is kept free for fiction.
    phoneNumber: "+44 7700 900123",
  });
  const mariasPhone = await signInScriptedPhone(server, maria, "Galaxy Tab A9");

  async function addClient({
    account,
    week,
    doneShare,
    phoneName,
    remindersAllowed,
  }: Client): Promise<AccountRow> {
    const client = await createAccount(db, {
      ...account,
      role: "user",
      password: account.email && password,
    });
    await addLink(db, maria.id, client.id);

    const plans = week.map((activity) =>
      planActivity(client, activity, dayIn(now, tz), tz)
    );
    await mariasPhone.sync(
      plans.flatMap(({ event, instruction, survey }) =>
        compact([instruction, survey, event])
      ),
      { tz }
    );
    const phone = await signInScriptedPhone(server, client, phoneName);
    await phone.sync(
      plans.flatMap((plan) => historyOf(plan, doneShare, now)),
      { tz, reminders: { allowed: remindersAllowed, runOutAt: null } }
    );
    return client;
  }

  return {
    maria,
    sam: await addClient({
      account: { displayName: "Sam", email: logins.sam.email },
      week: samsWeek,
      doneShare: 0.92,
      phoneName: "Pixel 8a",
      remindersAllowed: true,
    }),
    priya: await addClient({
      account: { displayName: "Priya", email: logins.priya.email },
      week: priyasWeek,
      doneShare: 0.55,
      phoneName: "iPhone 13",
      remindersAllowed: false,
    }),
    tom: await addClient({
      account: { displayName: "Tom", simpleView: true },
      week: tomsWeek,
      doneShare: 1,
      phoneName: "iPad",
      remindersAllowed: true,
    }),
    alex: await createAccount(db, {
      role: "user",
      displayName: "Alex",
      email: logins.alex.email,
      password,
    }),
  };
}
