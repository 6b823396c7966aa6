import type { DayRange } from "@picture-steps/core/days";
import {
  progressOf,
  rangeOf,
  type Progress,
} from "@picture-steps/core/progress";
import type { Instruction, Run } from "@picture-steps/core/records";
import type { CalendarView } from "./agenda";
import { listSurveyResults, type SurveyResult } from "./answers";
import type { Db } from "./database";
import { listEvents } from "./events";
import { readDoneKeys } from "./outcomes";
import { findRecord } from "./records";
import { listRuns } from "./runs";

/** How one routine has gone. It has no instruction where it is a plain event. */
export type History = {
  title: string;
  instruction: Instruction | null;
  progress: Omit<Progress, "routines">;
  runs: Run[];
  results: SurveyResult[];
};

export async function readHistory(
  db: Db,
  owner: CalendarView,
  routineId: string,
  bars: DayRange[]
): Promise<History> {
  const range = rangeOf(bars);
  const events = (await listEvents(db, owner.id, range.from, range.to)).filter(
    (event) =>
      event.id === routineId ||
      [event, ...event.earlier].some(
        ({ instructionId }) => instructionId === routineId
      )
  );
  const done = await readDoneKeys(db, owner.id, events, range);
  const { routines, ...progress } = progressOf(
    events,
    done,
    bars,
    owner.tz,
    routineId
  );
  const instruction = await findRecord(db, "instruction", owner.id, routineId);
  return {
    title:
      (instruction ?? routines.get(routineId)?.latest.details ?? events.at(0))
        ?.title ?? "",
    instruction,
    progress,
    runs: await listRuns(db, owner.id, routineId),
    results: await listSurveyResults(db, owner.id, routineId),
  };
}
