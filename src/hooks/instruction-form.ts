import { instructionSchema, type Step } from "@picture-steps/core/records";
import { useState } from "react";
import type { z } from "zod";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import { putRecord } from "@/db/records";
import { t } from "@/i18n/i18n";
import { useRecordEditor, type EditorStart, type RecordEditor } from "./editor";

const schema = instructionSchema.pick({ title: true }).extend({
  pictureId: instructionSchema.shape.pictureId.unwrap(),
  steps: instructionSchema.shape.steps.min(1, {
    error: () => t("instructionEditor.noSteps"),
  }),
});

export type InstructionValues = z.infer<typeof schema>;

// A picture is for a step, named by its id, or for one of these.
export const COVER = "cover";
export const NEW_STEPS = "new steps";

export function blankStep(id: string): Step {
  return { id, text: "", pictureId: null };
}

export function isBlankStep({ text, pictureId }: Step): boolean {
  return text === "" && pictureId === null;
}

export function useInstructionEditor(
  start: EditorStart<"instruction", InstructionValues>
): RecordEditor<InstructionValues> {
  const ownerId = useOwner().id;
  const { newId } = useServices().system;
  const { id, record } = start;
  const [stored] = useState(() => ({
    title: record?.title ?? "",
    pictureId: record?.pictureId ?? null,
    steps: record?.steps ?? [blankStep(newId())],
  }));
  return useRecordEditor(start, {
    schema,
    stored,
    write: (editor, values, openedRev) =>
      putRecord(
        editor,
        "instruction",
        { ...values, id, ownerId, deleted: false },
        openedRev
      ),
    placePicture({ getValues, setValue }, target, pictureId) {
      if (target === COVER) return setValue("pictureId", pictureId);
      const steps = getValues("steps");
      const index = steps.findIndex((step) => step.id === target);
      if (index >= 0) return setValue(`steps.${index}.pictureId`, pictureId);
      const kept = steps.filter((step) => !isBlankStep(step));
      const text = t("instructionEditor.photoStep");
      setValue("steps", [...kept, { id: newId(), text, pictureId }]);
    },
  });
}
