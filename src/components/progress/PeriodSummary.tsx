import { periods, rangeOf, type Progress } from "@picture-steps/core/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import type { ChosenPeriod } from "@/hooks/progress";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Segments } from "../form/Segments";
import { Column, Inline } from "../Layout";
import { Heading, Text } from "../Text";
import { DoneChart } from "./DoneChart";

type Props = { chosen: ChosenPeriod; progress: Omit<Progress, "routines"> };

export function PeriodSummary({
  chosen: { period, back, bars, choose },
  progress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { planned, done } = progress;
  const { from, to } = rangeOf(bars);
  const name = period === "year" ? formats.month : formats.dayOfMonth;
  const mood =
    planned === 0 ? "nothing"
    : done === planned ? "all"
    : done * 2 >= planned ? "most"
    : done > 0 ? "some"
    : "fresh";
  return (
    <>
      <Column gap="xs" aria-live="polite">
        <Heading>
          {planned > 0 ?
            t("progress.doneOf", { done, planned })
          : t("progress.nothingPlanned")}
        </Heading>
        <Text color="inkSoft">{t(`progress.cheer.${mood}`)}</Text>
      </Column>
      <Card>
        <Inline style={styles.pager}>
          <IconButton
            label={t("progress.earlier")}
            icon="back"
            color="blueInk"
            onPress={() => choose(period, back + 1)}
          />
          <Text variant="label" centered style={styles.range}>
            {t("progress.range", { from: name(from), to: name(to) })}
          </Text>
          <IconButton
            label={t("progress.later")}
            icon="open"
            color="blueInk"
            disabled={back === 0}
            onPress={() => choose(period, back - 1)}
          />
        </Inline>
        <DoneChart period={period} bars={progress.bars} />
      </Card>
      <Segments
        label={t("progress.period")}
        options={periods.map((value) => ({
          value,
          label: t(`progress.${value}`),
        }))}
        chosen={period}
        onPress={(value) => choose(value, 0)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { margin: -space.md, marginBottom: -space.sm },
  range: { flex: 1 },
});
