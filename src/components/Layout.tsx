import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/theme";

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

export function Column({ gap = "md", fill, style, ...rest }: Props): ReactNode {
  return (
    <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...rest} />
  );
}

export function Inline({
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      style={[styles.inline, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
