import { test as base, expect } from "@playwright/test";
import { memoize } from "es-toolkit";
import {
  createTemporaryStorage,
  prepareStorage,
  type Storage,
} from "../../../dev/server/storage";
import { startPhone, type Phone, type PhoneOptions } from "./phone";
import { startServer, type Server } from "./server";

type TestFixtures = {
  /** Off by default, because every phone downloads them all. */
  starterPhotos: boolean;
  server: Server;
  /** Without an account, the phone stays at the sign-in screen. */
  openPhone: (
    account?: { email: string | null } | null,
    options?: PhoneOptions
  ) => Promise<Phone>;
};

type WorkerFixtures = {
  preparedStorage: (starterPhotos: boolean) => Promise<Storage>;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  starterPhotos: [false, { option: true }],

  preparedStorage: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const removals: (() => Promise<void>)[] = [];
      await provide(
        memoize(async (starterPhotos: boolean) => {
          const storage = await createTemporaryStorage();
          removals.push(storage.remove);
          await prepareStorage(storage, { starterPhotos });
          return storage;
        })
      );
      for (const remove of removals) await remove();
    },
    { scope: "worker" },
  ],

  async server({ preparedStorage, starterPhotos }, provide) {
    const server = await startServer(await preparedStorage(starterPhotos));
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (account, options) => {
      const phone = await startPhone(browser, server, options);
      phones.push(phone);
      if (account) await phone.signIn(account);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(
      phones.flatMap(({ problems }) => problems),
      "page errors, console warnings and server faults"
    ).toEqual([]);
  },
});

export { expect };
