import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textGrowth, typeScale, type ColorName } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
};

export function Text({
  variant = "detail",
  color = "ink",
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={textGrowth[variant]}
      style={[
        styles.text,
        typeScale[variant],
        { color: palette[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading(props: Props): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%" },
  centered: { textAlign: "center" },
});
