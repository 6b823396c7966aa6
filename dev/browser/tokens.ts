import type { TokenStore } from "@/services/storage";

const KEY = "dev.tokens";

export const tokens: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? "null"),
  write: async (value) => localStorage.setItem(KEY, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(KEY),
};
