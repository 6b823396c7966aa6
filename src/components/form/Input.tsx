import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { radius, size, space, textGrowth, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";

export type InputProps = TextInputProps & {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

export function Input({
  label,
  invalid,
  multiline,
  style,
  ...rest
}: InputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      multiline={multiline}
      // It grows with its text instead, so iOS scrolls the page to keep the caret in sight.
      scrollEnabled={false}
      maxFontSizeMultiplier={textGrowth.body}
      placeholderTextColor={palette.inkSoft}
      style={[
        styles.input,
        {
          color: palette.ink,
          backgroundColor: palette.well,
          borderColor: invalid ? palette.redEdge : palette.edge,
        },
        multiline && styles.multiline,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.button,
    padding: space.md,
    borderRadius: radius.cell,
    borderWidth: 1,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 80, textAlignVertical: "top" },
});
