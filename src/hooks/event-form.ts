import { weekdayOf, type Day } from "@picture-steps/core/days";
import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import { saveEvent } from "@/db/events";
import { usePlanningWindow } from "./agenda";
import { useRecordEditor, type EditorStart, type RecordEditor } from "./editor";
import {
  initialValues,
  inOwnZone,
  schemaFor,
  toDetails,
  type EventValues,
} from "./event-values";

export type EventEditor = RecordEditor<EventValues> & {
  setRepeat: (kind: EventValues["repeat"]) => void;
};

export function useEventEditor(
  start: EditorStart<"event", EventValues>,
  day?: Day
): EventEditor {
  const { id: ownerId, tz } = useOwner();
  const { system } = useServices();
  const window = usePlanningWindow();
  const { id, record } = start;
  const [stored] = useState(() => initialValues(record, day, tz, system.now()));
  const isWaiting = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === "InstructionEditor")
  );
  const editor = useRecordEditor(start, {
    schema: schemaFor(window, record ? stored : undefined),
    stored,
    isWaiting,
    write(editor, values, openedRev) {
      const edited = toDetails(values, tz);
      const details =
        record ? inOwnZone(edited, toDetails(stored, tz), record) : edited;
      return saveEvent(editor, { id, ownerId, details, tz, openedRev });
    },
    placePicture: (form, _target, pictureId) =>
      form.setValue("pictureId", pictureId),
  });
  return {
    ...editor,
    setRepeat(kind) {
      const { getValues, setValue } = editor.form;
      const { date, weekdays } = getValues();
      setValue("repeat", kind);
      if (kind === "weekly" && weekdays.length === 0)
        setValue("weekdays", [weekdayOf(date)]);
      // Once, on the day that the series began, would be never.
      if (kind === "none" && stored.repeat !== "none" && date < window.from)
        setValue("date", window.from);
    },
  };
}
