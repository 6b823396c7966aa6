import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/services";
import type { InstructionValues } from "@/hooks/instruction-form";
import { useStarterPictureIds } from "@/hooks/pictures";
import { readyMadeRoutines } from "@/i18n/en/ready-made";
import { Column } from "../Layout";
import { Loaded } from "../Loaded";
import { Page } from "../Page";
import { CommunityPause } from "../pictures/CommunityPause";
import { Sheet } from "../Sheet";
import { Heading } from "../Text";
import { InstructionRow } from "./InstructionRow";

type Props = {
  onPick: (values: InstructionValues) => void;
  onClose: () => void;
};

export function ReadyMadeSheet({ onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useServices().system;
  return (
    <Sheet tall title={t("instructionEditor.readyMadeTitle")} onClose={onClose}>
      <Loaded query={useStarterPictureIds()}>
        {(ids) => (
          <Page>
            <CommunityPause />
            {(["living", "exercise"] as const).map((group) => (
              <Column key={group} gap="sm">
                <Heading variant="action">
                  {t(`instructionEditor.${group}`)}
                </Heading>
                {readyMadeRoutines
                  .filter((routine) => routine.group === group)
                  .map(({ title, picture, steps }) => (
                    <InstructionRow
                      key={title}
                      instruction={{
                        title,
                        pictureId: ids[picture] ?? null,
                        stepCount: steps.length,
                        hasSurvey: false,
                      }}
                      onPress={() =>
                        onPick({
                          title,
                          pictureId: ids[picture] ?? null,
                          steps: steps.map(({ picture, ...step }) => ({
                            ...step,
                            id: newId(),
                            pictureId: ids[picture] ?? null,
                          })),
                        })
                      }
                    />
                  ))}
              </Column>
            ))}
          </Page>
        )}
      </Loaded>
    </Sheet>
  );
}
