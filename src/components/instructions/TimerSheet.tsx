import { SECOND } from "@picture-steps/core/days";
import { limits } from "@picture-steps/core/limits";
import { stepSchema } from "@picture-steps/core/records";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCheckedForm } from "@/hooks/forms";
import { typedNumber } from "@/utils/typed-number";
import { durationWords } from "@/utils/words";
import { Button } from "../Button";
import { Chips } from "../form/Chips";
import { TextField } from "../form/TextField";
import { Column, Inline } from "../Layout";
import { Sheet } from "../Sheet";

const usualSeconds = [30, 60, 120, 300, 600];

type Typed = { minutes: string; seconds: string };

function totalOf({ minutes, seconds }: Typed): number {
  return (typedNumber(minutes) ?? 0) * 60 + (typedNumber(seconds) ?? 0);
}

type Props = {
  seconds?: number;
  onSet: (seconds?: number) => void;
  onClose: () => void;
};

export function TimerSheet({ seconds = 0, onSet, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const schema = z
    .object({ minutes: z.string(), seconds: z.string() })
    .refine(
      (typed) => stepSchema.shape.durationSec.safeParse(totalOf(typed)).success,
      {
        path: ["minutes"],
        error: t("instructionEditor.timerRange", {
          longest: durationWords(limits.stepSeconds * SECOND),
        }),
      }
    );
  const { control, handleSubmit } = useCheckedForm(schema, {
    minutes: String(Math.floor(seconds / 60) || ""),
    seconds: String(seconds % 60 || ""),
  });
  return (
    <Sheet title={t("run.timer")} onClose={onClose}>
      <Chips
        label={t("instructionEditor.usualTimes")}
        options={usualSeconds.map((value) => ({
          value,
          label: durationWords(value * SECOND),
        }))}
        chosen={seconds}
        onPress={onSet}
      />
      <Inline gap="md" style={{ alignItems: "flex-start" }}>
        <Column fill>
          <TextField
            control={control}
            name="minutes"
            kind="number"
            label={t("instructionEditor.minutes")}
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="seconds"
            kind="number"
            label={t("instructionEditor.seconds")}
          />
        </Column>
      </Inline>
      <Button
        label={t("instructionEditor.setTimer")}
        icon="timer"
        tone="blue"
        onPress={handleSubmit((typed) => onSet(totalOf(typed)))}
      />
      {seconds > 0 && (
        <Button
          label={t("instructionEditor.removeTimer")}
          icon="remove"
          tone="danger"
          onPress={onSet}
        />
      )}
    </Sheet>
  );
}
