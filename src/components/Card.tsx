import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

type Props = ViewProps & { padded?: boolean; highlighted?: boolean };

export function Card({
  padded = true,
  highlighted,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const rim =
    highlighted ?
      { borderColor: palette.amberEdge, borderWidth: 2 }
    : {
        borderTopColor: palette.rimTop,
        borderBottomColor: palette.rimBottom,
        borderTopWidth: 1,
        borderBottomWidth: 1,
      };
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card },
        rim,
        padded && styles.padded,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
});
