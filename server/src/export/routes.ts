import * as field from "@picture-steps/core/fields";
import { z } from "zod";
import { assertSelfOrManager } from "../accounts/relation";
import type { App, Context } from "../context";
import { archiveAccount } from "./archive";

export function exportRoutes(app: App, context: Context): void {
  app.get(
    "/accounts/:id/export",
    {
      exposeHeadRoute: false,
      schema: {
        summary: "Export an account's records and pictures",
        description:
          "A zip file, for the account itself or a support person of a client who has no sign-in.",
        params: z.object({ id: field.id }),
      },
    },
    async ({ caller, params }, reply) => {
      await assertSelfOrManager(context.db, caller.accountId, params.id);
      const archive = await archiveAccount(context, params.id);
      return reply
        .type("application/zip")
        .header(
          "content-disposition",
          'attachment; filename="picture-steps.zip"'
        )
        .header("cache-control", "private, no-store")
        .send(archive);
    }
  );
}
