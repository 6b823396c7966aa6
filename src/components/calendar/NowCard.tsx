import { DAY, HOUR } from "@picture-steps/core/days";
import { timeLeft, type Status } from "@picture-steps/core/status";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useMinute } from "@/context/clock";
import { useSimpleView } from "@/context/planner";
import type { AgendaItem } from "@/db/agenda";
import { useStatus, useWhenWords } from "@/hooks/agenda";
import { useIsCramped, useIsLandscape } from "@/hooks/layout";
import { useReadAloud } from "@/hooks/speech";
import { t } from "@/i18n/i18n";
import { asSentences, durationWords } from "@/utils/words";
import { Card } from "../Card";
import { FillBar } from "../FillBar";
import { BesideListen } from "../ListenButton";
import { BesidePicture } from "../pictures/BesidePicture";
import { Picture, Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { MainAction } from "./MainAction";
import { StatusBadge } from "./StatusBadge";

/** A longer one gets smaller type, to keep the button in sight. */
const LONG_TITLE = 30;

type Props = { item: AgendaItem };

function timeWords(status: Status, left: number): string {
  if (status === "waiting") return t("upcoming.stillTime");
  const time = durationWords(
    left > 2 * HOUR ? Math.round(left / HOUR) * HOUR : left
  );
  return t(status === "coming" ? "time.until" : "time.left", { time });
}

/** What is due or next, with one big thing to do about it. */
export function NowCard({ item }: Props): ReactNode {
  const navigation = useNavigation();
  const status = useStatus(item);
  const isLandscape = useIsLandscape();
  const isCramped = useIsCramped();
  const isSimple = useSimpleView();
  const isStacked = isSimple && !isLandscape;
  const { eventId, date, details, pictureId } = item;
  const when = useWhenWords()(item);
  const { left, share } = timeLeft(item, useMinute());
  const time = timeWords(status, left);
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
        onPress={() => navigation.navigate("EventDetail", { eventId, date })}
      >
        <BesidePicture
          stacked={isStacked}
          picture={
            isStacked ?
              <Picture
                id={pictureId}
                fallback="upcoming"
                style={{ height: isCramped ? 140 : 220 }}
              />
            : <Thumbnail
                id={pictureId}
                fallback="upcoming"
                side={
                  isSimple ? 136
                  : isLandscape || isCramped ?
                    88
                  : 112
                }
              />
          }
        >
          <StatusBadge item={item} showsComing />
          <Text
            variant={
              details.title.length > LONG_TITLE ? "title"
              : isStacked ?
                "step"
              : "heading"
            }
          >
            {details.title}
          </Text>
          <Text color="inkSoft">{when}</Text>
          {left < DAY && (
            <Text variant="label" aria-live="off">
              {time}
            </Text>
          )}
        </BesidePicture>
      </Touchable>
      <FillBar
        label={time}
        share={share}
        color={status === "coming" ? "blue" : "amber"}
        height={isLandscape ? 12 : 20}
      />
      <BesideListen text={spoken} subject={details.title}>
        <MainAction item={item} />
      </BesideListen>
    </Card>
  );
}

const styles = StyleSheet.create({
  low: { padding: space.sm, gap: space.sm },
});
