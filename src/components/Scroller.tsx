import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { radius, size, space } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function MoreBelow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { edge, page } = usePalette();
  return (
    <View style={styles.fold}>
      <View
        style={[styles.strip, { backgroundColor: page, borderColor: edge }]}
      />
      <Touchable
        aria-label={t("common.moreBelow")}
        style={styles.target}
        onPress={onPress}
      >
        <View style={[styles.tab, { borderColor: edge }]}>
          <Icon name="down" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

/** Content that mostly fits. Where it does not, an arrow says so and scrolls without a swipe. */
export function Scroller({ children }: PropsWithChildren): ReactNode {
  const view = useRef<ScrollView>(null);
  const isStill = useReducedMotion();
  const heights = useRef({ above: 0, shown: 0, whole: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measured(change: Partial<typeof heights.current>): void {
    const { above, shown, whole } = Object.assign(heights.current, change);
    setHasMore(shown > 0 && whole - above - shown > space.sm);
  }

  function showMore(): void {
    const { above, shown } = heights.current;
    view.current?.scrollTo({ y: above + shown * 0.7, animated: !isStill });
  }

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={view}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        style={styles.fill}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) =>
          measured({ shown: nativeEvent.layout.height })
        }
        onContentSizeChange={(_width, whole) => measured({ whole })}
        onScroll={({ nativeEvent }) =>
          measured({ above: nativeEvent.contentOffset.y })
        }
      >
        {children}
      </ScrollView>
      {hasMore && <MoreBelow onPress={showMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: space.md },
  fold: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  strip: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: space.xl,
    borderTopWidth: 1,
  },
  target: {
    width: size.runnerButton,
    height: size.runnerButton,
    justifyContent: "flex-end",
  },
  tab: {
    height: space.xl,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
