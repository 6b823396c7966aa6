import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Text } from "../Text";

export function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = name;
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: usePalette().blueWash }]}
    >
      <Text variant="heading" color="blueInk" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.button,
    height: size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
