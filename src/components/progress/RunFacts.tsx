import { MINUTE } from "@picture-steps/core/days";
import { runFigures } from "@picture-steps/core/progress";
import type { Run, Step } from "@picture-steps/core/records";
import { runStateAt } from "@picture-steps/core/runs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats, useMinute } from "@/context/clock";
import { useOwner } from "@/context/owner";
import { durationWords } from "@/utils/words";
import { Badge } from "../Badge";
import { Column } from "../Layout";
import { Thumbnail } from "../pictures/Picture";
import { Row } from "../Row";

function roughly(time: number): string {
  return durationWords(
    time > 2 * MINUTE ? Math.round(time / MINUTE) * MINUTE : Math.max(0, time)
  );
}

export function RunFacts({
  runs,
  steps,
}: {
  runs: Run[];
  steps: Step[];
}): ReactNode {
  const { t } = useTranslation();
  const { completed, usualTime, mostLeft } = runFigures(
    runs,
    steps,
    useMinute()
  );
  return (
    <Column gap="sm">
      <Row
        icon="done"
        title={t("progress.finishedTimes", { count: completed })}
        detail={t("progress.startedTimes", { count: runs.length })}
      />
      {usualTime !== null && (
        <Row
          icon="timer"
          title={t("progress.usuallyTakes", { time: roughly(usualTime) })}
        />
      )}
      {mostLeft && (
        <Row
          lead={
            <Thumbnail id={steps[mostLeft.index].pictureId} fallback="steps" />
          }
          title={t("progress.mostLeft", { number: mostLeft.index + 1 })}
          detail={t("progress.mostLeftDetail", {
            text: steps[mostLeft.index].text,
            count: mostLeft.times,
          })}
        />
      )}
    </Column>
  );
}

export function RunRow({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const state = runStateAt(run, useMinute());
  const startedAt = Date.parse(run.startedAt);
  const isDone = state === "completed";
  return (
    <Row
      title={useFormats().dayAndTime(startedAt, useOwner().tz)}
      detail={
        run.finishedAt && isDone ?
          roughly(Date.parse(run.finishedAt) - startedAt)
        : t("instructionEditor.step", { number: run.lastStepIndex + 1 })
      }
    >
      <Badge
        icon={
          isDone ? "done"
          : state === "abandoned" ?
            "missed"
          : "start"
        }
        tone={isDone ? "green" : "grey"}
        label={t(`progress.${state}`)}
      />
    </Row>
  );
}
