import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { size, space } from "@/constants/theme";
import { useIsKeyboardOpen, useIsLandscape } from "@/hooks/layout";
import { Scroller } from "./Scroller";

type Props = PropsWithChildren<{
  top?: ReactNode;
  /** The main thing to look at: above the rest, or beside it in landscape. */
  lead: ReactNode;
  /** Stays in its place whatever the rest holds. */
  footer: ReactNode;
  /** A new one scrolls the content back to its start. */
  contentKey?: number;
  style?: StyleProp<ViewStyle>;
}>;

/** Fills a screen with one picture or question and the buttons that act on it. */
export function Stage({
  top,
  lead,
  footer,
  contentKey,
  style,
  children,
}: Props): ReactNode {
  const isLandscape = useIsLandscape();
  // Above a keyboard, the parts that stay in place would leave the field no room.
  const isTyping = useIsKeyboardOpen();
  return (
    <View style={[styles.stage, isLandscape && styles.wideStage, style]}>
      {isLandscape && (
        <View style={styles.leadPane}>
          {!isTyping && top}
          <Scroller key={contentKey}>{lead}</Scroller>
        </View>
      )}
      <View style={[styles.main, isLandscape && styles.wideMain]}>
        {!isTyping && !isLandscape && top}
        <Scroller key={contentKey}>
          {!isLandscape && lead}
          {children}
        </Scroller>
        {!(isTyping && isLandscape) && footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    flexDirection: "row",
    gap: space.lg,
    padding: space.lg,
  },
  wideStage: { maxWidth: size.column * 2, paddingVertical: space.sm },
  main: { flex: 1, gap: space.md },
  leadPane: { flex: 1, gap: space.sm },
  wideMain: { flex: 1.2, gap: space.sm },
});
