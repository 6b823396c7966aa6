import { SECOND, toIso } from "@picture-steps/core/days";
import { clamp, noop } from "es-toolkit";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "@/constants/theme";
import { useTimed } from "@/context/clock";
import { useServices } from "@/context/services";
import { useIsInForeground } from "@/hooks/foreground";
import { useAnnouncement } from "@/hooks/speech";
import { IconButton } from "../Button";
import { FillBar } from "../FillBar";
import { Icon } from "../Icon";
import { Column, Inline } from "../Layout";
import { Text } from "../Text";

type Props = { seconds: number; startedAt: number; onRestart: () => void };

/** Counts from the wall clock, so neither rotation nor the background holds it up. */
export function StepTimer({ seconds, startedAt, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const left = useTimed((now) =>
    clamp(seconds - Math.floor((now - startedAt) / SECOND), 0, seconds)
  );
  const isOver = left === 0;
  const wasOver = useRef(isOver);
  const isInForeground = useIsInForeground();
  useEffect(() => {
    // A timer that ends in the background chimes on return.
    if (!isInForeground) return;
    if (isOver && !wasOver.current) sound.chime().catch(noop);
    wasOver.current = isOver;
  }, [isOver, isInForeground, sound]);
  useAnnouncement(isOver ? t("run.timeIsUp") : null);
  // As 1:59:56, 12:30 or 0:05.
  const time = toIso(left * SECOND)
    .slice(11, 19)
    .replace(/^(00:)?0?/, "");
  const color = isOver ? "greenInk" : "inkSoft";
  return (
    <Inline fill>
      <Column gap="xs" fill>
        <FillBar
          label={t("run.timer")}
          share={left / seconds}
          color="amber"
          height={28}
        />
        <Inline style={styles.words}>
          <Icon name={isOver ? "done" : "timer"} color={color} />
          <Text variant="label" color={color} role={isOver ? "alert" : "timer"}>
            {isOver ? t("run.timeIsUp") : t("time.left", { time })}
          </Text>
        </Inline>
      </Column>
      {isOver && (
        <IconButton
          label={t("run.restartTimer")}
          icon="retry"
          style={styles.restart}
          onPress={onRestart}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: "center" },
  restart: { width: size.runnerButton, height: size.runnerButton },
});
