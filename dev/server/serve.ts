import { createServer } from "node:http";
import { buildServer } from "@picture-steps/server/app";
import { createTokenService } from "@picture-steps/server/auth/tokens";
import type {
  App,
  Context,
  ServerOptions,
} from "@picture-steps/server/context";
import { openDatabase } from "@picture-steps/server/db/connection";
import express from "express";
import { listen } from "./listen";
import { createOpenIdProvider } from "./openid-provider";
import type { Storage } from "./storage";

const jwtSecret = "This secret guards nothing but test logins";
const POOL_SIZE = 4;

type ServeOptions = Pick<ServerOptions, "mailer" | "corsOrigins" | "logger"> & {
  storage: Storage;
  host: string;
  port: number;
  /** The exported app, to serve beside the API. */
  appDir?: string;
  /** The stand-in lets anyone be anyone, so it is for loopback only. */
  withGoogle: boolean;
};

export type DevServer = Pick<Context, "db" | "tokens"> & {
  url: string;
  api: App;
  close: () => Promise<void>;
};

/** The real API, with sign-up open. */
export async function serve({
  storage: { databaseUrl, mediaDir },
  host,
  port,
  appDir,
  withGoogle,
  ...options
}: ServeOptions): Promise<DevServer> {
  const site = express();
  const http = createServer(site);
  const url = `http://${host}:${await listen(http, host, port)}`;

  const db = await openDatabase(databaseUrl, POOL_SIZE);
  const provider =
    withGoogle ? await createOpenIdProvider(`${url}/openid`) : null;
  const api = await buildServer({
    db,
    mediaDir,
    jwtSecret,
    google: provider?.google ?? null,
    signUpOpen: true,
    ...options,
  });
  await api.ready();

  // These bypass the API's security headers, which would break the sign-in pop-up.
  if (provider) site.use("/openid", provider.routes);
  if (appDir) site.use(express.static(appDir));
  site.use((request, reply) => api.routing(request, reply));

  return {
    url,
    api,
    db,
    tokens: await createTokenService(jwtSecret),
    async close() {
      http.close().closeAllConnections();
      await api.close();
      await db.$client.end();
    },
  };
}
