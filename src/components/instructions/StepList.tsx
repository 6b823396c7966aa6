import { limits } from "@picture-steps/core/limits";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Sortable from "react-native-sortables";
import { space } from "@/constants/theme";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/actions";
import { confirmRemoval } from "@/hooks/confirmations";
import type { RecordEditor } from "@/hooks/editor";
import {
  blankStep,
  COVER,
  isBlankStep,
  NEW_STEPS,
  type InstructionValues,
} from "@/hooks/instruction-form";
import { useAddPhotos, usePickPhotos } from "@/hooks/photos";
import { Banner, Failure } from "../Banner";
import { Button } from "../Button";
import type { PageRef } from "../Page";
import { PicturePicker } from "../pictures/PicturePicker";
import { StepCard } from "./StepCard";
import { TimerSheet } from "./TimerSheet";

/** The sortable list measures a new card out of sight, and focus would scroll there. */
const PLACING_TIME = 300;

type Props = { editor: RecordEditor<InstructionValues>; page: PageRef };

export function StepList({ editor, page }: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const pickPhotos = usePickPhotos();
  const addPhotos = useAddPhotos();
  const { form, pictureTarget, setPictureTarget } = editor;
  const { control, getValues, setValue, setFocus, formState } = form;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "steps",
  });
  const [timerIndex, setTimerIndex] = useState<number | null>(null);
  const [addedId, setAddedId] = useState<string | null>(null);
  const room = limits.steps - fields.length;

  useEffect(() => {
    const timer = setTimeout(() => {
      const index = getValues("steps").findIndex(({ id }) => id === addedId);
      if (index >= 0 && getValues(`steps.${index}.text`) === "")
        setFocus(`steps.${index}.text`);
    }, PLACING_TIME);
    return () => clearTimeout(timer);
  }, [addedId, getValues, setFocus]);

  function addStep(): void {
    const id = system.newId();
    setAddedId(id);
    append(blankStep(id), { shouldFocus: false });
  }

  const removeStep = useCallback(
    async (index: number) => {
      const name = t("instructionEditor.step", { number: index + 1 });
      if (
        isBlankStep(getValues(`steps.${index}`)) ||
        (await confirmRemoval(name))
      )
        remove(index);
    },
    [getValues, remove, t]
  );
  const addFromPhotos = useAction(async () => {
    setPictureTarget(NEW_STEPS);
    try {
      await addPhotos(await pickPhotos(room), (id) =>
        editor.placePicture(NEW_STEPS, id)
      );
    } finally {
      setPictureTarget(null);
    }
  });

  return (
    <>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={space.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={page}
        data={fields}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        renderItem={({ index }) => (
          <StepCard
            control={control}
            index={index}
            isLast={index === fields.length - 1}
            onMove={move}
            onRemove={removeStep}
            onPicture={setPictureTarget}
            onTimer={setTimerIndex}
          />
        )}
      />
      <Failure
        message={
          formState.errors.steps?.root?.message ??
          formState.errors.steps?.message
        }
      />
      {room > 0 ?
        <>
          <Button
            label={t("instructionEditor.addStep")}
            icon="add"
            tone="amber"
            onPress={addStep}
          />
          <Button
            label={t("instructionEditor.fromPhotos")}
            icon="gallery"
            isBusy={addFromPhotos.isBusy}
            onPress={addFromPhotos.run}
          />
        </>
      : <Banner
          icon="info"
          tone="grey"
          message={t("instructionEditor.full", { count: limits.steps })}
        />
      }
      {pictureTarget && pictureTarget !== NEW_STEPS && (
        <PicturePicker
          hasPicture={[
            { id: COVER, pictureId: getValues("pictureId") },
            ...getValues("steps"),
          ].some(
            ({ id, pictureId }) => id === pictureTarget && pictureId !== null
          )}
          onPick={editor.pickPicture}
          onClose={() => setPictureTarget(null)}
        />
      )}
      {timerIndex !== null && (
        <TimerSheet
          seconds={getValues(`steps.${timerIndex}.durationSec`)}
          onSet={(seconds) => {
            setValue(`steps.${timerIndex}.durationSec`, seconds);
            setTimerIndex(null);
          }}
          onClose={() => setTimerIndex(null)}
        />
      )}
    </>
  );
}
