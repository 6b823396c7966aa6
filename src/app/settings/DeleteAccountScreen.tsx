import type { Proof } from "@picture-steps/core/api/accounts";
import { password } from "@picture-steps/core/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Emblem } from "@/components/Badge";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { overlays } from "@/context/overlays";
import { useOwner } from "@/context/owner";
import { useAccount, usePlanner } from "@/context/planner";
import { useSessionActions } from "@/context/session";
import { useAction } from "@/hooks/actions";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { calls } from "@/services/api/calls";
import type { RouteProps } from "../routes";

export function DeleteAccountScreen({
  navigation,
}: RouteProps<"DeleteAccount">): ReactNode {
  const { t } = useTranslation();
  const { call, sync, services } = usePlanner();
  const { signOut } = useSessionActions();
  const { hasPassword } = useAccount();
  const { account, isClient } = useOwner();
  const whose = isClient ? "client" : "mine";

  async function remove(proof: Proof): Promise<void> {
    const isSure = await overlays.confirm({
      icon: "remove",
      tone: "red",
      title: t(`deletion.${whose}.question`, { name: account.displayName }),
      message: t("deletion.final"),
      accept: { label: t("common.delete"), icon: "remove" },
    });
    if (!isSure) return;
    await call(calls.deleteAccount(account.id, proof));
    if (isClient && navigation.isFocused()) navigation.popToTop();
    await (isClient ? sync() : signOut());
    overlays.toast({ message: t("deletion.done") });
  }

  const form = useCheckedForm(z.object({ password }), { password: "" });
  const byPassword = useSubmit(form, remove, "password");
  const byGoogle = useAction(async () => {
    const idToken = await services.google?.();
    if (idToken) await remove({ idToken });
  }, "inline");
  return (
    <Screen title={t("deletion.title")}>
      <Page>
        <Emblem icon="remove" tone="red" />
        <Text variant="body">
          {t(`deletion.${whose}.effect`, { name: account.displayName })}
        </Text>
        {account.role === "support" && (
          <Text variant="body">{t("deletion.clientsStay")}</Text>
        )}
        {hasPassword ?
          <>
            <TextField
              control={form.control}
              name="password"
              kind="password"
              label={t("deletion.password")}
            />
            <Submit
              action={byPassword}
              label={t(`deletion.${whose}.title`)}
              icon="remove"
              tone="red"
            />
          </>
        : services.google ?
          <Submit
            action={byGoogle}
            label={t("deletion.withGoogle")}
            icon="remove"
            tone="red"
          />
        : <Text color="inkSoft">{t("deletion.needsGoogle")}</Text>}
      </Page>
    </Screen>
  );
}
