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
import { useOpenCalendar, useOwner } from "@/context/owner";
import { useAccount, useClients } from "@/context/planner";
import { useEndLink } from "@/hooks/account-actions";
import { useClientStates } from "@/hooks/client-state";
import type { RouteProps } from "../routes";

function HowItGoes({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { tz } = useOwner();
  const formats = useFormats();
  const state = useClientStates([client]).states.at(0);
  return (
    <Column gap="sm">
      <Row
        lead={<Avatar name={client.displayName} />}
        title={client.displayName}
        detail={state?.daySoFar}
      />
      {state?.notes.map(({ icon, tone, advice }) => (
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
  const me = useAccount();
  const openCalendar = useOpenCalendar();
  const endLink = useEndLink();
  const client = useClients().find(({ id }) => id === route.params.ownerId);
  if (!client) return null;
  // Whoever has a sign-in of their own decides these things themselves.
  const isManaged = client.email === null;
  const hasNobodyToCall = ![me, ...client.supporters].some(
    ({ phoneNumber }) => phoneNumber
  );
  return (
    <Screen title={client.displayName}>
      <Page>
        <HowItGoes client={client} />
        <Button
          label={t("clients.openCalendar")}
          icon="upcoming"
          tone="blue"
          onPress={() => openCalendar(client.id)}
        />
        <Row
          icon="answers"
          title={t("survey.results")}
          onPress={() => navigation.navigate("SurveyResults", route.params)}
        />
        <Section title={t("clients.theirPhone")}>
          {isManaged && <CodeRow account={client} use="phone" />}
          <SimpleViewRow account={client} />
          {client.simpleView && hasNobodyToCall && (
            <Banner
              icon="call"
              tone="blue"
              message={t("clients.nobodyToCall", { name: client.displayName })}
              action={{
                label: t("clients.addNumber"),
                onPress: () =>
                  navigation.navigate("Profile", { ownerId: me.id }),
              }}
            />
          )}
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
        {isManaged && client.supporters.length === 1 ?
          <Text color="inkSoft">
            {t("links.onlyOne", { name: client.displayName })}
          </Text>
        : <Button
            label={t("links.end")}
            icon="unlink"
            tone="danger"
            isBusy={endLink.isBusy}
            onPress={() => endLink.run(client)}
          />
        }
      </Page>
    </Screen>
  );
}
