import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useReadAloud } from "@/hooks/speech";
import { t } from "@/i18n/i18n";
import { Button } from "./Button";
import { EmptyPage } from "./EmptyState";
import { Column, Inline } from "./Layout";
import { ListenButton } from "./ListenButton";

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
      <Inline gap="md">
        <ListenButton text={message} subject={message} />
        <Column fill>
          <Button
            large
            label={t("caution.stop")}
            icon="previous"
            tone="blue"
            onPress={navigation.goBack}
          />
        </Column>
      </Inline>
    </EmptyPage>
  );
}
