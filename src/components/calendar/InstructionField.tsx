import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import type { EventValues } from "@/hooks/event-values";
import type { Form } from "@/hooks/forms";
import { useInstructions } from "@/hooks/instructions";
import { Button, IconButton } from "../Button";
import { Field } from "../form/Field";
import { InstructionRow } from "../instructions/InstructionRow";
import { List } from "../List";
import { Waiting } from "../Loaded";
import { Sheet } from "../Sheet";

type Props = {
  form: Form<EventValues>;
  /** An instruction that was just made for this event. */
  createdId?: string;
};

export function InstructionField({ form, createdId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const ownerId = useOwner().id;
  const { control, getValues, setValue } = form;
  const { data: instructions = [], isPending } = useInstructions();
  const [isChoosing, setChoosing] = useState(false);
  const id = useWatch({ control, name: "instructionId" });
  const linked = instructions.find((instruction) => instruction.id === id);

  useEffect(() => {
    if (createdId) setValue("instructionId", createdId);
  }, [createdId, setValue]);
  useEffect(() => {
    if (linked && getValues("title") === "")
      setValue("title", linked.title, { shouldValidate: true });
  }, [linked, getValues, setValue]);

  function choose(instructionId: string | null): void {
    setValue("instructionId", instructionId);
    setChoosing(false);
  }

  return (
    <Field label={t("eventEditor.instruction")}>
      {isPending ?
        <Waiting />
      : linked ?
        <InstructionRow
          instruction={linked}
          accessory={
            <IconButton
              label={t("eventEditor.unlink")}
              icon="close"
              onPress={() => choose(null)}
            />
          }
          onPress={() => setChoosing(true)}
        />
      : <>
          {instructions.length > 0 && (
            <Button
              label={t("eventEditor.chooseInstruction")}
              icon="steps"
              onPress={() => setChoosing(true)}
            />
          )}
          <Button
            label={t("instructionEditor.new")}
            icon="add"
            onPress={() =>
              navigation.navigate("InstructionEditor", {
                id: system.newId(),
                ownerId,
                isForEvent: true,
              })
            }
          />
        </>
      }
      {isChoosing && (
        <Sheet
          tall
          title={t("eventEditor.chooseInstruction")}
          onClose={() => setChoosing(false)}
        >
          <List
            items={instructions}
            keyOf={({ id }) => id}
            render={(instruction) => (
              <InstructionRow
                instruction={instruction}
                onPress={() => choose(instruction.id)}
              />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
