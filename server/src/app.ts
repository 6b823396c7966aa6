import { fastifyCors } from "@fastify/cors";
import { fastifyHelmet } from "@fastify/helmet";
import { MINUTE } from "@picture-steps/core/days";
import { fastify, LogController } from "fastify";
import {
  serializerCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { z } from "zod";
import { linkRoutes } from "./accounts/link-routes";
import { phoneRoutes } from "./accounts/phone-routes";
import { accountRoutes } from "./accounts/routes";
import { requireSignIn } from "./auth/authenticate";
import { createGoogleVerifier } from "./auth/google";
import { mailedCodeRoutes } from "./auth/mailed-code-routes";
import { authRoutes } from "./auth/routes";
import { sweepHourly } from "./auth/sweep";
import { createTokenService } from "./auth/tokens";
import { communityRoutes } from "./community/routes";
import type { App, Context, ServerOptions } from "./context";
import { ApiError, describeInvalid } from "./errors";
import { exportRoutes } from "./export/routes";
import { replyWithError } from "./http/error-reply";
import { privateLogger } from "./http/logging";
import { statusRoutes } from "./http/status-routes";
import { pictureRoutes } from "./pictures/routes";
import { syncRoutes } from "./sync/routes";

/** Each group has a scope of its own, so the plugins that it registers reach no other. */
const routeGroups: ((app: App, context: Context) => void | Promise<void>)[] = [
  statusRoutes,
  authRoutes,
  mailedCodeRoutes,
  accountRoutes,
  linkRoutes,
  phoneRoutes,
  syncRoutes,
  pictureRoutes,
  communityRoutes,
  exportRoutes,
];

/** Builds the API on a migrated database, which stays the caller's to close. */
export async function buildServer(options: ServerOptions): Promise<App> {
  const context = {
    ...options,
    tokens: await createTokenService(options.jwtSecret),
    verifyGoogle: createGoogleVerifier(options.google),
  };
  const app = fastify({
    logger: options.logger && privateLogger(options.logger),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    // Fastify would wait for the rest of a stalled upload for ever.
    requestTimeout: 5 * MINUTE,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ?
        { error: new ApiError("bad_request", describeInvalid(error)) }
      : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "There is no such route");
  });

  app.register(fastifyHelmet);
  if (options.corsOrigins) {
    app.register(fastifyCors, {
      origin: options.corsOrigins,
      methods: ["GET", "POST", "PATCH", "DELETE"],
      maxAge: 3600,
    });
  }
  app.register(async (api: App) => {
    requireSignIn(api, context);
    for (const routes of routeGroups)
      api.register(async (scope: App) => routes(scope, context));
  });
  sweepHourly(app, options.db);
  return app;
}
