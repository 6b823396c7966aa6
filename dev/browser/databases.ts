import { uniq } from "es-toolkit";
import type { DatabaseFiles } from "@/services/storage";

const KEY = "dev.databases";
/** SQLite in the browser has room for six files, journals included. */
const MOST_DATABASES = 4;

/** Makes room for a database by removing the one that was opened longest ago. */
export function withFileLimit(files: DatabaseFiles): DatabaseFiles {
  const recent = (): string[] => JSON.parse(localStorage.getItem(KEY) ?? "[]");
  const remember = (names: string[]): void =>
    localStorage.setItem(KEY, JSON.stringify(names));

  async function remove(name: string): Promise<void> {
    await files.remove(name);
    remember(recent().filter((other) => other !== name));
  }

  return {
    remove,
    async open(name) {
      remember(uniq([name, ...recent()]));
      for (const old of recent().slice(MOST_DATABASES)) await remove(old);
      return files.open(name);
    },
  };
}
