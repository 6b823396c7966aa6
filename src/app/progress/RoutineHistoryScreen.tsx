import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { AnswerTrend } from "@/components/progress/AnswerTrend";
import { PeriodSummary } from "@/components/progress/PeriodSummary";
import { RunFacts, RunRow } from "@/components/progress/RunFacts";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { useChosenPeriod, useHistory } from "@/hooks/progress";
import type { RouteProps } from "../routes";

export function RoutineHistoryScreen({
  navigation,
  route,
}: RouteProps<"RoutineHistory">): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const chosen = useChosenPeriod(route.params);
  const history = useHistory(id, chosen.bars);
  return (
    <OwnerScreen title={history.data?.title || t("tabs.Progress")}>
      <Loaded query={history}>
        {({ instruction, progress, runs, results }) => (
          <List
            header={
              <>
                <PeriodSummary chosen={chosen} progress={progress} />
                {runs.length > 0 && (
                  <Section title={t("progress.allTime")}>
                    <RunFacts runs={runs} steps={instruction?.steps ?? []} />
                  </Section>
                )}
                {results.length > 0 && (
                  <Section title={t("progress.answers")}>
                    <AnswerTrend results={results} />
                    <Row
                      icon="answers"
                      title={t("survey.results")}
                      onPress={() =>
                        navigation.navigate("SurveyResults", {
                          instructionId: id,
                        })
                      }
                    />
                  </Section>
                )}
                {runs.length > 0 && <Section title={t("progress.runs")} />}
              </>
            }
            items={runs}
            keyOf={(run) => run.id}
            render={(run) => <RunRow run={run} />}
          />
        )}
      </Loaded>
    </OwnerScreen>
  );
}
