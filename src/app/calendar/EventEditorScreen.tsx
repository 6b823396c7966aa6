import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { InstructionField } from "@/components/calendar/InstructionField";
import { ScheduleFields } from "@/components/calendar/ScheduleFields";
import { EditorLoader, EditorScreen } from "@/components/form/EditorScreen";
import { TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { PictureSlot } from "@/components/pictures/PictureButton";
import { PicturePicker } from "@/components/pictures/PicturePicker";
import { Row } from "@/components/Row";
import { size } from "@/constants/theme";
import { useEditorStart, type EditorStart } from "@/hooks/editor";
import { useEventEditor, type EventValues } from "@/hooks/event-form";
import type { RouteProps } from "../routes";

type Props = RouteProps<"EventEditor">;

function EventForm({
  start,
  navigation,
  route,
}: Props & { start: EditorStart<"event", EventValues> }): ReactNode {
  const { t } = useTranslation();
  const editor = useEventEditor(start, route.params.day);
  const { form, setPictureTarget } = editor;
  const { control } = form;
  const pictureId = useWatch({ control, name: "pictureId" });

  // The day that Event Detail showed may be gone after the edit, so this goes back to the list.
  function leave(): void {
    navigation.pop(
      navigation.getState().routes.at(-2)?.name === "EventDetail" ? 2 : 1
    );
  }

  return (
    <EditorScreen
      title={t(start.record ? "eventEditor.edit" : "eventEditor.new")}
      hasErrors={editor.hasErrors}
      onSave={() => editor.save(leave)}
    >
      <Page>
        {start.record && start.record.repeat.kind !== "none" && (
          <Banner
            icon="repeat"
            tone="blue"
            message={t("eventEditor.seriesHint")}
          />
        )}
        <TextField control={control} name="title" label={t("common.title")} />
        <Row
          lead={<PictureSlot id={pictureId} side={size.thumbnail} />}
          title={t(pictureId ? "picker.change" : "picker.add")}
          onPress={() => setPictureTarget("event")}
        />
        <InstructionField
          form={form}
          createdId={route.params.createdInstructionId}
        />
        <ScheduleFields editor={editor} />
        <TextField
          multiline
          control={control}
          name="description"
          label={t("eventEditor.description")}
        />
      </Page>
      {editor.pictureTarget && (
        <PicturePicker
          hasPicture={pictureId !== null}
          onPick={editor.pickPicture}
          onClose={() => setPictureTarget(null)}
        />
      )}
    </EditorScreen>
  );
}

export function EventEditorScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t("event.title")}
      query={useEditorStart<"event", EventValues>(
        "event",
        props.route.params.id
      )}
    >
      {(start) => <EventForm {...props} start={start} />}
    </EditorLoader>
  );
}
