import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { GoogleVerifier } from "./auth/google";
import type { TokenService } from "./auth/tokens";
import type { Database } from "./db/connection";
import type { LogOptions } from "./http/logging";

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void> };

export type GoogleOptions = {
  issuers: string[];
  jwksUrl: string;
  clientIds: string[];
};

export type ServerOptions = {
  db: Database;
  jwtSecret: string;
  mediaDir: string;
  signUpOpen: boolean;
  mailer: Mailer | null;
  google: GoogleOptions | null;
  /** Web origins that may call the API. Phones need none. */
  corsOrigins?: string[];
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  logger?: LogOptions;
};

/** What every group of routes is handed. */
export type Context = ServerOptions & {
  tokens: TokenService;
  verifyGoogle: GoogleVerifier;
};

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
