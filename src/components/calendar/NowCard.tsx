import { HOUR } from "@picture-steps/core/days";
import { timeLeft } from "@picture-steps/core/status";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useMinute } from "@/context/clock";
import { useSimpleView } from "@/context/planner";
import type { AgendaItem } from "@/db/agenda";
import { useStatus, useWhenWords } from "@/hooks/agenda";
import { useIsCramped, useIsLandscape } from "@/hooks/layout";
import { useReadAloud } from "@/hooks/speech";
import { asSentences, durationWords } from "@/utils/words";
import { Card } from "../Card";
import { FillBar } from "../FillBar";
import { Column, Inline } from "../Layout";
import { ListenButton } from "../ListenButton";
import { Picture, Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { MainAction } from "./MainAction";
import { StatusBadge } from "./StatusBadge";

type Props = { item: AgendaItem };

function TimeBar({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useStatus(item);
  const { left, share } = timeLeft(item, useMinute());
  const time = durationWords(
    left > 2 * HOUR ? Math.round(left / HOUR) * HOUR : left
  );
  const words = t(
    status === "coming" ? "time.until"
    : status === "now" ? "time.left"
    : "upcoming.stillTime",
    { time }
  );
  return (
    <Inline gap="md">
      <Column fill>
        <FillBar
          label={words}
          share={share}
          color={status === "coming" ? "blue" : "amberEdge"}
          height={20}
        />
      </Column>
      <Text color="inkSoft" style={styles.time}>
        {words}
      </Text>
    </Inline>
  );
}

/** What is due or next, with one big thing to do about it. */
export function NowCard({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStatus(item);
  const isLandscape = useIsLandscape();
  const isCramped = useIsCramped();
  const isStacked = useSimpleView() && !isLandscape;
  const { eventId, date, details, pictureId } = item;
  const when = useWhenWords()(item);
  const spoken = asSentences(t(`status.${status}`), details.title, when);
  useReadAloud(spoken);
  return (
    <Card
      role="region"
      aria-label={t("upcoming.nowCard")}
      highlighted={status !== "coming"}
      style={isLandscape && styles.low}
    >
      <Touchable
        aria-live="polite"
        style={[styles.event, !isStacked && styles.beside]}
        onPress={() => navigation.navigate("EventDetail", { eventId, date })}
      >
        {isStacked ?
          <Picture
            id={pictureId}
            fallback="upcoming"
            style={{ height: isCramped ? 140 : 220 }}
          />
        : <Thumbnail
            id={pictureId}
            fallback="upcoming"
            side={isLandscape || isCramped ? 88 : 112}
          />
        }
        <Column gap="xs" fill={!isStacked}>
          <StatusBadge item={item} showsComing />
          <Text variant={isStacked ? "step" : "heading"}>{details.title}</Text>
          <Text color="inkSoft">{when}</Text>
        </Column>
      </Touchable>
      <TimeBar item={item} />
      <Inline gap="md">
        <ListenButton text={spoken} subject={details.title} />
        <Column fill>
          <MainAction item={item} />
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  low: { padding: space.md, gap: space.sm },
  event: { gap: space.md },
  beside: { flexDirection: "row", alignItems: "center", gap: space.lg },
  time: { maxWidth: "55%" },
});
