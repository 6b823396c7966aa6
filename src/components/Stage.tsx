import type { PropsWithChildren, ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { size, space } from "@/constants/theme";
import { useIsLandscape } from "@/hooks/layout";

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

function Scroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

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
  return (
    <View
      style={[
        styles.stage,
        { maxWidth: size.column * (isLandscape ? 2 : 1) },
        style,
      ]}
    >
      {isLandscape && <Scroller key={contentKey}>{lead}</Scroller>}
      <View style={styles.main}>
        {top}
        <Scroller key={contentKey}>
          {!isLandscape && lead}
          {children}
        </Scroller>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    width: "100%",
    alignSelf: "center",
    flexDirection: "row",
    gap: space.xl,
    padding: space.lg,
  },
  main: { flex: 1, gap: space.md },
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
