import { addMonths, firstOfMonth, type Day } from "@picture-steps/core/days";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { radius, size, space } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import { usePlanningWindow } from "@/hooks/agenda";
import { useIsCramped } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { IconButton } from "../Button";
import { Inline } from "../Layout";
import { Heading, Text } from "../Text";
import { Touchable } from "../Touchable";

function DayCell({ date }: { date?: DateData }): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const formats = useFormats();
  const { from: today, to: last } = usePlanningWindow();
  if (!date) return null;
  const day: Day = date.dateString;
  const colors =
    day === today ?
      {
        backgroundColor: palette.amber,
        borderColor: palette.amberEdge,
        borderRadius: radius.pill,
      }
    : day > today && day <= last ?
      { backgroundColor: palette.card, borderColor: palette.edge }
    : null;
  return (
    <Touchable
      aria-label={formats.longDay(day)}
      disabled={day > last}
      style={[styles.cell, day > last && styles.beyond]}
      onPress={() => navigation.navigate("Day", { day })}
    >
      <View style={[styles.face, colors]}>
        <Text
          variant="title"
          color={day === today ? "onAmber" : "ink"}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

// The library's header is one slider to a screen reader, so ours stands in its place.
function NoHeader(): ReactNode {
  return null;
}

export function MonthGrid(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const window = usePlanningWindow();
  const [month, setMonth] = useState(firstOfMonth(window.from));
  const nextMonth = addMonths(month, 1);
  return (
    <View style={useIsCramped() && styles.edgeToEdge}>
      <Inline>
        <IconButton
          label={t("days.previousMonth")}
          icon="back"
          color="blueInk"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Heading centered aria-live="polite" style={styles.fill}>
          {formats.month(month)}
        </Heading>
        <IconButton
          label={t("days.nextMonth")}
          icon="open"
          color="blueInk"
          disabled={nextMonth > window.to}
          onPress={() => setMonth(nextMonth)}
        />
      </Inline>
      <View aria-hidden style={styles.weekdays}>
        {formats.weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="axis"
            color="inkSoft"
            centered
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {formats.shortWeekday(weekday)}
          </Text>
        ))}
      </View>
      <Calendar
        initialDate={month}
        firstDay={formats.weekdays[0]}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={DayCell}
        theme={{ calendarBackground: "transparent", weekVerticalMargin: 0 }}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edgeToEdge: { marginHorizontal: -space.md },
  weekdays: { flexDirection: "row", paddingVertical: 4 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  // Seven full targets are wider than the smallest phones, where they overlap a little.
  cell: {
    width: "100%",
    minWidth: size.target,
    height: size.button,
    padding: 3,
  },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: "transparent",
  },
  beyond: { opacity: 0.3 },
});
