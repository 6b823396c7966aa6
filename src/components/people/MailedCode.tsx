import { codeRequestSchema } from "@picture-steps/core/api/auth";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/services";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { calls, type MailedCodePurpose } from "@/services/api/calls";
import { send } from "@/services/api/http";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Submit } from "../form/Submit";
import { TextField } from "../form/TextField";
import { Page } from "../Page";
import { Text } from "../Text";

type Props = {
  purpose: MailedCodePurpose;
  children: (email: string) => ReactNode;
};

/** Asks for an address and mails a code to it, then shows the form that takes the code. */
export function MailedCode({ purpose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useCheckedForm(codeRequestSchema, { email: "" });
  const submit = useSubmit(form, async ({ email }) => {
    await send(services, calls.mailCode(purpose, email));
    setSentTo(email);
  });
  return sentTo ?
      <Page>
        <Banner
          icon="mail"
          tone="blue"
          message={t("signIn.codeSent", { email: sentTo })}
        />
        {children(sentTo)}
        <Button
          label={t("signIn.newCode")}
          icon="retry"
          onPress={() => setSentTo(null)}
        />
      </Page>
    : <Page>
        <Text variant="body">{t("signIn.mailHint")}</Text>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("signIn.email")}
          onSubmitEditing={() => submit.run()}
        />
        <Submit action={submit} label={t("signIn.sendCode")} icon="mail" />
      </Page>;
}
