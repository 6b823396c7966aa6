import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space } from "@/constants/theme";
import { useDialog, type Confirmation } from "@/context/overlays";
import { PinnedOwner } from "@/context/owner";
import { useIsLandscape } from "@/hooks/layout";
import { useSpokenText } from "@/hooks/speech";
import { useSteadyPress } from "@/hooks/steady-press";
import { asSentences } from "@/utils/words";
import { usePalette } from "@/utils/use-palette";
import { Emblem } from "./Badge";
import { Button } from "./Button";
import { Column, Inline } from "./Layout";
import { ListenButton } from "./ListenButton";
import { Overlay } from "./Overlay";
import { Thumbnail } from "./pictures/Picture";
import { Heading, Text } from "./Text";

type Props = Confirmation & { answer: (accepted: boolean) => void };

function Dialog({
  icon,
  tone,
  title,
  message,
  event,
  accept,
  decline,
  answer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { shield } = useSteadyPress();
  const spoken = asSentences(title, message);
  useSpokenText(spoken);
  const isLandscape = useIsLandscape();
  const side = isLandscape ? 48 : 72;
  const Buttons = isLandscape ? Inline : Column;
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
          <Inline gap="md" style={styles.signs}>
            {event?.pictureId && (
              <PinnedOwner key={event.ownerId} ownerId={event.ownerId}>
                <Thumbnail id={event.pictureId} side={side} />
              </PinnedOwner>
            )}
            <Emblem icon={icon} tone={tone} size={side} />
            {event && <ListenButton text={spoken} subject={title} />}
          </Inline>
          <Heading centered>{title}</Heading>
          {message && (
            <Text color="inkSoft" centered>
              {message}
            </Text>
          )}
          <Buttons gap="md" style={isLandscape && styles.wrapping}>
            {accept && (
              <Button
                {...accept}
                tone={
                  decline?.isAdvised ? "plain"
                  : tone === "red" ?
                    "red"
                  : "blue"
                }
                style={styles.button}
                onPress={() => answer(true)}
              />
            )}
            <Button
              label={
                decline?.label ?? t(accept ? "common.cancel" : "common.ok")
              }
              icon={decline?.icon ?? (accept && "close")}
              tone={decline?.isAdvised ? "blue" : "plain"}
              style={styles.button}
              onPress={() => answer(false)}
            />
          </Buttons>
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
  signs: { justifyContent: "center" },
  wrapping: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
