import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedRef,
  type AnimatedRef,
} from "react-native-reanimated";
import { size, space } from "@/constants/theme";

export type PageRef = AnimatedRef<Animated.ScrollView>;

/** Scrolls the page to a view inside it. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

type Props = PropsWithChildren<{ centered?: boolean; ref?: PageRef }>;

/** Scrolling content in a column of readable width. */
export function Page({ centered, ref, children }: Props): ReactNode {
  const ownRef: PageRef = useAnimatedRef();
  const scroller = ref ?? ownRef;
  const column = useRef<View>(null);
  const reveal = useCallback(
    (view: View) =>
      column.current &&
      view.measureLayout(column.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - space.lg, animated: false })
      ),
    [scroller]
  );
  return (
    <Animated.ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={centered && styles.centered}
    >
      <View ref={column} style={styles.column}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: space.lg,
    gap: space.lg,
  },
  centered: { flexGrow: 1, justifyContent: "center" },
});
