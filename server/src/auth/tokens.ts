import { randomUUID, subtle } from "node:crypto";
import type { Tokens } from "@picture-steps/core/api/auth";
import { SECOND } from "@picture-steps/core/days";
import { jwtVerify, SignJWT } from "jose";
import { FifoMap } from "toad-cache";
import { ApiError } from "../errors";

export type Caller = { accountId: string; phoneId: string };

type Claims = Caller & { generation: number };
type Verified = Claims & { expiresAt: number };

/** Signs and checks tokens. Whether their sign-in still stands is the database's to say. */
export type TokenService = {
  issue(claims: Claims): Promise<Tokens>;
  verifyAccess(token: string): Promise<Caller>;
  verifyRefresh(token: string): Promise<Claims>;
};

type Kind = { typ: string; lifetime: string };

const access: Kind = { typ: "at+jwt", lifetime: "1 hour" };
const refresh: Kind = { typ: "rt+jwt", lifetime: "1 year" };

export function notSignedIn(): ApiError {
  return new ApiError("not_signed_in", "Sign in to continue");
}

export async function createTokenService(
  secret: string
): Promise<TokenService> {
  const key = await subtle.importKey(
    "raw",
    Buffer.from(secret),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"]
  );

  function sign({ typ, lifetime }: Kind, claims: Claims): Promise<string> {
    return new SignJWT({ sid: claims.phoneId, gen: claims.generation })
      .setProtectedHeader({ alg: "HS256", typ })
      .setSubject(claims.accountId)
      .setJti(randomUUID())
      .setIssuedAt()
      .setExpirationTime(lifetime)
      .sign(key);
  }

  async function verify({ typ }: Kind, token: string): Promise<Verified> {
    try {
      const { payload } = await jwtVerify<{
        sub: string;
        sid: string;
        gen: number;
        exp: number;
      }>(token, key, { algorithms: ["HS256"], typ });
      return {
        accountId: payload.sub,
        phoneId: payload.sid,
        generation: payload.gen,
        expiresAt: payload.exp * SECOND,
      };
    } catch {
      throw notSignedIn();
    }
  }

  // Checking a signature costs about as much as the rest of a poll.
  const verified = new FifoMap<Verified>(20_000);

  async function verifyAccess(token: string): Promise<Caller> {
    const known = verified.get(token);
    if (known && known.expiresAt > Date.now()) return known;
    const caller = await verify(access, token);
    verified.set(token, caller);
    return caller;
  }

  return {
    issue: async (claims) => ({
      accessToken: await sign(access, claims),
      refreshToken: await sign(refresh, claims),
    }),
    verifyAccess,
    verifyRefresh: (token) => verify(refresh, token),
  };
}
