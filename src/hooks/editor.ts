import type { RecordOf } from "@picture-steps/core/records";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { cloneDeep, isEqual, noop } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import type { Db } from "@/db/database";
import { readDraft, removeDraft, writeDraft } from "@/db/drafts";
import { findRecord, type Editor } from "@/db/records";
import { useTap } from "./actions";
import { confirmLeaving } from "./confirmations";
import { useDraftWriter } from "./drafts";
import { reportFailure } from "./failures";
import {
  useCheckedForm,
  useRecheck,
  type Form,
  type FormSchema,
} from "./forms";
import { useSnapshot, type Query } from "./local-query";
import { useAddPhotos } from "./photos";

type Kind = "event" | "instruction" | "survey";

type EditorDraft<T> = {
  values: T;
  openedRev?: string;
  /** What a picture was being chosen for. */
  pictureTarget: string | null;
};

export type EditorStart<K extends Kind, T> = {
  kind: K;
  id: string;
  record: (RecordOf<K> & { rev: string }) | null;
  draft: EditorDraft<T> | null;
};

export function useEditorStart<K extends Kind, T>(
  kind: K,
  id: string
): Query<EditorStart<K, T>> {
  const ownerId = useOwner().id;
  return useSnapshot(async (db: Db) => ({
    kind,
    id,
    record: await findRecord(db, kind, ownerId, id),
    draft: await readDraft<EditorDraft<T>>(db, { kind, id }),
  }));
}

type Options<T extends FieldValues> = {
  schema: FormSchema<T>;
  /** The form's values for the record as it is stored. */
  stored: T;
  /** Keeps a draft even of an untouched form, so that a restart reopens it. */
  isWaiting?: boolean;
  write: (editor: Editor, values: T, openedRev?: string) => Promise<void>;
  placePicture: (
    form: Form<T>,
    target: string,
    pictureId: string | null
  ) => void;
};

export type RecordEditor<T extends FieldValues> = {
  form: Form<T>;
  hasErrors: boolean;
  /** Stores the form if it is valid, and then goes on. */
  save: (then: () => void) => void;
  /** Drops the draft without asking, and then goes on. */
  discard: (then: () => void) => Promise<void>;
  pictureTarget: string | null;
  setPictureTarget: (target: string | null) => void;
  placePicture: (target: string, pictureId: string | null) => void;
  /** Gives the picture to the present target, and closes the picker. */
  pickPicture: (pictureId: string | null) => void;
};

/** A form over one record. It asks before dropping changes, and its draft outlives the app being closed. */
export function useRecordEditor<K extends Kind, T extends FieldValues>(
  { kind, id, record, draft }: EditorStart<K, T>,
  { schema, stored, isWaiting, write, placePicture }: Options<T>
): RecordEditor<T> {
  const navigation = useNavigation();
  const planner = usePlanner();
  const ownerId = useOwner().id;
  const store = useDraftWriter();
  const addPhotos = useAddPhotos();
  const form = useCheckedForm(schema, draft?.values ?? stored);
  const [base, setBase] = useState({
    values: stored,
    rev: draft ? draft.openedRev : record?.rev,
  });
  const [pictureTarget, setPictureTarget] = useState<string | null>(null);
  const isChanged = useWatch({
    control: form.control,
    compute: (values: T) => !isEqual(values, base.values),
  });
  /** The values that were last saved or knowingly dropped. */
  const settled = useRef(stored);

  useEffect(() => {
    function keepDraft(): void {
      const values = form.getValues();
      const content: EditorDraft<T> = {
        values,
        openedRev: base.rev,
        pictureTarget,
      };
      const isWorthKeeping =
        isWaiting ||
        pictureTarget !== null ||
        !isEqual(values, settled.current);
      store((db) =>
        isWorthKeeping ?
          writeDraft(db, { kind, id, ownerId, content })
        : removeDraft(db, { kind, id })
      );
    }
    keepDraft();
    return form.subscribe({ formState: { values: true }, callback: keepDraft });
  }, [form, store, kind, id, ownerId, base, pictureTarget, isWaiting]);

  const hasErrors = useRecheck(form);

  const takeInterruptedPick = useEffectEvent(async (target: string) => {
    const originals = await planner.services.photos.interruptedPick();
    await addPhotos(originals, (pictureId) =>
      placePicture(form, target, pictureId)
    );
  });
  useEffect(() => {
    if (draft?.pictureTarget)
      takeInterruptedPick(draft.pictureTarget).catch(reportFailure);
  }, [draft]);

  async function discard(then: () => void): Promise<void> {
    settled.current = cloneDeep(form.getValues());
    await planner.database
      .write((db) => removeDraft(db, { kind, id }))
      .catch(noop);
    then();
  }

  usePreventRemove(isChanged || pictureTarget !== null, async ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    const isSettled = isEqual(form.getValues(), settled.current);
    // A save has removed the draft already, so there is nothing to wait for.
    if (isSettled && pictureTarget === null) leave();
    else if (isSettled || (await confirmLeaving())) await discard(leave);
  });

  const save = useTap((then: () => void) =>
    form.handleSubmit(async (checked) => {
      const values = cloneDeep(form.getValues());
      // Saving what was not changed would undo an edit that arrived meanwhile.
      if (base.rev && !record?.deleted && isEqual(values, base.values))
        return then();
      const saved = await planner.save(async (editor) => {
        await write(editor, checked, base.rev);
        await removeDraft(editor.db, { kind, id });
        return findRecord(editor.db, kind, ownerId, id);
      });
      settled.current = values;
      setBase({ values, rev: saved?.rev });
      return then();
    })()
  );

  return {
    form,
    hasErrors,
    save,
    discard,
    pictureTarget,
    setPictureTarget,
    placePicture: (target, pictureId) => placePicture(form, target, pictureId),
    pickPicture(pictureId) {
      if (pictureTarget) placePicture(form, pictureTarget, pictureId);
      setPictureTarget(null);
    },
  };
}
