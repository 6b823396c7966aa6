import { MINUTE, SECOND } from "@picture-steps/core/days";
import { limits } from "@picture-steps/core/limits";
import { answerFault } from "@picture-steps/core/runs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useOwner } from "@/context/owner";
import type { RunStart } from "@/db/run-start";
import { useOpenRun, usePracticeEnd } from "@/hooks/runs";
import { useReadAloud } from "@/hooks/speech";
import { useSteadyPress } from "@/hooks/steady-press";
import { asSentences } from "@/utils/words";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { ListenButton } from "../ListenButton";
import { Picture } from "../pictures/Picture";
import { Stage } from "../Stage";
import { AnswerInput } from "./AnswerInput";
import { Position } from "./Position";
import { RunDone, SurveySent } from "./RunDone";
import { StepTimer } from "./StepTimer";
import { Prompt, Words } from "./Words";

/** How long someone may be busy with one step, beyond its timer. */
const LONGEST_STEP = 30 * MINUTE;

type Props = { start: RunStart; onNext: () => void; reopen: () => void };

/** Leads through the steps, then the survey, then says that it is done. */
export function RunPlayer({ start, onNext, reopen }: Props): ReactNode {
  const { t } = useTranslation();
  const { steps, questions } = start;
  const run = useOpenRun(start);
  const { isClient } = useOwner();
  const { steady, shield } = useSteadyPress();
  const [refusedAt, setRefusedAt] = useState<number | null>(null);

  const { position, reachedAt, answers, timers } = run.place;
  const step = steps.at(position);
  const busyUntil =
    reachedAt + (step?.durationSec ?? 0) * SECOND + LONGEST_STEP;
  usePracticeEnd(start, run.isFinished ? Infinity : busyUntil, reopen);
  const question = step ? undefined : questions[position - steps.length];
  const [number, count] =
    step ?
      [position + 1, steps.length]
    : [position - steps.length + 1, questions.length];
  const where = t(step ? "run.stepOf" : "run.questionOf", {
    number,
    total: count,
  });
  const isLast = position === steps.length + questions.length - 1;
  const fault = question && answerFault(question, answers[question.id]);
  const complaint =
    fault && refusedAt === position ?
      t(`survey.${fault}`, { count: limits.textAnswer })
    : null;

  const text = step?.text ?? question?.prompt ?? "";
  const choices =
    question?.type === "yesno" ?
      [t("survey.yesOrNo")]
    : (question?.options ?? []);
  const spoken = step ? text : asSentences(text, ...choices);
  useReadAloud(
    run.isFinished ? null : (complaint ?? spoken),
    complaint ?? asSentences(where, text)
  );

  if (run.isFinished) {
    return question && !isClient ?
        <SurveySent pictureId={start.pictureId} />
      : <RunDone title={start.title} pictureId={start.pictureId} />;
  }

  function goOn(): void {
    onNext();
    run.next();
  }

  const words = <Words text={text} />;
  return (
    <Stage
      style={shield}
      contentKey={position}
      top={
        <Position
          number={number}
          count={count}
          label={where}
          complaint={complaint}
        />
      }
      lead={
        step?.pictureId ?
          <Picture
            id={step.pictureId}
            label={step.text}
            style={styles.picture}
          />
        : question ?
          <Prompt text={text} spoken={spoken} subject={where} />
        : words
      }
      footer={
        <>
          {step?.durationSec ?
            <Inline gap="lg">
              <ListenButton text={spoken} subject={where} />
              <StepTimer
                key={step.id}
                seconds={step.durationSec}
                startedAt={timers[step.id]}
                onRestart={() => run.restartTimer(step.id)}
              />
            </Inline>
          : step && <ListenButton text={spoken} />}
          <View style={styles.buttons}>
            <Button
              large
              label={t("common.back")}
              icon="previous"
              disabled={position === 0}
              style={styles.back}
              onPress={steady(run.back)}
            />
            <Button
              large
              label={t(
                !isLast ? "run.next"
                : step ? "run.finish"
                : "survey.submit"
              )}
              icon={isLast ? "done" : "next"}
              tone={
                fault ? "plain"
                : isLast ?
                  "green"
                : "blue"
              }
              isBusy={run.isFinishing}
              style={styles.next}
              onPress={fault ? () => setRefusedAt(position) : steady(goOn)}
            />
          </View>
        </>
      }
    >
      {step?.pictureId && words}
      {question && (
        <AnswerInput
          question={question}
          value={answers[question.id]}
          onChange={(value) => run.answer(question.id, value)}
        />
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 160 },
  buttons: { flexDirection: "row", gap: space.md },
  back: { flex: 4, paddingHorizontal: space.sm },
  next: { flex: 5, paddingHorizontal: space.sm },
});
