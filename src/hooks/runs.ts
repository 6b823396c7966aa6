import { remindsAt } from "@picture-steps/core/status";
import { RESUME_TIME, runStateAt } from "@picture-steps/core/runs";
import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import { useActiveRun } from "@/context/active-run";
import { useTimed } from "@/context/clock";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { useServices } from "@/context/services";
import { writeDraft } from "@/db/drafts";
import {
  readRunStart,
  type RunPlace,
  type RunRequest,
  type RunStart,
} from "@/db/run-start";
import {
  completeRun,
  findRunInProgress,
  saveRunPosition,
  type RunInProgress,
} from "@/db/runs";
import { useAction } from "./actions";
import { useDraftWriter } from "./drafts";
import { localKey } from "./keys";
import { useLocalQuery, useSnapshot, type Query } from "./local-query";

export function useRunStart(request: RunRequest): Query<RunStart | null> {
  const owner = useOwner();
  const { system } = useServices();
  return useSnapshot((db) =>
    readRunStart(db, owner, request, { now: system.now(), id: system.newId() })
  );
}

export function useRunInProgress(): RunInProgress | null {
  const owner = useOwner();
  const { system } = useServices();
  const { data } = useLocalQuery(localKey("runInProgress", owner.id), (db) =>
    findRunInProgress(db, owner, system.now())
  );
  const isResumable = useTimed((now) =>
    Boolean(data && runStateAt(data.run, now) === "in_progress")
  );
  return data && isResumable ? data : null;
}

/** Practice ticks nothing, so it reopens as the real run once the reminder is due and nobody is busy with it. */
export function usePracticeEnd(
  { item, run }: RunStart,
  busyUntil: number,
  reopen: () => void
): void {
  const dueAt = item && !run.eventId ? remindsAt(item) : Infinity;
  const isOver = useTimed((now) => now >= Math.max(dueAt, busyUntil));
  useEffect(() => {
    if (isOver) reopen();
  }, [isOver, reopen]);
}

export type OpenRun = {
  place: RunPlace;
  isFinishing: boolean;
  isFinished: boolean;
  back: () => void;
  /** Finishes the run after its last step or question. */
  next: () => void;
  answer: (questionId: string, value: string) => void;
  restartTimer: (stepId: string) => void;
};

/** Follows one run and saves it at every step. A support person's preview saves nothing. */
export function useOpenRun({
  run,
  steps,
  questions,
  place: first,
}: RunStart): OpenRun {
  const { save } = usePlanner();
  const store = useDraftWriter();
  const { system } = useServices();
  const isRecorded = !useOwner().isClient;

  function at(position: number, from: RunPlace): RunPlace {
    const step = steps.at(position);
    return {
      ...from,
      position,
      reachedAt: system.now(),
      timers: step ? { [step.id]: system.now(), ...from.timers } : from.timers,
    };
  }

  const [place, setPlace] = useState(() => at(first.position, first));
  const [isFinished, setFinished] = useState(false);
  const lastStepIndex = Math.min(place.position, steps.length - 1);
  const lastStepId = steps[lastStepIndex].id;

  // A failed save must not stop someone halfway; finishing saves it all again and says if that fails.
  useEffect(() => {
    if (isRecorded)
      save((editor) =>
        saveRunPosition(editor, { ...run, lastStepIndex, lastStepId })
      ).catch(noop);
  }, [isRecorded, save, run, lastStepIndex, lastStepId]);
  useEffect(() => {
    const draft = {
      kind: "run",
      id: run.id,
      ownerId: run.ownerId,
      content: place,
    } as const;
    if (isRecorded) store((db) => writeDraft(db, draft));
  }, [isRecorded, store, run, place]);
  useEffect(
    () => (isFinished ? undefined : system.keepAwake()),
    [isFinished, system]
  );
  useActiveRun(isFinished ? null : run);

  // A Runner that is still open the next morning must not carry on yesterday's routine.
  const navigation = useNavigation();
  const isLeft = useTimed((now) => now - place.reachedAt > RESUME_TIME);
  useEffect(() => {
    if (isLeft) navigation.goBack();
  }, [isLeft, navigation]);

  const finish = useAction(async () => {
    const answers = questions.map(({ id, prompt }) => ({
      questionId: id,
      prompt,
      value: place.answers[id] ?? "",
    }));
    if (isRecorded)
      await save((editor) =>
        completeRun(editor, { ...run, lastStepIndex, lastStepId }, answers)
      );
    setFinished(true);
  });

  return {
    place,
    isFinishing: finish.isBusy,
    isFinished,
    back: () => setPlace(at(place.position - 1, place)),
    next: () =>
      place.position + 1 < steps.length + questions.length ?
        setPlace(at(place.position + 1, place))
      : finish.run(),
    answer: (questionId, value) =>
      setPlace({
        ...place,
        answers: { ...place.answers, [questionId]: value },
      }),
    restartTimer: (stepId) =>
      setPlace({
        ...place,
        timers: { ...place.timers, [stepId]: system.now() },
      }),
  };
}
