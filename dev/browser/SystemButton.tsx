import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { radius, size, space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

type Props = { label: string; onPress: () => void };

export function SystemButton({ label, onPress }: Props): ReactNode {
  const { well, blueWash, edge, blueInk } = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? blueWash : well, borderColor: edge },
      ]}
    >
      <Text style={[typeScale.label, { color: blueInk }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
