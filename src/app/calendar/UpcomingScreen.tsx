import { addDays, type DayRange } from "@picture-steps/core/days";
import { upcomingDays } from "@picture-steps/core/planning-window";
import { dueOrNext } from "@picture-steps/core/status";
import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { Banner } from "@/components/Banner";
import { AgendaList } from "@/components/calendar/AgendaList";
import {
  ChangeNotices,
  RemindersOffNotice,
} from "@/components/calendar/Notices";
import { NowCard } from "@/components/calendar/NowCard";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { PaperButtons } from "@/components/PaperButtons";
import { WhenReceived } from "@/components/people/WhenReceived";
import { Scroller } from "@/components/Scroller";
import { Section } from "@/components/Section";
import { space } from "@/constants/theme";
import { useMinute } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import { useAccount, useFirstPull, useSimpleView } from "@/context/planner";
import { useServices } from "@/context/services";
import type { AgendaItem } from "@/db/agenda";
import { useAgenda, useHasEvents } from "@/hooks/agenda";
import { useIsLandscape, useRoomAboveMessage } from "@/hooks/layout";
import { usePaper } from "@/hooks/paper";

/** Until the last record is here, something done may still look missed. */
function StillArriving(): ReactNode {
  const { t } = useTranslation();
  const count = useFirstPull();
  return (
    count !== null && (
      <Banner
        icon="download"
        tone="blue"
        message={t("upcoming.firstPull", { count })}
      />
    )
  );
}

function NothingPlanned(): ReactNode {
  const { t } = useTranslation();
  const isSimple = useSimpleView();
  const hasEvents = useHasEvents();
  if (hasEvents === undefined) return null;
  return (
    <EmptyState
      icon="upcoming"
      message={t(
        isSimple ? "upcoming.nothingToday"
        : hasEvents ? "upcoming.nothingThisWeek"
        : "upcoming.empty"
      )}
    />
  );
}

function WeekOnPaper({ week }: { week: DayRange }): ReactNode {
  const { t } = useTranslation();
  const paper = usePaper();
  return (
    <Section title={t("paper.week")}>
      <PaperButtons name={t("paper.week")} page={() => paper.week(week)} />
    </Section>
  );
}

const Agenda = memo(function Agenda({
  all,
  week,
}: {
  all: AgendaItem[];
  week: DayRange;
}): ReactNode {
  const isSimple = useSimpleView();
  const isLandscape = useIsLandscape();
  const lowered = useRoomAboveMessage();
  const now = useMinute();
  const today = week.from;
  const items = useMemo(
    () => all.filter(({ day }) => (isSimple ? day === today : day >= today)),
    [all, isSimple, today]
  );
  const current = useMemo(() => dueOrNext(all, now), [all, now]);
  const card = current && <NowCard item={current} />;
  return (
    <View style={styles.panes}>
      {isLandscape && card && (
        <View style={[styles.pane, styles.cardPane]}>
          <Scroller>{card}</Scroller>
        </View>
      )}
      <View style={styles.pane}>
        <AgendaList
          items={items}
          header={
            <>
              {items.length > 0 && <StillArriving />}
              <RemindersOffNotice />
              <ChangeNotices />
              {!isLandscape && card}
            </>
          }
          footer={
            items.length === 0 ?
              <View style={!card && lowered}>
                <WhenReceived>
                  <NothingPlanned />
                </WhenReceived>
              </View>
            : !isSimple && <WeekOnPaper week={week} />
          }
        />
      </View>
    </View>
  );
});

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const ownerId = useOwner().id;
  const { futureDaysLimit, simpleView } = useAccount();
  const today = useToday();
  const week = useMemo(
    () => upcomingDays(today, futureDaysLimit),
    [today, futureDaysLimit]
  );
  // From yesterday, because a late event may still be due after midnight.
  const days = { ...week, from: addDays(week.from, -1) };
  // Whoever comes back from a run must not see or hear, even briefly, that it is still due.
  const agenda = useAgenda(days, { eager: true });
  return (
    <OwnerScreen
      title={t(simpleView ? "time.today" : "tabs.Upcoming")}
      left={
        simpleView ?
          {
            label: t("simpleView.unlock"),
            icon: "lock",
            onPress: () => navigation.navigate("LeaveSimpleView"),
          }
        : null
      }
      right={{
        label: t("days.title"),
        icon: "days",
        onPress: () => navigation.navigate("DayPicker"),
      }}
    >
      <Loaded query={agenda}>
        {(all) => <Agenda key={ownerId} all={all} week={week} />}
      </Loaded>
      {!simpleView && (
        <AddButton
          label={t("upcoming.add")}
          onPress={() =>
            navigation.navigate("EventEditor", { id: system.newId() })
          }
        />
      )}
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  cardPane: { paddingLeft: space.lg },
});
