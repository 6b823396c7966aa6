import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReadAloud } from "@/hooks/speech";
import { Button } from "./Button";
import { EmptyPage } from "./EmptyState";
import { ListenButton } from "./ListenButton";

/** What an old reminder opens once its event or instruction has been deleted. */
export function Gone(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useReadAloud(t("event.gone"));
  return (
    <EmptyPage icon="cancelled" message={t("event.gone")}>
      <ListenButton text={t("event.gone")} />
      <Button
        large
        label={t("caution.stop")}
        icon="previous"
        tone="blue"
        onPress={navigation.goBack}
      />
    </EmptyPage>
  );
}
