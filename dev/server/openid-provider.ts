import { fileURLToPath } from "node:url";
import type { GoogleOptions } from "@picture-steps/server/context";
import { once } from "es-toolkit";
import { Router, type Request } from "express";
import {
  Events,
  JWKStore,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
} from "oauth2-mock-server";

const signingKey = once(() => new JWKStore().generate("RS256"));

/** Plays Google at `url`, so that the real code exchange and token check run. */
export async function createOpenIdProvider(
  url: string
): Promise<{ routes: Router; google: GoogleOptions }> {
  const issuer = new OAuth2Issuer();
  issuer.url = url;
  await issuer.keys.add({ ...(await signingKey()) });

  const service = new OAuth2Service(issuer);
  const claimsByCode = new Map<string | null, object>();
  service.on(
    Events.BeforeAuthorizeRedirect,
    (redirect: MutableRedirectUri, { query }: Request) => {
      const email = String(query.email).toLowerCase();
      claimsByCode.set(redirect.url.searchParams.get("code"), {
        sub: email,
        email,
        email_verified: true,
        name: query.name,
      });
    }
  );
  service.on(
    Events.BeforeTokenSigning,
    (token: MutableToken, { body }: Request) => {
      Object.assign(token.payload, claimsByCode.get(body.code));
    }
  );

  const root = fileURLToPath(new URL(".", import.meta.url));
  return {
    routes: Router()
      .get("/choose-account", (_, reply) =>
        reply.sendFile("choose-account.html", { root })
      )
      .use(service.requestHandler),
    google: { issuers: [url], jwksUrl: `${url}/jwks`, clientIds: ["browser"] },
  };
}
