import { signUpSchema } from "@picture-steps/core/api/auth";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Submit } from "@/components/form/Submit";
import { NewPasswordField, TextField } from "@/components/form/TextField";
import { MailedCode } from "@/components/people/MailedCode";
import { RoleChoice } from "@/components/people/RoleChoice";
import { Screen } from "@/components/Screen";
import { useSessionActions } from "@/context/session";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import type { RouteProps } from "../routes";

export function SignUpScreen({ route }: RouteProps<"SignUp">): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const form = useCheckedForm(signUpSchema, {
    email: "",
    code: "",
    displayName: "",
    password: "",
  });
  const { control, setValue } = form;
  const role = useController({ control, name: "role" });
  const submit = useSubmit(
    form,
    (body) => signIn({ way: "sign-up", body }),
    "code"
  );
  return (
    <Screen title={t("signUp.title")}>
      <MailedCode
        purpose="sign-up"
        email={route.params.email}
        onSent={(email) => setValue("email", email)}
      >
        <TextField
          control={control}
          name="code"
          kind="code"
          label={t("signIn.code")}
        />
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t("common.name")}
        />
        <NewPasswordField control={control} name="password" />
        <RoleChoice
          chosen={role.field.value}
          error={role.fieldState.error && t("errors.role_needed")}
          onPress={role.field.onChange}
        />
        <Submit action={submit} label={t("signUp.submit")} />
      </MailedCode>
    </Screen>
  );
}
