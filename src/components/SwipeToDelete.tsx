// Gesture Handler's own Swipeable is a quarter of the work of drawing a list.
import {
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { radius, size, space } from "@/constants/theme";
import { reportFailure } from "@/hooks/failures";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const PANEL_WIDTH = 104;
const OPEN = -(PANEL_WIDTH + space.sm);
/** Less than this is the slip of a tapping finger. */
const SLIP = space.xl;
/** A flick counts as if it went on for this many seconds. */
const GLIDE = 0.05;

function DeletePanel({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { red, redEdge } = usePalette();
  return (
    <Touchable
      style={[styles.panel, { backgroundColor: red, borderColor: redEdge }]}
      onPress={onPress}
    >
      <Icon name="remove" color="onRed" />
      <Text variant="label" color="onRed">
        {t("common.delete")}
      </Text>
    </Touchable>
  );
}

type Props = PropsWithChildren<{
  id: string;
  onDelete: () => Promise<unknown>;
}>;

export function SwipeToDelete({ id, onDelete, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  // A hidden panel must not be a stop for the keyboard or a screen reader.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const isRevealed = revealedId === id;
  // A list reuses this for other rows, and an open panel must not follow.
  if (revealedId !== null && !isRevealed) setRevealedId(null);
  useLayoutEffect(
    () => (isRevealed ? () => offset.set(0) : undefined),
    [isRevealed, offset]
  );
  const drag = useMemo(
    () =>
      Gesture.Pan()
        // Nothing lies to the right of a closed row, so that way stays free for the swipe back.
        .activeOffsetX([-SLIP, isRevealed ? SLIP : size.column])
        .onStart(() => scheduleOnRN(setRevealedId, id))
        .onChange(({ changeX }) =>
          offset.set(clamp(offset.get() + changeX, OPEN, 0))
        )
        .onEnd(({ velocityX }) => {
          const staysOpen = offset.get() + velocityX * GLIDE < OPEN / 2;
          offset.set(
            withTiming(staysOpen ? OPEN : 0, { duration: 150 }, (hasEnded) => {
              if (hasEnded && !staysOpen) scheduleOnRN(setRevealedId, null);
            })
          );
        }),
    [id, isRevealed, offset]
  );
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: isRevealed ? offset.get() : 0 }],
  }));
  const close = (): void => setRevealedId(null);
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={styles.frame}>
        {isRevealed && (
          <DeletePanel
            onPress={() => {
              close();
              onDelete().catch(reportFailure);
            }}
          />
        )}
        <Animated.View style={slide}>
          {children}
          {isRevealed && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={close}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  panel: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
