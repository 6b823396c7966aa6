import { codeLoginSchema } from "@picture-steps/core/api/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useSessionActions } from "@/context/session";
import { useCheckedForm, useSubmit } from "@/hooks/forms";

export function CodeSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const form = useCheckedForm(codeLoginSchema, { code: "" });
  const submit = useSubmit(
    form,
    (body) => signIn({ way: "code", body }),
    "code"
  );
  return (
    <Screen title={t("signIn.withCode")}>
      <Page>
        <Text variant="body">{t("signIn.codeHint")}</Text>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          label={t("signIn.code")}
          onSubmitEditing={() => submit.run()}
        />
        <Submit action={submit} label={t("signIn.submit")} />
      </Page>
    </Screen>
  );
}
