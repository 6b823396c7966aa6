import { codeRequestSchema } from "@picture-steps/core/api/auth";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { overlays } from "@/context/overlays";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/actions";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { calls, type MailedCodePurpose } from "@/services/api/calls";
import { send } from "@/services/api/http";
import { Banner } from "../Banner";
import { Submit } from "../form/Submit";
import { TextField } from "../form/TextField";
import { Page } from "../Page";
import { Text } from "../Text";

type Props = {
  purpose: MailedCodePurpose;
  /** The address that was already typed at sign-in. */
  email: string;
  onSent: (email: string) => void;
  children: ReactNode;
};

/** Asks for an address and mails a code to it, then shows the fields that take the code. */
export function MailedCode({
  purpose,
  email,
  onSent,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [sentTo, setSentTo] = useState("");
  const form = useCheckedForm(codeRequestSchema, { email });
  const submit = useSubmit(form, async ({ email }) => {
    await send(services, calls.mailCode(purpose, email));
    onSent(email);
    setSentTo(email);
  });
  const resend = useAction(async () => {
    await send(services, calls.mailCode(purpose, sentTo));
    overlays.toast({ message: t("signIn.newCodeSent") });
  }, "inline");
  return sentTo ?
      <Page key="code">
        <Banner
          icon="mail"
          tone="blue"
          message={t("signIn.codeSent", { email: sentTo })}
          action={{
            label: t("signIn.otherEmail"),
            onPress: () => setSentTo(""),
          }}
        />
        {children}
        <Submit
          action={resend}
          label={t("signIn.newCode")}
          icon="retry"
          tone="plain"
        />
      </Page>
    : <Page key="address">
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
