import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { useTextRoom } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import type { Option } from "./Chips";

type Props<T> = {
  label: string;
  options: Option<T>[];
  chosen: T;
  onPress: (value: T) => void;
};

export function Segments<T extends string>({
  label,
  options,
  chosen,
  onPress,
}: Props<T>): ReactNode {
  const palette = usePalette();
  // In points, since Yoga would take a percentage of the wrong box and wrap too soon.
  const room = useTextRoom(76);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: palette.well, borderColor: palette.edge },
      ]}
    >
      {options.map(({ value, label }) => {
        const isChosen = value === chosen;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isChosen}
            style={[
              styles.segment,
              room,
              isChosen && {
                backgroundColor: palette.amber,
                borderColor: palette.amberEdge,
              },
            ]}
            onPress={() => onPress(value)}
          >
            <Text variant="label" color={isChosen ? "onAmber" : "ink"} centered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  segment: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
