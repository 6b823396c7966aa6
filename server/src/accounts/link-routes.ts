import {
  clientSchema,
  issuedCodeSchema,
  linkRequestSchema,
  newClientSchema,
} from "@picture-steps/core/api/accounts";
import * as field from "@picture-steps/core/fields";
import { z } from "zod";
import { limitGuesses } from "../auth/attempts";
import { issueCode, spendCode } from "../auth/codes";
import type { App, Context } from "../context";
import { idParams, noContent } from "../http/schemas";
import { createAccount, getAccount } from "./accounts";
import { insertLink, removeLink, withLinksLocked } from "./links";
import { assertSelfOrManager, forbidden } from "./relation";
import { viewClient, viewClients } from "./views";

export function linkRoutes(app: App, context: Context): void {
  const { db, jwtSecret } = context;

  app.get(
    "/account/clients",
    {
      schema: {
        summary: "List a support person's clients",
        response: { 200: z.array(clientSchema) },
      },
    },
    ({ caller }) => viewClients(db, caller.accountId)
  );

  app.post(
    "/account/clients",
    {
      schema: {
        summary: "Create a client who has no sign-in",
        description: "For support persons. The caller is linked to the client.",
        body: newClientSchema,
        response: { 200: clientSchema },
      },
    },
    ({ caller, body }) =>
      withLinksLocked(db, async (tx) => {
        const { id } = await createAccount(tx, { ...body, role: "user" });
        await insertLink(tx, caller.accountId, id);
        return viewClient(tx, id);
      })
  );

  app.post(
    "/accounts/:id/link-codes",
    {
      schema: {
        summary: "Make a code that links a support person to a user",
        description:
          "Users make their own. A support person makes one to invite a colleague to a client who has no sign-in.",
        params: idParams,
        response: { 200: issuedCodeSchema },
      },
    },
    ({ caller, params: { id } }) =>
      withLinksLocked(db, async (tx) => {
        await assertSelfOrManager(tx, caller.accountId, id);
        if ((await getAccount(tx, id)).role !== "user") throw forbidden();
        return issueCode(tx, jwtSecret, { purpose: "link", subject: id });
      })
  );

  app.post(
    "/links",
    {
      schema: {
        summary: "Link to a user with their code",
        description: "For support persons.",
        body: linkRequestSchema,
        response: { 200: clientSchema },
      },
    },
    ({ caller, body: { code } }) =>
      limitGuesses(context, ["linkCode", caller.accountId], () =>
        withLinksLocked(db, async (tx) => {
          const id = await spendCode(tx, jwtSecret, { purpose: "link", code });
          await insertLink(tx, caller.accountId, id);
          return viewClient(tx, id);
        })
      )
  );

  app.delete(
    "/links/:otherAccountId",
    {
      schema: {
        summary: "End a link, from either side",
        description:
          "Answers `last_link` for the only link of a client who has no sign-in. A repeat does nothing.",
        params: z.object({ otherAccountId: field.id }),
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeLink(db, caller.accountId, params.otherAccountId);
      reply.status(204);
    }
  );
}
