import { useNavigation } from "@react-navigation/native";
import { groupBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ChangeNotices } from "@/components/calendar/Notices";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { ClientRow } from "@/components/people/ClientRow";
import { WhenReceived } from "@/components/people/WhenReceived";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { useOpenCalendar, useOwner } from "@/context/owner";
import { useClients } from "@/context/planner";
import { useClientStates } from "@/hooks/client-state";
import { useRoomAboveMessage } from "@/hooks/layout";

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useClients();
  const openCalendar = useOpenCalendar();
  const owner = useOwner();
  const { query, states } = useClientStates(clients);
  const entries = Object.entries(
    groupBy(states, ({ gravest }) =>
      t(gravest === "fine" ? "clients.allWell" : "clients.needAttention")
    )
  ).flat(2);
  const lowered = useRoomAboveMessage();
  const add = (): void => navigation.navigate("AddClient");
  return (
    <Screen
      title={t("tabs.Clients")}
      left={null}
      right={{ label: t("common.add"), icon: "add", onPress: add }}
    >
      <WhenReceived>
        <Loaded query={query}>
          {() => (
            <List
              header={
                <>
                  <ChangeNotices />
                  {clients.length === 0 && (
                    <View style={lowered}>
                      <EmptyState icon="clients" message={t("clients.empty")}>
                        <Button
                          label={t("clients.add")}
                          icon="add"
                          tone="amber"
                          onPress={add}
                        />
                      </EmptyState>
                    </View>
                  )}
                </>
              }
              items={entries}
              keyOf={(entry) =>
                typeof entry === "string" ? entry : entry.client.id
              }
              kindOf={(entry) => typeof entry}
              render={(entry) =>
                typeof entry === "string" ?
                  <Section title={entry} />
                : <ClientRow
                    {...entry}
                    isChosen={entry.client.id === owner.id}
                  />
              }
              footer={
                clients.length > 0 && (
                  <Row
                    icon="upcoming"
                    title={t("clients.ownCalendar")}
                    onPress={() => openCalendar(null)}
                  />
                )
              }
            />
          )}
        </Loaded>
      </WhenReceived>
    </Screen>
  );
}
