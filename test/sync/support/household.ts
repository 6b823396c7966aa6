import { readOwnerRecords } from "@picture-steps/server/sync/store";
import { test as base } from "vitest";
import { startServer, type TestServer } from "../../server/harness";
import { createPhone, type Phone } from "./phone";

/** A user, their support person and a synced phone for each, all made only for the tests that name them. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: "file" },
  ],
  async openPhone({ server }, provide) {
    const phones: Phone[] = [];
    await provide(async (account, on: TestServer = server) => {
      const phone = createPhone(on);
      phones.push(phone);
      phone.device.notifications.permission = "granted";
      await phone.restart();
      await phone.signIn(account);
      await phone.sync();
      return phone;
    });
    phones.forEach(({ device }) => device.kill());
  },
  user: async ({ server }, provide) => provide(await server.addAccount()),
  async carer({ server, user }, provide) {
    const carer = await server.addAccount({
      role: "support",
      displayName: "Maria",
    });
    await server.link(carer, user);
    await provide(carer);
  },
  phone: async ({ openPhone, user }, provide) => provide(await openPhone(user)),
  tablet: async ({ openPhone, user }, provide) =>
    provide(await openPhone(user)),
  carerPhone: async ({ openPhone, carer }, provide) =>
    provide(await openPhone(carer)),
});

export async function onServer(
  { db }: TestServer,
  owner: { id: string },
  type: string
) {
  const all = await readOwnerRecords(db, owner.id);
  return all.filter((item) => item.type === type).map(({ record }) => record);
}

/** Syncs each phone in turn. */
export async function sync(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}
