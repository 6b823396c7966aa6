import { useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import { useSimpleView } from "@/context/planner";
import type { AgendaItem } from "@/db/agenda";
import { useStatus } from "@/hooks/agenda";
import { useOccurrenceActions } from "@/hooks/occurrence-actions";
import { useSteadyPress } from "@/hooks/steady-press";
import { Badge } from "../Badge";
import { Thumbnail } from "../pictures/Picture";
import { Row } from "../Row";
import { SwipeToDelete } from "../SwipeToDelete";
import { TickBox } from "../TickBox";
import { Touchable } from "../Touchable";
import { StatusBadge } from "./StatusBadge";
import { StatusMark } from "./StatusMark";

type Props = { item: AgendaItem };

function DoneBox({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const { setDone } = useOccurrenceActions();
  const { steady, shield } = useSteadyPress();
  // The box answers a tap before the list has been read again.
  const [tapped, setTapped] = useState({ item, done: item.done });
  const { done } = tapped.item === item ? tapped : item;
  return (
    <Touchable
      role="checkbox"
      aria-label={t("event.doneBox", { title: item.details.title })}
      aria-checked={done}
      style={[styles.box, shield]}
      onPress={steady(() =>
        setDone(item, !done, (done) => setTapped({ item, done }))
      )}
    >
      <TickBox ticked={done} meaning="done" />
    </Touchable>
  );
}

function OccurrenceRow({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remove } = useOccurrenceActions();
  const isSimple = useSimpleView();
  const today = useToday();
  const status = useStatus(item);
  const { eventId, date, details, instruction } = item;
  const row = (
    <Row
      lead={
        <Thumbnail
          id={item.pictureId}
          fallback="upcoming"
          side={isSimple ? 104 : undefined}
        >
          <StatusMark item={item} />
        </Thumbnail>
      }
      title={details.title}
      detail={useFormats().time(item.startsAt, useOwner().tz)}
      large={isSimple}
      struck={status === "cancelled"}
      highlighted={status === "now" || status === "waiting"}
      accessory={
        (item.done ||
          (!instruction && !item.cancelled && item.day <= today)) && (
          <DoneBox item={item} />
        )
      }
      onPress={() => navigation.navigate("EventDetail", { eventId, date })}
    >
      {!item.done && <StatusBadge item={item} />}
      {instruction && (
        <Badge
          icon="steps"
          tone="blue"
          label={t("instructions.stepCount", { count: instruction.stepCount })}
        />
      )}
    </Row>
  );
  return isSimple || item.day < today ?
      row
    : <SwipeToDelete id={item.key} onDelete={() => remove(item)}>
        {row}
      </SwipeToDelete>;
}

export const EventRow = memo(OccurrenceRow, isEqual);

const styles = StyleSheet.create({
  box: {
    width: size.runnerButton,
    alignItems: "center",
    justifyContent: "center",
  },
});
