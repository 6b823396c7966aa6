import type { Role } from "@picture-steps/core/api/accounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/services";
import { useSessionActions } from "@/context/session";
import { useAction } from "@/hooks/actions";
import { hasCode } from "@/services/api/http";
import { Submit } from "../form/Submit";
import { Sheet } from "../Sheet";
import { RoleChoice } from "./RoleChoice";

function Newcomer({ idToken }: { idToken: string }): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const [role, setRole] = useState<Role>();
  const create = useAction(
    () => signIn({ way: "google", body: { idToken, role } }),
    "inline"
  );
  return (
    <>
      <RoleChoice chosen={role} onPress={setRole} />
      <Submit action={create} label={t("signUp.submit")} />
    </>
  );
}

/** A first sign-in creates the account, and so asks who it is for. */
export function GoogleButton(): ReactNode {
  const { t } = useTranslation();
  const { google } = useServices();
  const { signIn } = useSessionActions();
  const [newcomerToken, setNewcomerToken] = useState<string | null>(null);
  const action = useAction(async () => {
    const idToken = await google?.();
    if (!idToken) return;
    await signIn({ way: "google", body: { idToken } }).catch(
      (error: unknown) => {
        if (!hasCode(error, "role_needed")) throw error;
        setNewcomerToken(idToken);
      }
    );
  }, "inline");
  return (
    <>
      <Submit action={action} label={t("signIn.google")} tone="plain" />
      {newcomerToken && (
        <Sheet title={t("signUp.title")} onClose={() => setNewcomerToken(null)}>
          <Newcomer idToken={newcomerToken} />
        </Sheet>
      )}
    </>
  );
}
