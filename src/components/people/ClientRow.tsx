import type { Client } from "@picture-steps/core/api/accounts";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useChooseClient } from "@/context/owner";
import { useClientState } from "@/hooks/client-state";
import { useIsCramped } from "@/hooks/layout";
import { Badge } from "../Badge";
import { IconButton } from "../Button";
import { Row } from "../Row";
import { Avatar } from "./Avatar";

export const ClientRow = memo(function ClientRow({
  client,
  isChosen,
}: {
  client: Client;
  isChosen: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChooseClient();
  const { daySoFar, notes } = useClientState(client);
  const name = client.displayName;
  return (
    <Row
      lead={!useIsCramped() && <Avatar name={name} />}
      title={name}
      detail={daySoFar}
      highlighted={isChosen}
      accessory={
        <IconButton
          label={t("clients.more", { name })}
          icon="more"
          onPress={() => navigation.navigate("Client", { ownerId: client.id })}
        />
      }
      onPress={() => {
        choose(client.id);
        navigation.navigate("Tabs", { screen: "Upcoming" });
      }}
    >
      {notes.map(({ icon, tone, label }) => (
        <Badge key={label} icon={icon} tone={tone} label={label} />
      ))}
    </Row>
  );
});
