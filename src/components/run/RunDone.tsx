import { addDays, SECOND } from "@picture-steps/core/days";
import { dueOrNext } from "@picture-steps/core/status";
import { StackActions, useNavigation } from "@react-navigation/native";
import { clamp } from "es-toolkit";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { editorScreens } from "@/constants/editors";
import { radius, space } from "@/constants/theme";
import { useMinute } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import { useSessionPhase } from "@/context/session";
import { useAgenda, useWhenWords } from "@/hooks/agenda";
import { useDoneExpiry } from "@/hooks/expiry";
import { useIsCramped } from "@/hooks/layout";
import { useReadAloud } from "@/hooks/speech";
import { useSteadyPress } from "@/hooks/steady-press";
import { usePalette } from "@/utils/use-palette";
import { asSentences } from "@/utils/words";
import { Button } from "../Button";
import { StatusBadge } from "../calendar/StatusBadge";
import { StatusMark } from "../calendar/StatusMark";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { BesideListen } from "../ListenButton";
import { Page } from "../Page";
import { Thumbnail } from "../pictures/Picture";
import { Row } from "../Row";
import { Stage } from "../Stage";
import { Heading, Text } from "../Text";

const TICK_SHOWN_FOR = 2 * SECOND;

function useGoHome(): () => void {
  const navigation = useNavigation();
  const isSignedIn = useSessionPhase() === "signedIn";
  return () => {
    // A reminder can open a run over an editor, whose draft must stay.
    const isOverEditor = navigation
      .getState()
      ?.routes.some(({ name }) =>
        Object.values<string>(editorScreens).includes(name)
      );
    if (isSignedIn && !isOverEditor)
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Upcoming" }));
    else navigation.goBack();
  };
}

type Finished = { pictureId: string | null };

function Reward({
  pictureId,
  message,
}: Finished & { message: string }): ReactNode {
  const { green } = usePalette();
  const side = clamp(useWindowDimensions().height - 520, 112, 220);
  const { t } = useTranslation();
  return (
    <Column style={styles.reward}>
      {pictureId ?
        <Thumbnail id={pictureId} side={side}>
          <StatusMark item={{ done: true, cancelled: false }} />
        </Thumbnail>
      : <View style={[styles.disc, { backgroundColor: green }]}>
          <Icon name="done" color="onGreen" size={72} />
        </View>
      }
      <Heading variant="step">{t("run.done")}</Heading>
      <Text variant="body" color="inkSoft" centered role="status">
        {message}
      </Text>
    </Column>
  );
}

/** Leads from Submit to Upcoming. Its moment on screen also keeps a second tap off the tabs. */
export function SurveySent({ pictureId }: Finished): ReactNode {
  const { t } = useTranslation();
  const goHome = useEffectEvent(useGoHome());
  useEffect(() => {
    const timer = setTimeout(() => goHome(), TICK_SHOWN_FOR);
    return () => clearTimeout(timer);
  }, []);
  useReadAloud(t("run.done"));
  return (
    <Page centered>
      <Reward pictureId={pictureId} message={t("survey.thanks")} />
    </Page>
  );
}

export function RunDone({
  title,
  pictureId,
}: Finished & { title: string }): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  useDoneExpiry(goHome);
  const today = useToday();
  const isCramped = useIsCramped();
  const { steady, shield } = useSteadyPress();
  const { isClient } = useOwner();
  const agenda = useAgenda({ from: addDays(today, -1), to: addDays(today, 1) });
  const items = agenda.isFetching ? undefined : agenda.data;
  const next = dueOrNext(items ?? [], useMinute());
  const whenWords = useWhenWords();
  const message = t(isClient ? "run.previewOver" : "run.doneMessage", {
    title,
  });
  const spoken =
    items ?
      asSentences(
        message,
        next && t("run.nextIs", { title: next.details.title }),
        next && whenWords(next)
      )
    : null;
  useReadAloud(spoken);
  return (
    <Stage
      style={shield}
      lead={<Reward pictureId={pictureId} message={message} />}
      footer={
        <BesideListen text={spoken ?? message} subject={t("run.done")}>
          <Button
            large
            label={t("run.home")}
            icon="upcoming"
            tone="blue"
            onPress={steady(goHome)}
          />
        </BesideListen>
      }
    >
      {next && (
        <>
          <Text variant="label" color="inkSoft">
            {t("run.comesNext")}
          </Text>
          <Row
            lead={
              <Thumbnail
                id={next.pictureId}
                fallback="upcoming"
                side={isCramped ? undefined : 88}
              />
            }
            title={next.details.title}
            detail={whenWords(next)}
          >
            <StatusBadge item={next} showsComing />
          </Row>
        </>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  reward: { alignItems: "center", paddingVertical: space.xs },
  disc: {
    width: 136,
    height: 136,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
