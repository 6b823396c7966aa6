import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { WhenReceived } from "@/components/people/WhenReceived";
import { Thumbnail } from "@/components/pictures/Picture";
import { PeriodSummary } from "@/components/progress/PeriodSummary";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { useTap } from "@/hooks/actions";
import { usePaper } from "@/hooks/paper";
import { useChosenPeriod, useProgress } from "@/hooks/progress";

function LookBack(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useTap(usePaper().shareRuns);
  return (
    <Section title={t("progress.lookBack")}>
      <Row
        icon="days"
        title={t("progress.pastDays")}
        onPress={() => navigation.navigate("DayPicker")}
      />
      <Row
        icon="answers"
        title={t("survey.results")}
        onPress={() => navigation.navigate("SurveyResults", {})}
      />
      <Row
        icon="table"
        title={t("paper.shareRuns")}
        detail={t("paper.shareRunsHint")}
        onPress={share}
      />
    </Section>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chosen = useChosenPeriod({ period: "week", back: 0 });
  const { period, back, bars } = chosen;
  return (
    <OwnerScreen title={t("tabs.Progress")} left={null}>
      <WhenReceived>
        <Loaded query={useProgress(bars)}>
          {(progress) => (
            <List
              header={
                <>
                  <PeriodSummary chosen={chosen} progress={progress} />
                  {progress.routines.length > 0 && (
                    <Section title={t("progress.routines")} />
                  )}
                </>
              }
              items={progress.routines}
              keyOf={({ id }) => id}
              render={({ id, title, pictureId, planned, done, runs }) => (
                <Row
                  lead={<Thumbnail id={pictureId} fallback="upcoming" />}
                  title={title}
                  detail={
                    planned > 0 ?
                      t("progress.doneOf", { done, planned })
                    : t("progress.startedTimes", { count: runs })
                  }
                  onPress={() =>
                    navigation.navigate("RoutineHistory", { id, period, back })
                  }
                />
              )}
              footer={<LookBack />}
            />
          )}
        </Loaded>
      </WhenReceived>
    </OwnerScreen>
  );
}
