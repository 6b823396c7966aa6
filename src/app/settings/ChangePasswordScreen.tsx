import { passwordChangeSchema } from "@picture-steps/core/api/accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Submit } from "@/components/form/Submit";
import { NewPasswordField, TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { overlays } from "@/context/overlays";
import { usePlanner } from "@/context/planner";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { calls } from "@/services/api/calls";
import type { RouteProps } from "../routes";

export function ChangePasswordScreen({
  navigation,
}: RouteProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation();
  const { call } = usePlanner();
  const form = useCheckedForm(passwordChangeSchema, {
    currentPassword: "",
    password: "",
  });
  const submit = useSubmit(
    form,
    async (change) => {
      await call(calls.changePassword(change));
      overlays.toast({ message: t("password.changed") });
      if (navigation.isFocused()) navigation.goBack();
    },
    "currentPassword"
  );
  return (
    <Screen title={t("signIn.password")}>
      <Page>
        <TextField
          control={form.control}
          name="currentPassword"
          kind="password"
          label={t("password.current")}
        />
        <NewPasswordField control={form.control} name="password" />
        <Text color="inkSoft">{t("password.otherPhones")}</Text>
        <Submit action={submit} label={t("password.change")} icon="key" />
      </Page>
    </Screen>
  );
}
