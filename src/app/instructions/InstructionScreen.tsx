import { SECOND } from "@picture-steps/core/days";
import { limits } from "@picture-steps/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { ProblemNotice } from "@/components/calendar/Notices";
import { Gone } from "@/components/Gone";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { PaperButtons } from "@/components/PaperButtons";
import { BesidePicture } from "@/components/pictures/BesidePicture";
import { Thumbnail } from "@/components/pictures/Picture";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Heading } from "@/components/Text";
import { overlays } from "@/context/overlays";
import { useClients, usePlanner } from "@/context/planner";
import type { Routine } from "@/db/instructions";
import { useTap } from "@/hooks/actions";
import { useRemoveInstruction, useRoutine } from "@/hooks/instructions";
import { usePaper } from "@/hooks/paper";
import { copyRoutine } from "@/sync/copy-routine";
import { durationWords } from "@/utils/words";
import type { RouteProps } from "../routes";

type Props = Pick<RouteProps<"Instruction">, "navigation"> & {
  routine: Routine;
};

function MoreActions({ navigation, routine }: Props): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner();
  const paper = usePaper();
  const removeInstruction = useRemoveInstruction();
  const { instruction } = routine;
  const remove = useTap(async () => {
    if (await removeInstruction(instruction)) navigation.goBack();
  });
  const duplicate = useTap(async () => {
    const title = [...t("instructions.copyOf", { title: instruction.title })]
      .slice(0, limits.title)
      .join("");
    const renamed = { ...routine, instruction: { ...instruction, title } };
    const id = await planner.save((editor) =>
      copyRoutine(planner, editor, renamed, instruction.ownerId)
    );
    navigation.replace("Instruction", { id });
    overlays.toast({ message: t("instructions.duplicated") });
  });
  return (
    <>
      <PaperButtons
        name={instruction.title}
        page={() => paper.instruction(instruction)}
      />
      <Button
        label={t("instructions.duplicate")}
        icon="copy"
        onPress={duplicate}
      />
      <Button
        label={t("common.delete")}
        icon="remove"
        tone="danger"
        onPress={remove}
      />
    </>
  );
}

function InstructionDetail({ navigation, routine }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, ownerId, title, steps } = routine.instruction;
  const hasOtherClients = useClients().some((client) => client.id !== ownerId);
  return (
    <List
      header={
        <>
          <BesidePicture
            picture={routine.pictureId && <Thumbnail id={routine.pictureId} />}
          >
            <Heading variant="step">{title}</Heading>
          </BesidePicture>
          <ProblemNotice recordId={id} />
          <Button
            large
            label={t("instructions.startNow")}
            icon="start"
            tone="blue"
            disabled={steps.length === 0}
            onPress={() => navigation.navigate("Runner", { instructionId: id })}
          />
          {routine.survey && (
            <Row
              icon="answers"
              title={t("survey.results")}
              onPress={() =>
                navigation.navigate("SurveyResults", { instructionId: id })
              }
            />
          )}
          {hasOtherClients && (
            <Row
              icon="clients"
              title={t("copy.title")}
              onPress={() => navigation.navigate("CopyToClients", { id })}
            />
          )}
          <Section title={t("instructions.steps")} />
        </>
      }
      items={steps}
      keyOf={(step) => step.id}
      render={(step) => (
        <Row
          lead={step.pictureId && <Thumbnail id={step.pictureId} />}
          title={step.text}
          detail={t("instructionEditor.step", {
            number: steps.indexOf(step) + 1,
          })}
        >
          {step.durationSec && (
            <Badge
              icon="timer"
              tone="amber"
              label={durationWords(step.durationSec * SECOND)}
            />
          )}
        </Row>
      )}
      footer={<MoreActions navigation={navigation} routine={routine} />}
    />
  );
}

export function InstructionScreen({
  navigation,
  route,
}: RouteProps<"Instruction">): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const routine = useRoutine(id);
  return (
    <OwnerScreen
      title={t("instructions.one")}
      right={
        routine.data && {
          label: t("common.edit"),
          icon: "edit",
          onPress: () => navigation.navigate("InstructionEditor", { id }),
        }
      }
    >
      <Loaded query={routine}>
        {(data) =>
          data ?
            <InstructionDetail navigation={navigation} routine={data} />
          : <Gone message={t("instructions.gone")} />
        }
      </Loaded>
    </OwnerScreen>
  );
}
