import { limits } from "@picture-steps/core/limits";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, Failure } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EditorLoader, EditorScreen } from "@/components/form/EditorScreen";
import { QuestionCard } from "@/components/instructions/QuestionCard";
import { Page } from "@/components/Page";
import { PicturePicker } from "@/components/pictures/PicturePicker";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { setDeleted } from "@/db/instructions";
import { useTap } from "@/hooks/actions";
import { confirmRemoval } from "@/hooks/confirmations";
import { useEditorStart, type EditorStart } from "@/hooks/editor";
import {
  blankQuestion,
  useSurveyEditor,
  type OptionPicturePath,
  type SurveyValues,
} from "@/hooks/survey-form";
import type { RouteProps } from "../routes";

type Props = RouteProps<"SurveyBuilder">;

function SurveyForm({
  start,
  navigation,
}: Props & { start: EditorStart<"survey", SurveyValues> }): ReactNode {
  const { t } = useTranslation();
  const { save, services } = usePlanner();
  const ownerId = useOwner().id;
  const editor = useSurveyEditor(start);
  const { control, getValues, formState } = editor.form;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "questions",
  });
  const error = formState.errors.questions;

  async function removeQuestion(index: number): Promise<void> {
    const name = t("surveyBuilder.question", { number: index + 1 });
    if (
      getValues(`questions.${index}.prompt`) === "" ||
      (await confirmRemoval(name))
    )
      remove(index);
  }

  const removeSurvey = useTap(async () => {
    if (!(await confirmRemoval(t("surveyBuilder.theSurvey")))) return;
    await save((edit) => setDeleted(edit, "survey", ownerId, start.id, true));
    await editor.discard(navigation.goBack);
  });

  return (
    <EditorScreen
      title={t("survey.badge")}
      hasErrors={editor.hasErrors}
      onSave={() => editor.save(navigation.goBack)}
    >
      <Page>
        {fields.map(({ id }, index) => (
          <QuestionCard
            key={id}
            editor={editor}
            index={index}
            isLast={index === fields.length - 1}
            onMove={move}
            onRemove={removeQuestion}
          />
        ))}
        <Failure message={error?.root?.message ?? error?.message} />
        {fields.length < limits.questions ?
          <Button
            label={t("surveyBuilder.addQuestion")}
            icon="add"
            tone="amber"
            onPress={() => append(blankQuestion(services.system.newId()))}
          />
        : <Banner
            icon="info"
            tone="grey"
            message={t("surveyBuilder.full", { count: limits.questions })}
          />
        }
        {start.record && !start.record.deleted && (
          <Button
            label={t("surveyBuilder.remove")}
            icon="remove"
            tone="danger"
            onPress={removeSurvey}
          />
        )}
      </Page>
      {editor.pictureTarget && (
        <PicturePicker
          hasPicture={
            getValues(editor.pictureTarget as OptionPicturePath) !== null
          }
          onPick={editor.pickPicture}
          onClose={() => editor.setPictureTarget(null)}
        />
      )}
    </EditorScreen>
  );
}

export function SurveyBuilderScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t("survey.badge")}
      query={useEditorStart<"survey", SurveyValues>(
        "survey",
        props.route.params.id
      )}
    >
      {(start) => <SurveyForm {...props} start={start} />}
    </EditorLoader>
  );
}
