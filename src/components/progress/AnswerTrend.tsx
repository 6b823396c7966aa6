import { dayIn } from "@picture-steps/core/zones";
import { groupBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormats } from "@/context/clock";
import { useOwner } from "@/context/owner";
import type { SurveyResult } from "@/db/answers";
import { answerWords } from "@/utils/words";
import { Emblem } from "../Badge";
import { Card } from "../Card";
import { Column, Inline } from "../Layout";
import { Text } from "../Text";

const THUMBS_SHOWN = 10;
const WORDS_SHOWN = 5;

/** Each question's latest answers, under the wording that was asked. */
export function AnswerTrend({
  results,
}: {
  results: SurveyResult[];
}): ReactNode {
  const { t } = useTranslation();
  const { tz } = useOwner();
  const formats = useFormats();
  const dayOf = (instant: string): string =>
    formats.dayOfMonth(dayIn(Date.parse(instant), tz));
  const all = results.flatMap(({ id, submittedAt, answers }) =>
    answers.map((answer) => ({ ...answer, id, submittedAt }))
  );
  return Object.entries(
    groupBy(all, ({ questionId, prompt }) => `${questionId} ${prompt}`)
  ).map(([key, answers]) => (
    <Card key={key}>
      <Text variant="title">{answers[0].prompt}</Text>
      {answers.every(({ value }) => value === "yes" || value === "no") ?
        <>
          <Text color="inkSoft">
            {t("progress.yesOf", {
              yes: answers.filter(({ value }) => value === "yes").length,
              count: answers.length,
            })}
          </Text>
          <Inline wrap gap="xs">
            {answers
              .slice(0, THUMBS_SHOWN)
              .reverse()
              .map(({ id, value, submittedAt }) => (
                <Column
                  key={id}
                  gap="xs"
                  accessible
                  role="img"
                  aria-label={`${dayOf(submittedAt)}: ${answerWords(value)}`}
                  style={styles.day}
                >
                  <Emblem
                    icon={value === "yes" ? "yes" : "no"}
                    tone={value === "yes" ? "blue" : "amber"}
                    size={40}
                  />
                  <Text variant="axis" color="inkSoft" centered>
                    {dayOf(submittedAt)}
                  </Text>
                </Column>
              ))}
          </Inline>
        </>
      : answers.slice(0, WORDS_SHOWN).map(({ id, value, submittedAt }) => (
          <Inline key={id} style={styles.line}>
            <Text color="inkSoft" style={styles.day}>
              {dayOf(submittedAt)}
            </Text>
            <Text style={styles.words}>{answerWords(value)}</Text>
          </Inline>
        ))
      }
    </Card>
  ));
}

const styles = StyleSheet.create({
  day: { minWidth: 53 },
  line: { alignItems: "flex-start" },
  words: { flex: 1 },
});
