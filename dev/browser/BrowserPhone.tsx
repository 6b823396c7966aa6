import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Notices } from "./Notices";
import { SystemSettings } from "./SystemSettings";

const LOCK = "dev.phone";

// On a phone, a multi-line field grows with its text, and a covered screen keeps its
// size. A list on a screen of no size would measure empty rows and draw them all.
const phoneLikeLayout = `
  textarea { field-sizing: content }
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }`;

type Turn = "unknown" | "waiting" | "ours";

/** Only one tab can open SQLite's files. The others wait until it closes. */
function useTurn(): Turn {
  const [turn, setTurn] = useState<Turn>("unknown");
  useEffect(() => {
    const unmounted = Promise.withResolvers<void>();
    const hold = (): Promise<void> => {
      setTurn("ours");
      return unmounted.promise;
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      setTurn("waiting");
      return navigator.locks.request(LOCK, hold);
    });
    return () => unmounted.resolve();
  }, []);
  return turn;
}

/** A mouse that swipes a row would click it too, which a finger never does. */
function useSwipesWithoutClicks(): void {
  useEffect(() => {
    const unmounted = new AbortController();
    const options = { capture: true, signal: unmounted.signal };
    let startX = 0;
    addEventListener("pointerdown", ({ x }) => (startX = x), options);
    addEventListener(
      "click",
      (click) => {
        const isByPointer = click.detail > 0;
        if (isByPointer && Math.abs(click.x - startX) > space.xl)
          click.stopPropagation();
      },
      options
    );
    return () => unmounted.abort();
  }, []);
}

/** Draws around the app what a phone's system would. */
export function BrowserPhone({
  children,
}: {
  children?: ReactNode;
}): ReactNode {
  const { page, ink, inkSoft } = usePalette();
  const turn = useTurn();
  useSwipesWithoutClicks();
  return (
    <View style={[styles.fill, { backgroundColor: page }]}>
      {turn === "waiting" && (
        <View role="main" style={styles.message}>
          <Text role="heading" style={[styles.heading, { color: ink }]}>
            The app is open in another tab
          </Text>
          <Text style={[styles.body, { color: inkSoft }]}>
            Close that tab to go on here. For a second phone, use a private
            window.
          </Text>
        </View>
      )}
      {turn === "ours" && (
        <>
          <style>{phoneLikeLayout}</style>
          <Notices />
          <View style={styles.fill}>{children}</View>
          <SystemSettings />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: {
    flex: 1,
    padding: space.xl,
    gap: space.md,
    justifyContent: "center",
  },
  heading: { ...typeScale.heading, textAlign: "center" },
  body: { ...typeScale.body, textAlign: "center" },
});
