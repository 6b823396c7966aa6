import { passwordResetSchema } from "@picture-steps/core/api/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Submit } from "@/components/form/Submit";
import { NewPasswordField, TextField } from "@/components/form/TextField";
import { MailedCode } from "@/components/people/MailedCode";
import { Screen } from "@/components/Screen";
import { useSessionActions } from "@/context/session";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import type { RouteProps } from "../routes";

export function ResetPasswordScreen({
  route,
}: RouteProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const form = useCheckedForm(passwordResetSchema, {
    email: "",
    code: "",
    password: "",
  });
  const { control, setValue } = form;
  const submit = useSubmit(
    form,
    (body) => signIn({ way: "password-reset", body }),
    "code"
  );
  return (
    <Screen title={t("password.new")}>
      <MailedCode
        purpose="password-reset"
        email={route.params.email}
        onSent={(email) => setValue("email", email)}
      >
        <TextField
          control={control}
          name="code"
          kind="code"
          label={t("signIn.code")}
        />
        <NewPasswordField control={control} name="password" />
        <Submit action={submit} label={t("password.set")} icon="key" />
      </MailedCode>
    </Screen>
  );
}
