import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { buildServer } from "@picture-steps/server/app";
import type { FastifyInstance, RouteOptions } from "fastify";
import type { z } from "zod";
import type { TestServer } from "./harness";

type Schema = {
  summary: string;
  description?: string;
  querystring?: z.ZodType;
  body?: z.ZodType;
  response?: Record<string, z.ZodType>;
};

/** Every route that the server registers, named like "GET /account". */
export async function listRoutes({ options }: TestServer) {
  const routes: RouteOptions[] = [];
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook(
      "onRoute",
      (route) => void routes.push(route)
    );
  subscribe("fastify.initialization", watch);
  const app = await buildServer(options);
  unsubscribe("fastify.initialization", watch);
  await app.ready();
  await app.close();

  return routes
    .filter(({ method }) => method !== "HEAD")
    .map(({ method, url, config, schema }) => ({
      name: `${method} ${url}`,
      method: method as "GET" | "POST" | "PATCH" | "DELETE",
      url,
      isPublic: config?.access === "public",
      schema: schema as Schema,
    }));
}

export type Route = Awaited<ReturnType<typeof listRoutes>>[number];
