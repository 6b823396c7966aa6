import type { KeyValueStore } from "@/services/storage";

const defaults = {
  reminderSound: true,
  communityPhotos: true,
  readAloud: false,
};

/** The choices that belong to one account on this phone. */
export type Settings = typeof defaults;

export function settingsKey(accountId: string): string {
  return `settings/${accountId}`;
}

export async function readSettings(
  keyValues: KeyValueStore,
  accountId: string
): Promise<Settings> {
  const stored = await keyValues.getItem(settingsKey(accountId));
  return { ...defaults, ...JSON.parse(stored ?? "{}") };
}
