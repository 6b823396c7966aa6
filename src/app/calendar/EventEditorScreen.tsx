import { upcomingDays } from "@picture-steps/core/planning-window";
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
import { useFormats } from "@/context/clock";
import { overlays } from "@/context/overlays";
import { useOwner, useToday } from "@/context/owner";
import { useAccount, usePlanner } from "@/context/planner";
import { findAgendaItem } from "@/db/agenda";
import { useEditorStart, type EditorStart } from "@/hooks/editor";
import { useEventEditor } from "@/hooks/event-form";
import { firstDayOf, type EventValues } from "@/hooks/event-values";
import type { RouteProps, Routes } from "../routes";

type Props = RouteProps<"EventEditor">;

/** Goes back after a save, and says where the event is if it will be out of sight there. */
function useLeave(
  navigation: Props["navigation"]
): (saved: EventValues) => Promise<void> {
  const { t } = useTranslation();
  const { database } = usePlanner();
  const owner = useOwner();
  const formats = useFormats();
  const week = upcomingDays(useToday(), useAccount().futureDaysLimit);
  return async (saved) => {
    const below = navigation.getState().routes.at(-2);
    const isOverDetail = below?.name === "EventDetail";
    const isStillShown =
      isOverDetail &&
      (await database.read((db) =>
        findAgendaItem(db, owner, below.params as Routes["EventDetail"])
      ));
    navigation.pop(isOverDetail && !isStillShown ? 2 : 1);
    const day = firstDayOf(saved);
    if (!isStillShown && day > week.to)
      overlays.toast({
        message: t("eventEditor.savedFor", { day: formats.longDay(day) }),
      });
  };
}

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
  const leave = useLeave(navigation);

  return (
    <EditorScreen
      title={t(start.record ? "eventEditor.edit" : "eventEditor.new")}
      hasErrors={editor.hasErrors}
      onSave={() => editor.save(() => leave(form.getValues()))}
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
