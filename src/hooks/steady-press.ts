import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

/** Longer than the bounce of a shaky hand, shorter than a look at a picture. */
const SETTLE_TIME = 400;

export type SteadyPress = {
  steady: (handler: () => void) => () => void;
  /** For the view around the controls, so that a stray tap lands on none of them. */
  shield: StyleProp<ViewStyle>;
};

/** Ignores a tap that closely follows another, or the one that opened the view. */
export function useSteadyPress(): SteadyPress {
  // The ref catches a tap that comes before the shield has been drawn.
  const isBlocked = useRef(true);
  const [isSettling, setSettling] = useState(true);
  useLayoutEffect(() => {
    isBlocked.current = isSettling;
    if (!isSettling) return;
    const timer = setTimeout(() => setSettling(false), SETTLE_TIME);
    return () => clearTimeout(timer);
  }, [isSettling]);
  return {
    steady: (handler) => () => {
      if (isBlocked.current) return;
      isBlocked.current = true;
      setSettling(true);
      handler();
    },
    shield: isSettling && styles.shield,
  };
}

const styles = StyleSheet.create({ shield: { pointerEvents: "none" } });
