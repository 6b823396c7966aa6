import { questionSchema, type Question } from "@picture-steps/core/records";
import { useState } from "react";
import { z } from "zod";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import { putRecord } from "@/db/records";
import { t } from "@/i18n/i18n";
import { useRecordEditor, type EditorStart, type RecordEditor } from "./editor";

const { id, prompt, options } = questionSchema.shape;
const anyOption = z.object({
  text: z.string(),
  pictureId: z.string().nullable(),
});

// Options stay in the form under the other types, so that switching back loses no typing.
const schema = z.object({
  questions: z
    .array(
      z.discriminatedUnion("type", [
        z.object({
          id,
          prompt,
          type: z.enum(["yesno", "text"]),
          options: z.array(anyOption),
        }),
        z.object({
          id,
          prompt,
          type: z.literal("choice"),
          options: z
            .array(anyOption.extend({ text: options.element }))
            .refine(
              (all) =>
                new Set(
                  all.map(({ text }, index) => text.toLowerCase() || index)
                ).size === all.length,
              {
                error: () => t("surveyBuilder.sameOptions"),
              }
            ),
        }),
      ])
    )
    .min(1, { error: () => t("surveyBuilder.noQuestions") }),
});

export type SurveyValues = z.infer<typeof schema>;
type QuestionValues = SurveyValues["questions"][number];

/** A picture target is the path of an option's picture in the form. */
export type OptionPicturePath =
  `questions.${number}.options.${number}.pictureId`;

export const blankOption = { text: "", pictureId: null };

export function blankQuestion(id: string): QuestionValues {
  return {
    id,
    type: "yesno",
    prompt: "",
    options: [{ ...blankOption }, { ...blankOption }],
  };
}

function toValues({
  options,
  optionPictureIds,
  ...question
}: Question): QuestionValues {
  return question.type === "choice" ?
      {
        ...question,
        options: options.map((text, index) => ({
          text,
          pictureId: optionPictureIds?.[index] ?? null,
        })),
      }
    : { ...blankQuestion(question.id), ...question };
}

function toQuestion({ options, ...question }: QuestionValues): Question {
  return question.type === "choice" ?
      {
        ...question,
        options: options.map(({ text }) => text),
        optionPictureIds: options.map(({ pictureId }) => pictureId),
      }
    : { ...question, options: [] };
}

export function useSurveyEditor(
  start: EditorStart<"survey", SurveyValues>
): RecordEditor<SurveyValues> {
  const ownerId = useOwner().id;
  const { newId } = useServices().system;
  const { id, record } = start;
  const [stored] = useState(() => ({
    questions:
      record && !record.deleted ?
        record.questions.map(toValues)
      : [blankQuestion(newId())],
  }));
  return useRecordEditor(start, {
    schema,
    stored,
    write(editor, values, openedRev) {
      const createdBy = record?.createdBy ?? editor.accountId;
      const questions = values.questions.map(toQuestion);
      return putRecord(
        editor,
        "survey",
        {
          id,
          instructionId: id,
          ownerId,
          deleted: false,
          createdBy,
          questions,
        },
        openedRev
      );
    },
    placePicture: (form, target, pictureId) =>
      form.setValue(target as OptionPicturePath, pictureId),
  });
}
