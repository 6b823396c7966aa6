import { randomUUID, subtle } from "node:crypto";
import type { Tokens } from "@picture-steps/core/api/auth";
import { jwtVerify, SignJWT } from "jose";
import { ApiError } from "../errors";

export type Caller = { accountId: string; phoneId: string };

type Claims = Caller & { generation: number };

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

  async function verify({ typ }: Kind, token: string): Promise<Claims> {
    try {
      const { payload } = await jwtVerify<{
        sub: string;
        sid: string;
        gen: number;
      }>(token, key, { algorithms: ["HS256"], typ });
      return {
        accountId: payload.sub,
        phoneId: payload.sid,
        generation: payload.gen,
      };
    } catch {
      throw notSignedIn();
    }
  }

  return {
    issue: async (claims) => ({
      accessToken: await sign(access, claims),
      refreshToken: await sign(refresh, claims),
    }),
    verifyAccess: (token) => verify(access, token),
    verifyRefresh: (token) => verify(refresh, token),
  };
}
