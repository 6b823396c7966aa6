import type { Tokens } from "@picture-steps/core/api/auth";
import { MINUTE, SECOND } from "@picture-steps/core/days";
import { Mutex } from "async-mutex";
import { jwtDecode, type JwtPayload } from "jwt-decode";
import type { Services } from "../services";
import { ApiError, hasCode, send, type Call } from "./http";

export type Caller = <T>(call: Call<T>) => Promise<T>;

/** `expired` keeps the phone's data. `removed` was done on purpose from elsewhere, and clears it. */
export type SignInEnd = "expired" | "removed";

function claimsOf({ accessToken }: Tokens): Required<JwtPayload> {
  return jwtDecode(accessToken);
}

/** Sends calls as one account, refreshing its tokens at most once for each. */
export function createCaller(
  services: Services,
  accountId: string,
  closing: AbortSignal,
  onEnd: (end: SignInEnd) => void
): Caller {
  const refreshing = new Mutex();
  // Without this, a phone whose clock is ahead would refresh before every call.
  let clockLead = 0;

  async function currentTokens(): Promise<Tokens> {
    const tokens = await services.tokens.read();
    if (tokens && claimsOf(tokens).sub === accountId) return tokens;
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
      clockLead = services.system.now() - claimsOf(tokens).iat * SECOND;
      return tokens;
    });
  }

  async function sendSignedIn<T>(call: Call<T>): Promise<T> {
    const tokens = await currentTokens();
    const serverNow = services.system.now() - clockLead;
    if (claimsOf(tokens).exp * SECOND - serverNow > MINUTE) {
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
