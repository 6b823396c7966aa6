import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { IconName } from "@/constants/icons";
import { size, space } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The bar grows less than the content, so that large text leaves the content room. */
const TEXT_GROWTH = 1.3;

export type HeaderAction = {
  label: string;
  icon?: IconName;
  onPress: () => void;
};

function HeaderButton({ label, icon, onPress }: HeaderAction): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      {icon && (
        <Icon name={icon} color="blueInk" size={icon === "call" ? 26 : 18} />
      )}
      <Text variant="label" color="blueInk" maxFontSizeMultiplier={TEXT_GROWTH}>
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

export function Header({ title, left, right }: HeaderProps): ReactNode {
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={[
        styles.bar,
        { backgroundColor: palette.bar, borderColor: palette.divider },
      ]}
    >
      <View style={styles.side}>{left && <HeaderButton {...left} />}</View>
      <Text
        role="heading"
        aria-level={1}
        variant="action"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={TEXT_GROWTH}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>
        {right && <HeaderButton {...right} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  side: {
    flexGrow: 1,
    flexBasis: 96,
    minHeight: size.runnerButton,
    alignItems: "flex-start",
  },
  right: { alignItems: "flex-end" },
  title: { flexShrink: 1 },
  button: {
    minWidth: size.runnerButton,
    minHeight: size.runnerButton,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
  },
});
