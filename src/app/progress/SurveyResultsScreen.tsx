import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { EmptyPage } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { Column, Inline } from "@/components/Layout";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Heading, Text } from "@/components/Text";
import { useFormats } from "@/context/clock";
import { useOwner } from "@/context/owner";
import type { SurveyResult } from "@/db/answers";
import { useSurveyResults } from "@/hooks/progress";
import { answerWords } from "@/utils/words";
import type { RouteProps } from "../routes";

function ResultCard({ title, submittedAt, answers }: SurveyResult): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline wrap style={styles.top}>
        <Heading variant="action">{title ?? t("survey.badge")}</Heading>
        <Text color="inkSoft">
          {useFormats().dayAndTime(Date.parse(submittedAt), useOwner().tz)}
        </Text>
      </Inline>
      {answers.map(({ questionId, prompt, value }) => (
        <Column key={questionId} gap="xs">
          <Text color="inkSoft">{prompt}</Text>
          <Inline>
            {(value === "yes" || value === "no") && <Icon name={value} />}
            <Text variant="title" style={styles.answer}>
              {answerWords(value)}
            </Text>
          </Inline>
        </Column>
      ))}
    </Card>
  );
}

export function SurveyResultsScreen({
  route,
}: RouteProps<"SurveyResults">): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerScreen title={t("survey.results")}>
      <Loaded query={useSurveyResults(route.params.instructionId)}>
        {(results) =>
          results.length === 0 ?
            <EmptyPage icon="survey" message={t("survey.noResults")} />
          : <List
              items={results}
              keyOf={({ id }) => id}
              render={(result) => <ResultCard {...result} />}
            />
        }
      </Loaded>
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: "space-between", rowGap: 0 },
  answer: { flex: 1 },
});
