import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { InstructionSummary } from "@/db/instructions";
import { Badge } from "../Badge";
import { Thumbnail } from "../pictures/Picture";
import { Row, type RowProps } from "../Row";

type Props = Pick<RowProps, "onPress" | "accessory"> & {
  instruction: Omit<InstructionSummary, "id" | "deleted">;
};

export function InstructionRow({
  instruction: { title, pictureId, stepCount, hasSurvey },
  ...row
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      lead={<Thumbnail id={pictureId} fallback="steps" />}
      title={title}
      detail={t("instructions.stepCount", { count: stepCount })}
    >
      {hasSurvey && (
        <Badge icon="survey" tone="blue" label={t("survey.badge")} />
      )}
    </Row>
  );
}
