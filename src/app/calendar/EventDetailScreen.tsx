import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EventChanges } from "@/components/calendar/EventChanges";
import { EventFacts } from "@/components/calendar/EventFacts";
import { MainAction } from "@/components/calendar/MainAction";
import { ProblemNotice } from "@/components/calendar/Notices";
import { StatusBadge } from "@/components/calendar/StatusBadge";
import { StatusMark } from "@/components/calendar/StatusMark";
import { Gone } from "@/components/Gone";
import { Column, Inline } from "@/components/Layout";
import { ListenButton } from "@/components/ListenButton";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Picture } from "@/components/pictures/Picture";
import { Stage } from "@/components/Stage";
import { Heading, Text } from "@/components/Text";
import { useOwner } from "@/context/owner";
import { useSimpleView } from "@/context/planner";
import { useSessionPhase } from "@/context/session";
import type { FoundItem } from "@/db/agenda";
import { useAgendaItem, useStatus, useWhenWords } from "@/hooks/agenda";
import { useDoneExpiry } from "@/hooks/expiry";
import { useHasLargeText, useIsCramped, useIsLow } from "@/hooks/layout";
import { useReadAloud } from "@/hooks/speech";
import { asSentences } from "@/utils/words";
import type { RouteProps } from "../routes";

function EventDetail({
  canEdit,
  ...found
}: FoundItem & { canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { item } = found;
  const { title, description } = item.details;
  const spoken = asSentences(
    title,
    t(`status.${useStatus(item)}`),
    useWhenWords()(item),
    description
  );
  useReadAloud(spoken);
  const hasLargeText = useHasLargeText();
  const isLow = useIsLow();
  const minHeight = useIsCramped() || isLow ? 160 : 260;
  return (
    <Stage
      lead={
        <Picture
          id={item.pictureId}
          label={title}
          fallback="upcoming"
          style={[
            styles.picture,
            item.pictureId ? { minHeight } : styles.empty,
          ]}
        >
          <StatusMark item={item} />
        </Picture>
      }
      footer={<MainAction item={item} />}
    >
      <Inline style={styles.heading}>
        <Column gap="xs" fill>
          <Heading variant="step">{title}</Heading>
          <StatusBadge item={item} showsComing />
        </Column>
        {!hasLargeText && <ListenButton text={spoken} subject={title} />}
      </Inline>
      {hasLargeText && <ListenButton text={spoken} />}
      {canEdit && <ProblemNotice recordId={item.eventId} />}
      <EventFacts {...found} />
      {description !== "" && <Text variant="body">{description}</Text>}
      {canEdit && <EventChanges {...found} />}
    </Stage>
  );
}

export function EventDetailScreen({
  navigation,
  route,
}: RouteProps<"EventDetail">): ReactNode {
  const { t } = useTranslation();
  const ownerId = useOwner().id;
  const found = useAgendaItem(route.params);
  useDoneExpiry(navigation.goBack, found.data?.item.done === true);
  const isSimple = useSimpleView();
  const canEdit = useSessionPhase() === "signedIn" && !isSimple;
  const edit = (): void =>
    navigation.navigate("EventEditor", { id: route.params.eventId, ownerId });
  return (
    <OwnerScreen
      title={t("event.title")}
      right={
        canEdit && found.data ?
          { label: t("common.edit"), icon: "edit", onPress: edit }
        : null
      }
    >
      <Loaded query={found}>
        {(data) =>
          data ? <EventDetail {...data} canEdit={canEdit} /> : <Gone />
        }
      </Loaded>
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1 },
  heading: { alignItems: "flex-start" },
  empty: { minHeight: 96, maxHeight: 200 },
});
