import { communityPhotoSchema } from "@picture-steps/core/api/pictures";
import * as field from "@picture-steps/core/fields";
import { z } from "zod";
import type { App, Context } from "../context";
import { communityKey } from "../pictures/media-files";
import { listPhotos } from "./photos";

export function communityRoutes(app: App, { db }: Context): void {
  app.get(
    "/community-photos",
    {
      schema: {
        summary: "List the community photos in order of change",
        description:
          "Send the last item's `cursor` as `since` to get every later change. Without it, or with one that the server no longer knows, the reply is the whole list.",
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: z.array(communityPhotoSchema) },
      },
    },
    async ({ query }) => {
      const photos = await listPhotos(db, field.id.safeParse(query.since).data);
      return photos.map((photo) => {
        const remoteKey = communityKey(photo.id);
        return { ...photo, remoteKey, url: `/media/${remoteKey}` };
      });
    }
  );
}
