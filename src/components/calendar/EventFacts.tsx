import { MINUTE } from "@picture-steps/core/days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useFormats } from "@/context/clock";
import { useOwner } from "@/context/owner";
import type { FoundItem } from "@/db/agenda";
import { useWhenWords } from "@/hooks/agenda";
import { durationWords, repeatWords } from "@/utils/words";
import { Icon } from "../Icon";
import { Column, Inline } from "../Layout";
import { Text } from "../Text";

function Fact({
  icon,
  children,
}: {
  icon: IconName;
  children: string;
}): ReactNode {
  return (
    <Inline>
      <View style={styles.icon}>
        <Icon name={icon} color="inkSoft" size={16} />
      </View>
      <Text color="inkSoft" style={styles.words}>
        {children}
      </Text>
    </Inline>
  );
}

export function EventFacts({ item, event }: FoundItem): ReactNode {
  const { t } = useTranslation();
  const { account } = useOwner();
  const { details, instruction } = item;
  const when = useWhenWords()(item);
  const creator = account.supporters.find(
    ({ id }) => id === event.createdBy
  )?.displayName;
  return (
    <Column gap="xs">
      <Fact icon="now">{item.moved ? t("event.movedTo", { when }) : when}</Fact>
      {details.durationMin !== null && (
        <Fact icon="timer">{durationWords(details.durationMin * MINUTE)}</Fact>
      )}
      <Fact icon="repeat">{repeatWords(details, useFormats())}</Fact>
      <Fact icon="reminder">
        {t("reminders.fact", { count: details.reminderOffsetMin })}
      </Fact>
      {instruction && (
        <Fact icon="steps">
          {t("instructions.stepCount", { count: instruction.stepCount })}
        </Fact>
      )}
      {event.createdBy !== event.ownerId && (
        <Fact icon="person">
          {t("event.addedBy", { name: creator ?? t("event.formerSupporter") })}
        </Fact>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: { width: space.xl, alignItems: "center" },
  words: { flex: 1 },
});
