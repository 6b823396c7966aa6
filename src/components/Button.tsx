import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { IconName } from "@/constants/icons";
import { size, space, type ColorName } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Tone = "blue" | "amber" | "green" | "red" | "plain" | "danger";

const tones: Record<
  Tone,
  { fill?: ColorName; edge: ColorName; ink: ColorName }
> = {
  blue: { fill: "blue", edge: "blue", ink: "onBlue" },
  amber: { fill: "amber", edge: "amberEdge", ink: "onAmber" },
  green: { fill: "green", edge: "green", ink: "onGreen" },
  red: { fill: "red", edge: "redEdge", ink: "onRed" },
  plain: { edge: "edge", ink: "ink" },
  danger: { edge: "redEdge", ink: "redInk" },
};

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  tone?: Tone;
  large?: boolean;
  /** For lesser actions that share a line. */
  small?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  tone = "plain",
  large,
  small,
  isBusy,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const { fill, edge, ink } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: fill && palette[fill], borderColor: palette[edge] },
        icon === "next" && styles.iconLast,
        large && styles.large,
        small && styles.small,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {isBusy ?
        <ActivityIndicator aria-hidden color={palette[ink]} />
      : icon && (
          <Icon
            name={icon}
            color={ink}
            size={
              large ? 24
              : small ?
                16
              : 20
            }
          />
        )
      }
      <Text
        variant={small ? "label" : "action"}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & {
  label: string;
  icon: IconName;
  color?: ColorName;
};

export function IconButton({
  label,
  icon,
  color = "inkSoft",
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.iconButton, disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    // A pill for one line, which leaves the corners of a longer label room.
    borderRadius: size.runnerButton / 2,
    borderWidth: 1.5,
  },
  iconLast: { flexDirection: "row-reverse" },
  large: { minHeight: size.runnerButton },
  small: {
    flexGrow: 1,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.35 },
  iconButton: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
