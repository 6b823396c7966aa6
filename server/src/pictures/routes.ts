import { fastifyMultipart } from "@fastify/multipart";
import { uploadedPictureSchema } from "@picture-steps/core/api/pictures";
import * as field from "@picture-steps/core/fields";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { mayAccess } from "../accounts/links";
import { forbidden } from "../accounts/relation";
import type { App, Context } from "../context";
import { ApiError } from "../errors";
import { communityKey, hasFile, loadFile, ownedKey } from "./media-files";
import { storeUpload } from "./store-upload";
import { formLimits, receiveUpload } from "./upload-form";

export function pictureRoutes(app: App, context: Context): void {
  const { db, mediaDir } = context;
  app.register(fastifyMultipart, { limits: formLimits });

  async function jpegReply(reply: FastifyReply, key: string): Promise<Buffer> {
    if (!hasFile(mediaDir, key))
      throw new ApiError("not_found", "There is no such picture");
    // A cached copy would outlive the access that fetched it. The app keeps its own.
    reply.type("image/jpeg").header("cache-control", "private, no-store");
    return loadFile(mediaDir, key);
  }

  app.post(
    "/pictures",
    {
      schema: {
        summary: "Upload a picture",
        description:
          "A multipart form with `id`, `ownerId` and then `file`: a JPEG, PNG or WebP. A repeat gives the same reply and keeps the first bytes.",
        response: { 200: uploadedPictureSchema },
      },
    },
    async (request) =>
      storeUpload(
        context,
        request.caller.accountId,
        await receiveUpload(request)
      )
  );

  app.get(
    `/media/${ownedKey(":ownerId", ":id")}`,
    {
      schema: {
        summary: "Download an account's picture",
        description: "A JPEG, for its owner and linked support persons.",
        params: z.object({ ownerId: field.id, id: field.id }),
      },
    },
    async ({ caller, params }, reply) => {
      if (!(await mayAccess(db, caller.accountId, params.ownerId)))
        throw forbidden();
      return jpegReply(reply, ownedKey(params.ownerId, params.id));
    }
  );

  app.get(
    `/media/${communityKey(":id")}`,
    {
      schema: {
        summary: "Download a community photo",
        description: "A JPEG, also after the photo is withdrawn.",
        params: z.object({ id: field.id }),
      },
    },
    ({ params }, reply) => jpegReply(reply, communityKey(params.id))
  );
}
