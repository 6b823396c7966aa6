import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: palette.amber, borderColor: palette.amberEdge },
      ]}
      onPress={onPress}
    >
      <Icon name="add" color="onAmber" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: size.runnerButton,
    height: size.runnerButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    boxShadow: "0 2px 8px #00000059",
  },
});
