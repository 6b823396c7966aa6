import { StackActions } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAnimatedRef } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { EditorLoader, EditorScreen } from "@/components/form/EditorScreen";
import { TextField } from "@/components/form/TextField";
import { ReadyMadeSheet } from "@/components/instructions/ReadyMadeSheet";
import { StepList } from "@/components/instructions/StepList";
import { Page, type PageRef } from "@/components/Page";
import { BesidePicture } from "@/components/pictures/BesidePicture";
import { PictureButton } from "@/components/pictures/PictureButton";
import { Heading } from "@/components/Text";
import { useOwner } from "@/context/owner";
import { useAccount } from "@/context/planner";
import { useEditorStart, type EditorStart } from "@/hooks/editor";
import {
  COVER,
  isBlankStep,
  NEW_STEPS,
  useInstructionEditor,
  type InstructionValues,
} from "@/hooks/instruction-form";
import { useRoutine } from "@/hooks/instructions";
import type { RouteProps } from "../routes";

type Props = RouteProps<"InstructionEditor">;

function InstructionForm({
  start,
  navigation,
  route,
}: Props & {
  start: EditorStart<"instruction", InstructionValues>;
}): ReactNode {
  const { t } = useTranslation();
  const ownerId = useOwner().id;
  const isSupport = useAccount().role === "support";
  const page: PageRef = useAnimatedRef();
  const editor = useInstructionEditor(start);
  const { control, getValues, reset } = editor.form;
  // A double tap gives the route a second id, and the form keeps the first.
  const { id } = start;
  const { isForEvent } = route.params;
  const survey = useRoutine(id).data?.survey;
  const pictureId = useWatch({ control, name: "pictureId" });
  const isBlank = useWatch({
    control,
    name: "steps",
    compute: (steps) => steps.every(isBlankStep),
  });
  const [isBrowsing, setBrowsing] = useState(false);
  // Saving now would leave out the photos that are still on their way in.
  const isAddingPhotos = editor.pictureTarget === NEW_STEPS;

  function leave(): void {
    if (isForEvent)
      navigation.dispatch(
        StackActions.popTo(
          "EventEditor",
          { createdInstructionId: id },
          { merge: true }
        )
      );
    else navigation.goBack();
  }

  function takeReadyMade(routine: InstructionValues): void {
    reset({
      ...routine,
      title: getValues("title") || routine.title,
      pictureId: getValues("pictureId") ?? routine.pictureId,
    });
    setBrowsing(false);
  }

  return (
    <EditorScreen
      title={t(
        start.record ? "instructionEditor.edit" : "instructionEditor.new"
      )}
      hasErrors={editor.hasErrors}
      onSave={isAddingPhotos ? undefined : () => editor.save(leave)}
    >
      <Page ref={page}>
        {isBlank && (
          <Button
            label={t("instructionEditor.readyMade")}
            icon="readyMade"
            onPress={() => setBrowsing(true)}
          />
        )}
        <BesidePicture
          picture={
            <PictureButton
              id={pictureId}
              side={86}
              name={t("instructions.one")}
              onPress={() => editor.setPictureTarget(COVER)}
            />
          }
        >
          <TextField control={control} name="title" label={t("common.title")} />
        </BesidePicture>
        <Heading>{t("instructions.steps")}</Heading>
        <StepList editor={editor} page={page} />
        {isSupport && (
          <Button
            label={t(survey ? "surveyBuilder.edit" : "surveyBuilder.add")}
            icon="survey"
            disabled={isAddingPhotos}
            onPress={() =>
              editor.save(() =>
                navigation.navigate("SurveyBuilder", { id, ownerId })
              )
            }
          />
        )}
      </Page>
      {isBrowsing && (
        <ReadyMadeSheet
          onPick={takeReadyMade}
          onClose={() => setBrowsing(false)}
        />
      )}
    </EditorScreen>
  );
}

export function InstructionEditorScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t("instructions.one")}
      query={useEditorStart<"instruction", InstructionValues>(
        "instruction",
        props.route.params.id
      )}
    >
      {(start) => <InstructionForm {...props} start={start} />}
    </EditorLoader>
  );
}
