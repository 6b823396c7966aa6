import { weekdayOf, type Day } from "@picture-steps/core/days";
import { groupBy } from "es-toolkit";
import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import { useToday } from "@/context/owner";
import type { AgendaItem } from "@/db/agenda";
import { nearDayWord } from "@/utils/words";
import { Inline } from "../Layout";
import { List } from "../List";
import { Heading, Text } from "../Text";
import { EventRow } from "./EventRow";

function DayHeading({ day }: { day: Day }): ReactNode {
  const formats = useFormats();
  const word = nearDayWord(day, useToday());
  return (
    <Inline wrap style={styles.heading}>
      <Heading>{word ?? formats.weekday(weekdayOf(day))}</Heading>
      <Text color="inkSoft">
        {word ? formats.longDay(day) : formats.dayOfMonth(day)}
      </Text>
    </Inline>
  );
}

type Props = { items: AgendaItem[]; header: ReactNode; footer: ReactNode };

/** Events under the heading of their day. */
export function AgendaList({ items, ...ends }: Props): ReactNode {
  const entries = useMemo(
    () => Object.entries(groupBy(items, ({ day }) => day)).flat(2),
    [items]
  );
  return (
    <List
      {...ends}
      items={entries}
      keyOf={(entry) => (typeof entry === "string" ? entry : entry.key)}
      kindOf={(entry) => typeof entry}
      render={(entry) =>
        typeof entry === "string" ?
          <DayHeading day={entry} />
        : <EventRow item={entry} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "baseline", rowGap: 0, paddingTop: space.lg },
});
