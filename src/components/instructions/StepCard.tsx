import { SECOND } from "@picture-steps/core/days";
import { memo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Sortable from "react-native-sortables";
import { size, space } from "@/constants/theme";
import type { Form } from "@/hooks/forms";
import type { InstructionValues } from "@/hooks/instruction-form";
import { durationWords } from "@/utils/words";
import { OrderedCard, type Ordering } from "../form/OrderedCard";
import { TextField } from "../form/TextField";
import { Icon } from "../Icon";
import { Inline } from "../Layout";
import { BesidePicture } from "../pictures/BesidePicture";
import { PictureButton } from "../pictures/PictureButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type Props = Ordering & {
  control: Form<InstructionValues>["control"];
  onPicture: (stepId: string) => void;
  onTimer: (index: number) => void;
};

export const StepCard = memo(function StepCard({
  control,
  onPicture,
  onTimer,
  ...ordering
}: Props): ReactNode {
  const { t } = useTranslation();
  const { index } = ordering;
  const step = useWatch({ control, name: `steps.${index}` });
  // The sortable list drops a removed card one render after the form does.
  if (!step) return null;
  const name = t("instructionEditor.step", { number: index + 1 });
  const timer =
    step.durationSec ?
      durationWords(step.durationSec * SECOND)
    : t("instructionEditor.addTimer");
  return (
    <OrderedCard
      {...ordering}
      name={name}
      heading={
        <Sortable.Handle>
          <Inline style={styles.handle}>
            <Icon name="grip" color="inkSoft" />
            <Text variant="label" color="inkSoft" selectable={false}>
              {name}
            </Text>
          </Inline>
        </Sortable.Handle>
      }
    >
      <BesidePicture
        picture={
          <PictureButton
            id={step.pictureId}
            side={80}
            name={name}
            onPress={() => onPicture(step.id)}
          />
        }
      >
        <TextField
          multiline
          hideLabel
          control={control}
          name={`steps.${index}.text`}
          label={name}
          selectTextOnFocus={step.text === t("instructionEditor.photoStep")}
          placeholder={t("instructionEditor.stepHint")}
        />
      </BesidePicture>
      <Touchable
        aria-label={`${timer}, ${name}`}
        style={styles.timer}
        onPress={() => onTimer(index)}
      >
        <Icon name="timer" color="blueInk" size={16} />
        <Text variant="label" color="blueInk">
          {timer}
        </Text>
      </Touchable>
    </OrderedCard>
  );
});

const styles = StyleSheet.create({
  handle: { minHeight: size.target },
  timer: {
    minHeight: size.target,
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginVertical: -space.md,
  },
});
