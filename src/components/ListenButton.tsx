import { noop } from "es-toolkit";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { useServices } from "@/context/services";
import { usePalette } from "@/utils/use-palette";
import { Button, IconButton } from "./Button";
import { Column, Inline } from "./Layout";

type Props = {
  text: string;
  /** Shows the loudspeaker alone, named for this subject. */
  subject?: string;
};

export function ListenButton({ text, subject }: Props): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { edge } = usePalette();
  const speak = (): void => void sound.speak(text).catch(noop);
  return subject ?
      <IconButton
        label={t("common.listenTo", { subject })}
        icon="listen"
        color="ink"
        style={[styles.round, { borderColor: edge }]}
        onPress={speak}
      />
    : <Button
        large
        label={t("common.listen")}
        icon="listen"
        style={styles.pill}
        onPress={speak}
      />;
}

/** A main button with the loudspeaker before it. */
export function BesideListen({
  children,
  ...listen
}: PropsWithChildren<Required<Props>>): ReactNode {
  return (
    <Inline gap="md">
      <ListenButton {...listen} />
      <Column fill>{children}</Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "center", paddingHorizontal: space.xl },
  round: {
    width: size.runnerButton,
    height: size.runnerButton,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
