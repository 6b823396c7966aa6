import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type AnimatedRef } from "react-native-reanimated";
import { size, space } from "@/constants/theme";

export type PageRef = AnimatedRef<Animated.ScrollView>;

type Props = PropsWithChildren<{ centered?: boolean; ref?: PageRef }>;

/** Scrolling content in a column of readable width. */
export function Page({ centered, ref, children }: Props): ReactNode {
  return (
    <Animated.ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, centered && styles.centered]}
    >
      {children}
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
