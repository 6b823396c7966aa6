import { tokensSchema } from "@picture-steps/core/api/auth";
import type { TokenStore } from "../storage";
import { keychain } from "./keychain";

/** One entry holds both tokens, so that a pair is never half written. */
const KEY = "tokens";

export const tokens: TokenStore = {
  async read() {
    const saved = await keychain.getItem(KEY);
    return saved === null ? null : tokensSchema.parse(JSON.parse(saved));
  },
  write: (pair) => keychain.setItem(KEY, JSON.stringify(pair)),
  clear: () => keychain.removeItem(KEY),
};
