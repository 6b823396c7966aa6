import { createRequire } from "node:module";
import {
  addDays,
  eachDay,
  weekdayOf,
  type Day,
} from "@picture-steps/core/days";
import type { ChangedDay, TypedRecord } from "@picture-steps/core/records";
import { starterPhotoId } from "@picture-steps/server/community/starter-photos";
import { pick } from "es-toolkit";
import type { ReadyMadeRoutine } from "../../../src/i18n/en/ready-made";
import * as make from "./records";
import type { Activity } from "./weeks";

// To Node, the app's files are CommonJS, whose names an import cannot see.
const require = createRequire(import.meta.url);
const {
  readyMadeRoutines,
}: {
  readyMadeRoutines: ReadyMadeRoutine[];
} = require("../../../src/i18n/en/ready-made");

export const DAYS_OF_HISTORY = 42;

/** An activity as records. */
export type Plan = {
  activity: Activity;
  event: TypedRecord<"event">;
  instruction?: TypedRecord<"instruction">;
  survey?: TypedRecord<"survey">;
};

function routineNamed(title: string): ReadyMadeRoutine {
  const routine = readyMadeRoutines.find((routine) => routine.title === title);
  if (!routine) throw new Error(`There is no ready-made routine "${title}"`);
  return routine;
}

function cancelledDays(
  { cancelledWeeks = [], weekdays }: Activity,
  today: Day
): ChangedDay[] {
  return cancelledWeeks
    .flatMap((week) =>
      eachDay({
        from: addDays(today, 7 * week + 1),
        to: addDays(today, 7 * week + 7),
      })
    )
    .filter((day) => weekdays?.includes(weekdayOf(day)) ?? true)
    .map((date) => ({ date, movedTo: null, status: "cancelled" }));
}

export function planActivity(
  owner: { id: string },
  activity: Activity,
  today: Day,
  tz: string
): Plan {
  const { title, picture, time, weekdays, inDays, questions } = activity;
  const instruction =
    picture ? undefined : (
      make.instruction(
        owner,
        title,
        routineNamed(title).steps.map(({ picture, ...step }) => ({
          ...step,
          pictureId: starterPhotoId(picture),
        })),
        starterPhotoId(routineNamed(title).picture)
      )
    );
  const survey =
    instruction &&
    questions &&
    make.survey(
      owner,
      instruction.record.id,
      questions.map(({ type, prompt, options = {} }) => ({
        type,
        prompt,
        options: Object.keys(options),
        optionPictureIds: Object.values(options).map(starterPhotoId),
      }))
    );
  const event = make.event(owner, {
    ...pick(activity, [
      "title",
      "description",
      "durationMin",
      "reminderOffsetMin",
    ]),
    pictureId: starterPhotoId(picture ?? routineNamed(title).picture),
    startAt: {
      local: `${addDays(today, inDays ?? -DAYS_OF_HISTORY)}T${time}`,
      tz,
    },
    repeat:
      weekdays ?
        { kind: "weekly", weekdays }
      : { kind: inDays === undefined ? "daily" : "none", weekdays: [] },
    instructionId: instruction?.record.id ?? null,
    changedDays: cancelledDays(activity, today),
  });
  return { activity, event, instruction, survey };
}
