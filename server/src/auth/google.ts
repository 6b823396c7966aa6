import * as field from "@picture-steps/core/fields";
import { limits } from "@picture-steps/core/limits";
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from "jose";
import { z } from "zod";
import type { GoogleOptions } from "../context";
import { ApiError } from "../errors";

type GooglePerson = {
  sub: string;
  /** Null unless Google runs the mailbox: any other address may have changed hands since it checked. */
  vouched: { email: string; displayName: string } | null;
};

/** Answers null for a token that is not valid, or older than `maxTokenAge`. */
export type GoogleVerifier = (
  idToken: string,
  maxTokenAge?: string
) => Promise<GooglePerson | null>;

export const googleEndpoints = {
  issuers: ["https://accounts.google.com", "accounts.google.com"],
  jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
};

const verifiedAddressSchema = z.object({
  email: field.email,
  email_verified: z.literal(true),
  hd: z.string().optional(),
  name: z.string().trim().optional(),
});

function vouchedFor(payload: unknown): GooglePerson["vouched"] {
  const { data } = verifiedAddressSchema.safeParse(payload);
  if (!data || !(data.hd || data.email.endsWith("@gmail.com"))) return null;
  const name = [...(data.name || data.email)].slice(0, limits.displayName);
  return { email: data.email, displayName: name.join("") };
}

function keysAt(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault ? error : (
          new ApiError("unavailable", "The server cannot reach Google")
        );
    });
}

export function createGoogleVerifier(
  options: GoogleOptions | null
): GoogleVerifier {
  if (!options) {
    return async () => {
      throw new ApiError("not_supported", "This server has no Google sign-in");
    };
  }
  const keys = keysAt(options.jwksUrl);
  return async (idToken, maxTokenAge) => {
    try {
      const { payload } = await jwtVerify<{ sub: string }>(idToken, keys, {
        algorithms: ["RS256"],
        issuer: options.issuers,
        audience: options.clientIds,
        requiredClaims: ["sub", "exp"],
        clockTolerance: "30 seconds",
        maxTokenAge,
      });
      return { sub: payload.sub, vouched: vouchedFor(payload) };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      return null;
    }
  };
}
