import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { RecordVersion } from "@/components/calendar/RecordVersion";
import { EmptyPage } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { PinnedOwner, useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import {
  settleLostEdit,
  settleRefusedEdit,
  type LostEdit,
  type RefusedEdit,
} from "@/db/problems";
import { useTap } from "@/hooks/actions";
import { useProblems } from "@/hooks/problems";

function useCalendarName(): string {
  const { t } = useTranslation();
  const { account, isClient } = useOwner();
  return isClient ?
      t("clients.calendarOf", { name: account.displayName })
    : t("clients.ownCalendar");
}

function Lost({ edit }: { edit: LostEdit }): ReactNode {
  const { t } = useTranslation();
  const { save } = usePlanner();
  const settle = useTap((choice: "current" | "mine") =>
    save((editor) => settleLostEdit(editor, edit, choice))
  );
  return (
    <Section title={useCalendarName()}>
      <Text color="inkSoft">{t("problems.lost")}</Text>
      <RecordVersion
        label={t("problems.current")}
        record={edit.current}
        rival={edit.lost}
      >
        <Button
          label={t("problems.keep")}
          icon="done"
          tone="blue"
          onPress={() => settle("current")}
        />
      </RecordVersion>
      <RecordVersion
        label={t("problems.mine")}
        record={edit.lost}
        rival={edit.current}
      >
        <Button
          label={t("problems.useMine")}
          icon="undo"
          onPress={() => settle("mine")}
        />
      </RecordVersion>
    </Section>
  );
}

function Refused({ edit }: { edit: RefusedEdit }): ReactNode {
  const { t } = useTranslation();
  const { save } = usePlanner();
  const settle = useTap((choice: "retry" | "forget") =>
    save((editor) => settleRefusedEdit(editor, edit, choice))
  );
  return (
    <Section title={useCalendarName()}>
      <Text color="inkSoft">
        {t("problems.refused", { reason: edit.refusal })}
      </Text>
      <RecordVersion label={t("problems.mine")} record={edit.record}>
        <Button
          label={t("common.retry")}
          icon="retry"
          tone="blue"
          onPress={() => settle("retry")}
        />
        <Button
          label={t("problems.forget")}
          icon="remove"
          tone="danger"
          onPress={() => settle("forget")}
        />
      </RecordVersion>
    </Section>
  );
}

export function ProblemsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("problems.title")}>
      <Loaded query={useProblems()}>
        {({ lost, refused }) =>
          lost.length + refused.length === 0 ?
            <EmptyPage icon="done" tone="green" message={t("problems.none")} />
          : <Page>
              {lost.map((edit) => (
                <PinnedOwner key={edit.id} ownerId={edit.ownerId}>
                  <Lost edit={edit} />
                </PinnedOwner>
              ))}
              {refused.map((edit) => (
                <PinnedOwner key={edit.rev} ownerId={edit.ownerId}>
                  <Refused edit={edit} />
                </PinnedOwner>
              ))}
            </Page>
        }
      </Loaded>
    </Screen>
  );
}
