import { useState, type ReactNode, type Ref } from "react";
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
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const edge =
    invalid ? palette.redEdge
    : isFocused ? palette.blue
    : palette.edge;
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
          borderColor: edge,
          outlineColor: edge,
          outlineWidth: invalid || isFocused ? 1 : 0,
        },
        multiline && styles.multiline,
        style,
      ]}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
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
    outlineStyle: "solid",
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 80, textAlignVertical: "top" },
});
