import { compact } from "es-toolkit";
import type { Db } from "@/db/database";
import type { Routine } from "@/db/instructions";
import { findPictures, type Picture } from "@/db/pictures";
import { putRecord, type Editor } from "@/db/records";
import { copyPicture, PictureNotHereError } from "./local-pictures";
import type { Workspace } from "./workspace";

/** The routine's pictures that belong to its owner, not to the community. */
export async function ownPhotosOf(
  db: Db,
  { instruction, survey }: Routine
): Promise<Picture[]> {
  const ids = compact([
    instruction.pictureId,
    ...instruction.steps.map(({ pictureId }) => pictureId),
    ...(survey?.questions.flatMap(
      ({ optionPictureIds = [] }) => optionPictureIds
    ) ?? []),
  ]);
  const pictures = await findPictures(db, instruction.ownerId, ids);
  if (pictures.length < new Set(ids).size) throw new PictureNotHereError();
  return pictures.filter(({ ownerId }) => ownerId !== null);
}

/** Makes an independent copy with its pictures and survey, and answers with its id. */
export async function copyRoutine(
  workspace: Workspace,
  editor: Editor,
  routine: Routine,
  ownerId: string,
  withPhotos = true
): Promise<string> {
  const { instruction, survey } = routine;
  const copies = new Map<string | null, string | null>();
  if (ownerId !== instruction.ownerId) {
    for (const photo of await ownPhotosOf(editor.db, routine)) {
      copies.set(
        photo.id,
        withPhotos ?
          await copyPicture(workspace, editor.db, photo, ownerId)
        : null
      );
    }
  }
  const copyOf = (pictureId: string | null): string | null =>
    copies.has(pictureId) ? (copies.get(pictureId) ?? null) : pictureId;
  const id = editor.newId();
  const steps = instruction.steps.map((step) => ({
    ...step,
    pictureId: copyOf(step.pictureId),
  }));
  await putRecord(editor, "instruction", {
    ...instruction,
    id,
    ownerId,
    pictureId: copyOf(instruction.pictureId),
    steps,
  });
  if (survey) {
    const questions = survey.questions.map((question) => ({
      ...question,
      optionPictureIds: question.optionPictureIds?.map(copyOf),
    }));
    const createdBy = editor.accountId;
    await putRecord(editor, "survey", {
      ...survey,
      id,
      instructionId: id,
      ownerId,
      createdBy,
      questions,
    });
  }
  return id;
}
