import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ChangeNotices } from "@/components/calendar/Notices";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ClientRow } from "@/components/people/ClientRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { useChooseClient, useOwner } from "@/context/owner";
import { useClients } from "@/context/planner";

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useClients();
  const choose = useChooseClient();
  const owner = useOwner();
  const add = (): void => navigation.navigate("AddClient");
  return (
    <Screen
      title={t("tabs.Clients")}
      left={null}
      right={{ label: t("common.add"), icon: "add", onPress: add }}
    >
      <List
        header={
          <>
            <ChangeNotices />
            {clients.length === 0 && (
              <EmptyState icon="clients" message={t("clients.empty")}>
                <Button
                  label={t("clients.add")}
                  icon="add"
                  tone="amber"
                  onPress={add}
                />
              </EmptyState>
            )}
          </>
        }
        items={clients}
        keyOf={({ id }) => id}
        render={(client) => (
          <ClientRow client={client} isChosen={client.id === owner.id} />
        )}
        footer={
          <Row
            icon="upcoming"
            title={t("clients.ownCalendar")}
            onPress={() => {
              choose(null);
              navigation.navigate("Tabs", { screen: "Upcoming" });
            }}
          />
        }
      />
    </Screen>
  );
}
