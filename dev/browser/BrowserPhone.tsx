import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Notices } from "./Notices";
import { SystemSettings } from "./SystemSettings";

const LOCK = "dev.phone";

/** A phone's multi-line field grows with its text. */
const phoneLikeFields = "textarea { field-sizing: content }";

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

/** Draws around the app what a phone's system would. */
export function BrowserPhone({
  children,
}: {
  children?: ReactNode;
}): ReactNode {
  const { page, ink, inkSoft } = usePalette();
  const turn = useTurn();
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
          <style>{phoneLikeFields}</style>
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
