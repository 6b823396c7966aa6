import {
  accountChangeSchema,
  accountSchema,
  passwordChangeSchema,
  proofSchema,
} from "@picture-steps/core/api/accounts";
import { isSubset } from "es-toolkit";
import { checkProof, setPassword } from "../auth/passwords";
import type { App, Context } from "../context";
import { inTransaction } from "../db/connection";
import { idParams, noContent } from "../http/schemas";
import { getAccount } from "./accounts";
import { changeAccount, deleteAccount } from "./changes";
import { assertSelfOrManager, forbidden, relationTo } from "./relation";
import { viewAccount } from "./views";

const changeableBy = {
  self: ["simpleView", "displayName", "phoneNumber"],
  manager: ["simpleView", "displayName"],
  supporter: ["simpleView"],
};

export function accountRoutes(app: App, context: Context): void {
  const { db } = context;

  app.get(
    "/account",
    {
      schema: {
        summary: "Read the signed-in account",
        response: { 200: accountSchema },
      },
    },
    ({ caller }) => viewAccount(db, caller.accountId)
  );

  app.patch(
    "/accounts/:id",
    {
      schema: {
        summary: "Change an account",
        description:
          "A linked support person may change `simpleView`, and `displayName` for a client who has no sign-in.",
        params: idParams,
        body: accountChangeSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ caller, params: { id }, body }) => {
      const relation = await relationTo(db, caller.accountId, id);
      if (!isSubset(changeableBy[relation], Object.keys(body)))
        throw forbidden();
      await changeAccount(db, id, body);
      return viewAccount(db, id);
    }
  );

  app.post(
    "/account/password",
    {
      schema: {
        summary: "Change the password",
        description: "The account's other sign-ins end with `not_signed_in`.",
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await checkProof(context, caller, { password: body.currentPassword });
      const account = await getAccount(db, caller.accountId);
      await inTransaction(db, (tx) =>
        setPassword(tx, account, body.password, caller.phoneId)
      );
      reply.status(204);
    }
  );

  app.post(
    "/accounts/:id/deletion",
    {
      schema: {
        summary: "Delete an account with its records and pictures",
        description:
          "For one's own account, or a linked client who has no sign-in. The body is the caller's password, or a Google ID token at most ten minutes old. Answers `last_link` if a client who has no sign-in would be left without a support person.",
        params: idParams,
        body: proofSchema,
        response: noContent,
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      await assertSelfOrManager(db, caller.accountId, id);
      await checkProof(context, caller, body);
      await deleteAccount(context, id);
      reply.status(204);
    }
  );
}
