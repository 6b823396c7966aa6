import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { radius, size, space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** iOS has no dialog around its date and time pickers, so this is one. */
export function PickerDialog({
  title,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.card, { backgroundColor: palette.card }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text
              role="heading"
              style={[typeScale.action, { color: palette.ink }]}
            >
              {title}
            </Text>
            {children}
          </ScrollView>
          <Pressable
            role="button"
            onPress={onClose}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: palette.blue, opacity: pressed ? 0.7 : 1 },
            ]}
          >
            <Text style={[typeScale.action, { color: palette.onBlue }]}>
              {t("common.done")}
            </Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xl,
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.dialog,
    borderRadius: radius.card,
  },
  content: { alignItems: "center", paddingTop: space.lg },
  button: {
    minHeight: size.button,
    alignItems: "center",
    justifyContent: "center",
    margin: space.md,
    borderRadius: radius.pill,
  },
});
