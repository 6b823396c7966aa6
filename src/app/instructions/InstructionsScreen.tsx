import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddButton } from "@/components/AddButton";
import { EmptyPage } from "@/components/EmptyState";
import { InstructionRow } from "@/components/instructions/InstructionRow";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { useServices } from "@/context/services";
import { useInstructions, useRemoveInstruction } from "@/hooks/instructions";

export function InstructionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const remove = useRemoveInstruction();
  return (
    <OwnerScreen title={t("tabs.Instructions")} left={null}>
      <Loaded query={useInstructions()}>
        {(instructions) =>
          instructions.length === 0 ?
            <EmptyPage icon="steps" message={t("instructions.empty")} />
          : <List
              items={instructions}
              keyOf={({ id }) => id}
              render={(instruction) => (
                <SwipeToDelete
                  id={instruction.id}
                  onDelete={() => remove(instruction)}
                >
                  <InstructionRow
                    instruction={instruction}
                    onPress={() =>
                      navigation.navigate("Instruction", { id: instruction.id })
                    }
                  />
                </SwipeToDelete>
              )}
            />
        }
      </Loaded>
      <AddButton
        label={t("instructions.add")}
        onPress={() =>
          navigation.navigate("InstructionEditor", { id: system.newId() })
        }
      />
    </OwnerScreen>
  );
}
