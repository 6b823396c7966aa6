import { SECOND } from "@picture-steps/core/days";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { overlays, useToast } from "@/context/overlays";
import { useTextRoom } from "@/hooks/layout";
import { useAnnouncement } from "@/hooks/speech";
import { usePalette } from "@/utils/use-palette";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHOWN_FOR = 8 * SECOND;
const TIME_TO_UNDO = 30 * SECOND;
/** A toast does not scroll, so its text leaves the screen some room. */
const TEXT_GROWTH = 1.5;

/** Takes its own room at the foot of a screen, so that it never covers a control. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const room = useTextRoom(130);
  const toast = useToast();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => overlays.toast(null),
      toast.undo ? TIME_TO_UNDO : SHOWN_FOR
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  function undo(): void {
    overlays.toast(null);
    toast?.undo?.();
  }
  return (
    <View style={styles.margin}>
      <View
        role="status"
        style={[styles.toast, { backgroundColor: palette.ink }]}
      >
        <Text
          color="page"
          maxFontSizeMultiplier={TEXT_GROWTH}
          style={[room, styles.message]}
        >
          {toast.message}
        </Text>
        <Inline gap="xs">
          {toast.undo && (
            <Touchable
              aria-label={t("common.undo")}
              style={styles.undo}
              onPress={undo}
            >
              <Icon name="undo" color="page" size={16} />
              <Text
                variant="action"
                color="page"
                maxFontSizeMultiplier={TEXT_GROWTH}
              >
                {t("common.undo")}
              </Text>
            </Touchable>
          )}
          <IconButton
            label={t("common.hideMessage")}
            icon="close"
            color="page"
            onPress={() => overlays.toast(null)}
          />
        </Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: space.sm,
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingLeft: space.lg,
    borderRadius: radius.card,
  },
  message: { paddingVertical: space.md, paddingRight: space.sm },
  undo: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
});
