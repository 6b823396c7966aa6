import { weekdayOf } from "@picture-steps/core/days";
import type { Period, Progress } from "@picture-steps/core/progress";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { radius, space } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import { usePalette } from "@/utils/use-palette";
import { asSentences } from "@/utils/words";
import { Text } from "../Text";

const HEIGHT = 120;

type Props = { period: Period; bars: Progress["bars"] };

/** Each bar's outline is what was planned, and its fill what was done. */
export function DoneChart({ period, bars }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const barWidth = Math.min(56, slot * 0.62);
  const labelOf = {
    week: (day: string) => formats.shortWeekday(weekdayOf(day)),
    month: formats.dayOfMonth,
    year: formats.monthInitial,
  }[period];
  const nameOf = period === "year" ? formats.month : formats.shortDay;
  const stacks = bars.map(({ planned, done }) => ({
    stacks: [
      { value: done, color: palette.green },
      {
        value: planned - done,
        color: palette.well,
        innerBarComponent: () => (
          <View style={[styles.outline, { borderColor: palette.edge }]} />
        ),
      },
    ].filter(({ value }, index) => index === 0 || value > 0),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={asSentences(
        ...bars.map(
          (bar) => `${nameOf(bar.from)}: ${t("progress.doneOf", bar)}`
        )
      )}
      style={styles.still}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { borderColor: palette.divider }]}>
        {width > 0 && (
          <BarChart
            stackData={stacks}
            stackBorderTopLeftRadius={radius.cell}
            stackBorderTopRightRadius={radius.cell}
            height={HEIGHT}
            width={width}
            maxValue={Math.max(1, ...bars.map(({ planned }) => planned))}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={(slot - barWidth) / 2}
            endSpacing={0}

            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            yAxisExtraHeight={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.axis}>
        {bars.map(({ from }) => (
          <Text
            key={from}
            variant="axis"
            color="inkSoft"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {labelOf(from)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: "none" },
  plot: { height: HEIGHT + 1, overflow: "hidden", borderBottomWidth: 1 },
  outline: {
    flex: 1,
    borderTopLeftRadius: radius.cell,
    borderTopRightRadius: radius.cell,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  axis: { flexDirection: "row", paddingTop: space.xs },
  label: { flex: 1 },
});
