import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space } from "@/constants/theme";
import { useDialog, type Confirmation } from "@/context/overlays";
import { useIsLandscape } from "@/hooks/layout";
import { useSpokenText } from "@/hooks/speech";
import { useSteadyPress } from "@/hooks/steady-press";
import { asSentences } from "@/utils/words";
import { usePalette } from "@/utils/use-palette";
import { Emblem } from "./Badge";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Heading, Text } from "./Text";

type Props = Confirmation & { answer: (accepted: boolean) => void };

function Dialog({
  icon,
  tone,
  title,
  message,
  accept,
  decline,
  answer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { shield } = useSteadyPress();
  useSpokenText(asSentences(title, message));
  return (
    <Overlay topmost label={title} onClose={() => answer(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.middle}
      >
        <View
          style={[
            styles.card,
            { backgroundColor: palette.card, borderColor: palette.edge },
            shield,
          ]}
        >
          <Emblem icon={icon} tone={tone} size={useIsLandscape() ? 48 : 72} />
          <Heading centered>{title}</Heading>
          {message && (
            <Text color="inkSoft" centered>
              {message}
            </Text>
          )}
          {accept && (
            <Button
              {...accept}
              tone={tone === "red" ? "red" : "blue"}
              onPress={() => answer(true)}
            />
          )}
          <Button
            label={decline ?? t(accept ? "common.cancel" : "common.ok")}
            icon={accept && "close"}
            onPress={() => answer(false)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

export function DialogHost(): ReactNode {
  const dialog = useDialog();
  return dialog && <Dialog {...dialog} />;
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
  },
  card: {
    width: "100%",
    maxWidth: size.dialog,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
