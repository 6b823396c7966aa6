import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "@/constants/icons";
import { size, space } from "@/constants/theme";
import {
  useBarTextGrowth,
  useIsLandscape,
  useSideInsets,
} from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Heading, Text } from "./Text";
import { Touchable } from "./Touchable";

export type HeaderAction = {
  label: string;
  icon?: IconName;
  /** For an action that must be easy to hit in a hurry. It makes the bar large too. */
  large?: boolean;
  onPress: () => void;
};

function HeaderButton({
  label,
  icon,
  large,
  style,
  onPress,
}: HeaderAction & { style: ViewStyle }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.slot, styles.button, style]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color="blueInk" size={large ? 26 : 18} />}
      <Text
        variant="label"
        color="blueInk"
        maxFontSizeMultiplier={useBarTextGrowth()}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export type HeaderProps = {
  title: string;
  left?: HeaderAction | null;
  right?: HeaderAction | null;
};

export function Header({
  title,
  left,
  right,
  large,
}: HeaderProps & { large?: boolean }): ReactNode {
  const palette = usePalette();
  const usualHeight = useIsLandscape() ? size.target : size.button;
  const minHeight = large || right?.large ? size.runnerButton : usualHeight;
  const counterweight = (left || right) && <View style={styles.slot} />;
  return (
    <View
      style={[
        styles.bar,
        useSideInsets(),
        {
          paddingTop: useSafeAreaInsets().top,
          backgroundColor: palette.bar,
          borderColor: palette.divider,
        },
      ]}
    >
      <View style={[styles.side, { minHeight }]}>
        {left ?
          <HeaderButton {...left} style={styles.first} />
        : counterweight}
      </View>
      <Heading
        aria-level={1}
        variant="action"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={useBarTextGrowth()}
        style={styles.title}
      >
        {title}
      </Heading>
      <View style={[styles.side, styles.end]}>
        {right ?
          <HeaderButton {...right} style={styles.last} />
        : counterweight}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderBottomWidth: 1 },
  side: { flexGrow: 1, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  title: { flexShrink: 1, alignSelf: "center" },
  // Equal slots keep the title in the middle.
  slot: { minWidth: 84 },
  button: { flexDirection: "row", alignItems: "center", gap: 6 },
  first: { paddingLeft: space.lg, paddingRight: space.sm },
  last: {
    justifyContent: "flex-end",
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
});
