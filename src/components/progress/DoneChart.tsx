import { weekdayOf } from "@picture-steps/core/days";
import type { Period, Progress, Tally } from "@picture-steps/core/progress";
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

/** The outline is what was planned, and the fill what was done. */
function Bar({ planned, done }: Tally): ReactNode {
  const { well, edge, divider, green } = usePalette();
  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.planned,
          { backgroundColor: well, borderColor: planned > 0 ? edge : divider },
        ]}
      />
      <View
        style={[
          styles.done,
          {
            backgroundColor: green,
            height: `${(done / (planned || 1)) * 100}%`,
          },
        ]}
      />
    </View>
  );
}

export function DoneChart({ period, bars }: Props): ReactNode {
  const { t } = useTranslation();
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
      <View style={[styles.plot, { paddingLeft: (slot - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars.map(({ planned }) => ({ value: planned }))}
            barInnerComponent={(_, index = 0) => <Bar {...bars[index]} />}
            minHeight={2}
            frontColor="transparent"
            height={HEIGHT}
            width={width}
            maxValue={Math.max(1, ...bars.map(({ planned }) => planned))}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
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
  plot: { height: HEIGHT, overflow: "hidden" },
  bar: { flex: 1, overflow: "hidden", borderRadius: radius.cell },
  planned: { flex: 1, borderRadius: radius.cell, borderWidth: 1 },
  done: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    borderRadius: radius.cell,
  },
  axis: { flexDirection: "row", paddingTop: space.xs },
  label: { flex: 1 },
});
