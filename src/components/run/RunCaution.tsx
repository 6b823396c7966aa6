import type { Caution } from "@picture-steps/core/status";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AgendaItem } from "@/db/agenda";
import { useWhenWords } from "@/hooks/agenda";
import { useDoneExpiry } from "@/hooks/expiry";
import { useIsCramped, useIsLow } from "@/hooks/layout";
import { useReadAloud } from "@/hooks/speech";
import { useSteadyPress } from "@/hooks/steady-press";
import { asSentences } from "@/utils/words";
import { Emblem } from "../Badge";
import { Button } from "../Button";
import { statusTones } from "../calendar/StatusBadge";
import { StatusMark } from "../calendar/StatusMark";
import { GoBackButton } from "../GoBackButton";
import { Column, Inline } from "../Layout";
import { BesideListen } from "../ListenButton";
import { Thumbnail } from "../pictures/Picture";
import { Stage } from "../Stage";
import { Heading, Text } from "../Text";

type Props = { item: AgendaItem; caution: Caution; onGoOn: () => void };

/** Says that something is done, missed or not due before it is started. Stopping is the easy way. */
export function RunCaution({ item, caution, onGoOn }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steady, shield } = useSteadyPress();
  useDoneExpiry(navigation.goBack, caution === "done");
  const status =
    caution === "early" || caution === "practice" ? "coming" : caution;
  const title = t(`caution.${caution}.title`);
  const message = t(`caution.${caution}.message`, {
    title: item.details.title,
    when: useWhenWords()(item),
  });
  const spoken = asSentences(title, message);
  useReadAloud(spoken);
  const isLow = useIsLow();
  const side = useIsCramped() ? 88 : 136;
  return (
    <Stage
      style={shield}
      lead={
        <Inline gap="lg" style={styles.signs}>
          <Thumbnail id={item.pictureId} fallback="upcoming" side={side}>
            <StatusMark item={item} />
          </Thumbnail>
          {!item.done && !item.cancelled && (
            <Emblem icon={status} tone={statusTones[status]} size={side} />
          )}
        </Inline>
      }
      footer={
        <Column>
          <Button
            large
            label={t(`caution.${caution}.goOn`)}
            icon="start"
            onPress={steady(onGoOn)}
          />
          <BesideListen text={spoken} subject={title}>
            <GoBackButton onPress={steady(navigation.goBack)} />
          </BesideListen>
        </Column>
      }
    >
      <Heading variant={isLow ? "heading" : "step"} centered>
        {title}
      </Heading>
      <Text variant="body" color="inkSoft" centered>
        {message}
      </Text>
    </Stage>
  );
}

const styles = StyleSheet.create({ signs: { justifyContent: "center" } });
