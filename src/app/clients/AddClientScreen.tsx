import {
  linkRequestSchema,
  newClientSchema,
  type Client,
} from "@picture-steps/core/api/accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Heading, Text } from "@/components/Text";
import { usePlanner } from "@/context/planner";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { calls } from "@/services/api/calls";
import type { Call } from "@/services/api/http";
import type { RouteProps } from "../routes";

export function AddClientScreen({
  navigation,
}: RouteProps<"AddClient">): ReactNode {
  const { t } = useTranslation();
  const { call, sync, state } = usePlanner();

  async function add(request: Call<Client>): Promise<void> {
    const { id } = await call(request);
    await sync();
    if (!navigation.isFocused()) return;
    if (state.getState().clients.some((client) => client.id === id))
      navigation.replace("Client", { ownerId: id });
    else navigation.goBack();
  }

  const codeForm = useCheckedForm(linkRequestSchema, { code: "" });
  const link = useSubmit(codeForm, ({ code }) => add(calls.link(code)), "code");
  const nameForm = useCheckedForm(newClientSchema, { displayName: "" });
  const create = useSubmit(nameForm, ({ displayName }) =>
    add(calls.createClient(displayName))
  );
  return (
    <Screen
      title={t("clients.add")}
      left={{ label: t("common.cancel"), onPress: navigation.goBack }}
    >
      <Page>
        <Card>
          <Heading>{t("clients.withCode")}</Heading>
          <Text color="inkSoft">{t("clients.withCodeHint")}</Text>
          <TextField
            control={codeForm.control}
            name="code"
            kind="code"
            label={t("signIn.code")}
            onSubmitEditing={() => link.run()}
          />
          <Submit action={link} label={t("clients.link")} icon="link" />
        </Card>
        <Card>
          <Heading>{t("clients.withoutEmail")}</Heading>
          <Text color="inkSoft">{t("clients.withoutEmailHint")}</Text>
          <TextField
            control={nameForm.control}
            name="displayName"
            kind="name"
            label={t("common.name")}
            onSubmitEditing={() => create.run()}
          />
          <Submit
            action={create}
            label={t("clients.create")}
            icon="newPerson"
            tone="amber"
          />
        </Card>
      </Page>
    </Screen>
  );
}
