import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { radius, size, space } from "@/constants/theme";
import { reportFailure } from "@/hooks/failures";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = PropsWithChildren<{
  id: string;
  onDelete: () => Promise<unknown>;
}>;

export function SwipeToDelete({ id, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // A hidden panel must not be a stop for the keyboard or a screen reader.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const isRevealed = revealedId === id;
  // A list reuses this for other rows, and an open panel must not follow.
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => {
    if (revealedId !== null && revealedId !== id) swipeable.current?.close();
  }, [id, revealedId]);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // Nothing lies that way, so a slip must neither cancel a tap nor block the swipe back.
      dragOffsetFromLeftEdge={size.column}
      dragOffsetFromRightEdge={space.xl}
      onSwipeableOpenStartDrag={() => setRevealedId(id)}
      onSwipeableClose={() => setRevealedId(null)}
      renderRightActions={(_progress, _drag, { close }) => (
        <View style={styles.slot}>
          {isRevealed && (
            <Touchable
              style={[
                styles.panel,
                { backgroundColor: palette.red, borderColor: palette.redEdge },
              ]}
              onPress={() => {
                close();
                onDelete().catch(reportFailure);
              }}
            >
              <Icon name="remove" color="onRed" />
              <Text variant="label" color="onRed">
                {t("common.delete")}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      {/* With a mouse, the end of a swipe would also press the row. */}
      <View style={isRevealed && styles.inert}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  slot: { width: 112, paddingLeft: space.sm },
  panel: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
