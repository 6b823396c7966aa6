import { constants } from "node:zlib";
import { fastifyCompress } from "@fastify/compress";
import {
  syncReplySchema,
  syncRequestSchema,
} from "@picture-steps/core/api/sync";
import { limits } from "@picture-steps/core/limits";
import type { z } from "zod";
import type { App, Context } from "../context";
import { exchange } from "./exchange";
import { createStandingReader } from "./standing";

export async function syncRoutes(app: App, { db }: Context): Promise<void> {
  await app.register(fastifyCompress, {
    encodings: ["gzip"],
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });

  const standingOf = createStandingReader(db);

  app.post(
    "/sync",
    {
      config: { access: "token" },
      bodyLimit: limits.requestBytes,
      schema: {
        summary: "Send changes and receive those of others",
        description:
          "[Sync](sync.md) describes the changes and how they are judged.",
        body: syncRequestSchema,
        // Only documents the reply, which is sent as ready JSON.
        response: { 200: syncReplySchema as z.ZodType },
      },
    },
    async ({ caller, body }, reply) => {
      const json = await exchange(
        db,
        caller,
        await standingOf(caller.phoneId),
        body
      );
      return reply.type("application/json").send(json);
    }
  );
}
