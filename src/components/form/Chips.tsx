import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size, space } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";
import { Inline } from "../Layout";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Field, type FieldProps } from "./Field";

export type Option<T> = { value: T; label: string };

type Props<T> = FieldProps & {
  label: string;
  options: Option<T>[];
  /** A list where several may be chosen. */
  chosen: T | T[];
  onPress: (value: T) => void;
};

export function Chips<T extends string | number>({
  options,
  chosen,
  onPress,
  ...field
}: Props<T>): ReactNode {
  const palette = usePalette();
  const isMany = Array.isArray(chosen);
  return (
    <Field {...field}>
      <Inline
        wrap
        role={isMany ? "group" : "radiogroup"}
        aria-label={field.label}
      >
        {options.map(({ value, label }) => {
          const isChosen = isMany ? chosen.includes(value) : chosen === value;
          const colors =
            isChosen ?
              { backgroundColor: palette.amber, borderColor: palette.amberEdge }
            : { backgroundColor: palette.well, borderColor: palette.edge };
          return (
            <Touchable
              key={value}
              role={isMany ? "checkbox" : "radio"}
              aria-label={label}
              aria-checked={isChosen}
              style={[styles.chip, colors]}
              onPress={() => onPress(value)}
            >
              {isChosen && <Icon name="done" color="onAmber" size={14} />}
              <Text
                variant="label"
                color={isChosen ? "onAmber" : "ink"}
                style={[styles.label, !isChosen && styles.unticked]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: size.target / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  // As wide as with its tick, so that choosing moves no chip.
  unticked: { marginHorizontal: 9 },
});
