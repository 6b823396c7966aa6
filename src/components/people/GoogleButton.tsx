import type { Role } from "@picture-steps/core/api/accounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/services";
import { useSessionActions } from "@/context/session";
import { useAction } from "@/hooks/actions";
import { hasCode } from "@/services/api/http";
import { Failure } from "../Banner";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { RoleChoice } from "./RoleChoice";

/** A first sign-in creates the account, and so asks who it is for. */
export function GoogleButton(): ReactNode {
  const { t } = useTranslation();
  const { google } = useServices();
  const { signIn } = useSessionActions();
  const [newcomerToken, setNewcomerToken] = useState<string | null>(null);
  const action = useAction(async (role: Role | undefined) => {
    setNewcomerToken(null);
    const idToken = role ? newcomerToken : await google?.();
    if (!idToken) return;
    await signIn({ way: "google", body: { idToken, role } }).catch(
      (error: unknown) => {
        if (!hasCode(error, "role_needed")) throw error;
        setNewcomerToken(idToken);
      }
    );
  }, "inline");
  return (
    <>
      <Failure message={action.failure} />
      <Button
        label={t("signIn.google")}
        isBusy={action.isBusy}
        onPress={() => action.run(undefined)}
      />
      {newcomerToken && (
        <Sheet title={t("signUp.title")} onClose={() => setNewcomerToken(null)}>
          <RoleChoice chosen={null} onPress={action.run} />
        </Sheet>
      )}
    </>
  );
}
