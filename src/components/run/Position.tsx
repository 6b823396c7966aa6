import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOwner } from "@/context/owner";
import { useBarTextGrowth } from "@/hooks/layout";
import { Badge } from "../Badge";
import { FillBar } from "../FillBar";
import { Column, Inline } from "../Layout";
import { Text } from "../Text";

/** Beyond this many, pieces get too small to tell apart. */
const MOST_PIECES = 12;

type Props = {
  number: number;
  count: number;
  label: string;
  /** Takes the bar's place, so that no answer moves under a finger. */
  complaint: string | null;
};

export function Position({
  number,
  count,
  label,
  complaint,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="md">
      {useOwner().isClient && (
        <Badge icon="preview" tone="amber" label={t("run.preview")} />
      )}
      <Column fill>
        {complaint ?
          <View role="alert">
            <Badge icon="warning" tone="red" label={complaint} />
          </View>
        : <FillBar
            label={label}
            share={number / count}
            color="blue"
            pieces={count > MOST_PIECES ? 1 : count}
          />
        }
      </Column>
      <Text
        variant="action"
        role="status"
        maxFontSizeMultiplier={useBarTextGrowth()}
      >
        {t("run.position", { number, total: count })}
      </Text>
    </Inline>
  );
}
