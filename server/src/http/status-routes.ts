import { capabilitiesSchema } from "@picture-steps/core/api/auth";
import { withTimeout } from "es-toolkit";
import { z } from "zod";
import type { App, Context } from "../context";
import { ApiError } from "../errors";

export function statusRoutes(
  app: App,
  { db, signUpOpen, mailer, google }: Context
): void {
  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Check the server",
        description: "Answers 503 while the database does not answer.",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await withTimeout(() => db.$client.query("select 1"), 5000).catch(() => {
        throw new ApiError("unavailable", "The database does not answer");
      });
      return { status: "ok" as const };
    }
  );

  app.get(
    "/capabilities",
    {
      config: { access: "public" },
      schema: {
        summary: "List the ways in that this server offers",
        response: { 200: capabilitiesSchema },
      },
    },
    async () => ({
      signUp: signUpOpen && mailer !== null,
      passwordReset: mailer !== null,
      google: google !== null,
    })
  );
}
