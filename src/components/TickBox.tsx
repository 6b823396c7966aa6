import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";

type Props = { ticked: boolean; meaning: "done" | "chosen" };

export function TickBox({ ticked, meaning }: Props): ReactNode {
  const palette = usePalette();
  const colors =
    !ticked ? { backgroundColor: palette.well, borderColor: palette.edge }
    : meaning === "done" ?
      { backgroundColor: palette.green, borderColor: palette.green }
    : { backgroundColor: palette.amber, borderColor: palette.amberEdge };
  return (
    <View style={[styles.box, colors]}>
      {ticked && (
        <Icon name="done" color={meaning === "done" ? "onGreen" : "onAmber"} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.cell,
    borderWidth: 2,
  },
});
