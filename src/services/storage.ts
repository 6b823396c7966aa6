import type { Tokens } from "@picture-steps/core/api/auth";

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement. Each row is an array of its columns. */
  query: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  close: () => Promise<void>;
};

export type DatabaseFiles = {
  open: (name: string) => Promise<SqlConnection>;
  remove: (name: string) => Promise<void>;
};

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type TokenStore = {
  /** A throw means "try later", as on a locked phone; only null means signed out. */
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
};
