import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenCalendar } from "@/context/owner";
import type { ClientState } from "@/hooks/client-state";
import { useIsCramped } from "@/hooks/layout";
import { Badge } from "../Badge";
import { IconButton } from "../Button";
import { Row } from "../Row";
import { Avatar } from "./Avatar";

function ClientCard({
  client: { id, displayName: name },
  daySoFar,
  notes,
  isChosen,
}: ClientState & { isChosen: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCalendar = useOpenCalendar();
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
          onPress={() => navigation.navigate("Client", { ownerId: id })}
        />
      }
      onPress={() => openCalendar(id)}
    >
      {notes.map(({ icon, tone, label }) => (
        <Badge key={label} icon={icon} tone={tone} label={label} />
      ))}
    </Row>
  );
}

export const ClientRow = memo(ClientCard);
