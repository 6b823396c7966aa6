import type { Client } from "@picture-steps/core/api/accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { Page } from "@/components/Page";
import { DataRows, SimpleViewRow } from "@/components/people/AccountRows";
import { Avatar } from "@/components/people/Avatar";
import { CodeRow } from "@/components/people/CodeRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useFormats } from "@/context/clock";
import { useOwner } from "@/context/owner";
import { useClients } from "@/context/planner";
import { useEndLink } from "@/hooks/account-actions";
import { useClientState } from "@/hooks/client-state";
import type { RouteProps } from "../routes";

function HowItGoes({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { tz } = useOwner();
  const formats = useFormats();
  const { daySoFar, notes } = useClientState(client);
  return (
    <Column gap="sm">
      <Row
        lead={<Avatar name={client.displayName} />}
        title={client.displayName}
        detail={daySoFar}
      />
      {notes.map(({ icon, tone, advice }) => (
        <Banner key={advice} icon={icon} tone={tone} message={advice} />
      ))}
      {client.phone && (
        <Text color="inkSoft">
          {t("phones.lastSeen", {
            when: formats.dayAndTime(Date.parse(client.phone.lastSeenAt), tz),
          })}
        </Text>
      )}
    </Column>
  );
}

export function ClientScreen({
  navigation,
  route,
}: RouteProps<"Client">): ReactNode {
  const { t } = useTranslation();
  const endLink = useEndLink();
  const client = useClients().find(({ id }) => id === route.params.ownerId);
  if (!client) return null;
  // Whoever has a sign-in of their own decides these things themselves.
  const isManaged = client.email === null;
  return (
    <Screen title={t("clients.one")}>
      <Page>
        <HowItGoes client={client} />
        <Row
          icon="answers"
          title={t("survey.results")}
          onPress={() => navigation.navigate("SurveyResults", route.params)}
        />
        <Section title={t("tabs.Settings")}>
          <SimpleViewRow account={client} />
          {isManaged && <CodeRow account={client} use="phone" />}
        </Section>
        <Section title={t("links.supporters")}>
          {client.supporters.map(({ id, displayName }) => (
            <Row key={id} icon="person" title={displayName} />
          ))}
          {isManaged && <CodeRow account={client} use="colleague" />}
        </Section>
        {isManaged && (
          <Section title={t("settings.account")}>
            <Row
              icon="edit"
              title={t("clients.rename")}
              onPress={() => navigation.navigate("Profile", route.params)}
            />
            <DataRows account={client} />
          </Section>
        )}
        <Button
          label={t("links.end")}
          icon="unlink"
          tone="danger"
          isBusy={endLink.isBusy}
          onPress={() => endLink.run(client)}
        />
      </Page>
    </Screen>
  );
}
