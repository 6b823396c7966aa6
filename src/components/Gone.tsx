import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useReadAloud } from "@/hooks/speech";
import { t } from "@/i18n/i18n";
import { EmptyPage } from "./EmptyState";
import { GoBackButton } from "./GoBackButton";
import { BesideListen } from "./ListenButton";

/** Takes the place of something that has been deleted, as when an old reminder is opened. */
export function Gone({
  message = t("event.gone"),
}: {
  message?: string;
}): ReactNode {
  const navigation = useNavigation();
  useReadAloud(message);
  return (
    <EmptyPage icon="cancelled" message={message}>
      <BesideListen text={message} subject={message}>
        <GoBackButton onPress={navigation.goBack} />
      </BesideListen>
    </EmptyPage>
  );
}
