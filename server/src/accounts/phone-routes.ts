import {
  issuedCodeSchema,
  signedInPhoneSchema,
} from "@picture-steps/core/api/accounts";
import * as field from "@picture-steps/core/fields";
import { z } from "zod";
import { issueCode } from "../auth/codes";
import { signOutRemotely } from "../auth/sign-ins";
import type { App, Context } from "../context";
import { idParams, noContent } from "../http/schemas";
import { withLinksLocked } from "./links";
import { assertSelfOrManager, forbidden, relationTo } from "./relation";
import { viewPhones } from "./views";

export function phoneRoutes(app: App, { db, jwtSecret }: Context): void {
  app.post(
    "/accounts/:id/sign-in-codes",
    {
      schema: {
        summary: "Make a code that signs a client's phone in",
        description: "Only for a linked client who has no sign-in.",
        params: idParams,
        response: { 200: issuedCodeSchema },
      },
    },
    ({ caller, params: { id } }) =>
      withLinksLocked(db, async (tx) => {
        const relation = await relationTo(tx, caller.accountId, id);
        if (relation !== "manager") throw forbidden();
        return issueCode(tx, jwtSecret, { purpose: "sign-in", subject: id });
      })
  );

  app.get(
    "/accounts/:id/phones",
    {
      schema: {
        summary: "List signed-in phones",
        description:
          "For one's own account, or a linked client who has no sign-in.",
        params: idParams,
        response: { 200: z.array(signedInPhoneSchema) },
      },
    },
    async ({ caller, params: { id } }) => {
      await assertSelfOrManager(db, caller.accountId, id);
      return viewPhones(db, id, caller.phoneId);
    }
  );

  app.delete(
    "/accounts/:id/phones/:phoneId",
    {
      schema: {
        summary: "Sign a phone out",
        description:
          "For one's own account, or a linked client who has no sign-in. That phone gets `phone_signed_out` from then on. A repeat does nothing.",
        params: idParams.extend({ phoneId: field.id }),
        response: noContent,
      },
    },
    async ({ caller, params: { id, phoneId } }, reply) => {
      await assertSelfOrManager(db, caller.accountId, id);
      await signOutRemotely(db, id, phoneId);
      reply.status(204);
    }
  );
}
