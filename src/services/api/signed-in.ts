import type { Tokens } from "@picture-steps/core/api/auth";
import { MINUTE, SECOND } from "@picture-steps/core/days";
import { Mutex } from "async-mutex";
import { jwtDecode } from "jwt-decode";
import type { Services } from "../services";
import { ApiError, hasCode, send, type Call } from "./http";

export type Caller = <T>(call: Call<T>) => Promise<T>;

/** `expired` keeps the phone's data. `removed` was done on purpose from elsewhere, and clears it. */
export type SignInEnd = "expired" | "removed";

export function accountIdOf({ accessToken }: Tokens): string {
  return jwtDecode<{ sub: string }>(accessToken).sub;
}

function expiresAt({ accessToken }: Tokens): number {
  return jwtDecode<{ exp: number }>(accessToken).exp * SECOND;
}

/** Sends calls as one account, refreshing its tokens at most once for each. */
export function createCaller(
  services: Services,
  accountId: string,
  closing: AbortSignal,
  onEnd: (end: SignInEnd) => void
): Caller {
  const refreshing = new Mutex();

  async function currentTokens(): Promise<Tokens> {
    const tokens = await services.tokens.read();
    if (tokens && accountIdOf(tokens) === accountId) return tokens;
    throw new ApiError("not_signed_in", "This account is not signed in");
  }

  function refresh(stale: Tokens): Promise<Tokens> {
    return refreshing.runExclusive(async () => {
      const { refreshToken, accessToken } = await currentTokens();
      if (refreshToken !== stale.refreshToken)
        return { refreshToken, accessToken };
      const call = {
        method: "POST",
        path: "/auth/refresh",
        json: { refreshToken },
      } as const;
      const tokens = await send<Tokens>(services, call, undefined, closing);
      if (!closing.aborted) await services.tokens.write(tokens);
      return tokens;
    });
  }

  async function sendSignedIn<T>(call: Call<T>): Promise<T> {
    const tokens = await currentTokens();
    if (expiresAt(tokens) - services.system.now() > MINUTE) {
      try {
        return await send(services, call, tokens.accessToken, closing);
      } catch (error) {
        if (!hasCode(error, "not_signed_in")) throw error;
      }
    }
    return send(services, call, (await refresh(tokens)).accessToken, closing);
  }

  return (call) =>
    sendSignedIn(call).catch((error: unknown) => {
      if (!closing.aborted) {
        if (hasCode(error, "phone_signed_out")) onEnd("removed");
        if (hasCode(error, "not_signed_in", "account_disabled"))
          onEnd("expired");
      }
      throw error;
    });
}
