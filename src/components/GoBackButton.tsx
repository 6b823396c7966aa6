import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";

/** The safe way out of a screen. */
export function GoBackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      large
      label={t("caution.stop")}
      icon="previous"
      tone="blue"
      onPress={onPress}
    />
  );
}
