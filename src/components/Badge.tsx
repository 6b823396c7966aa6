import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { radius, space, washes, type Wash } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; tone: Wash };

export function Badge({
  icon,
  tone,
  label,
}: Props & { label: string }): ReactNode {
  const { fill, ink } = washes[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      <Icon grows name={icon} color={ink} size={14} />
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** An icon on a disc, large enough to carry a message without its words. */
export function Emblem({
  icon,
  tone,
  size = 88,
}: Props & { size?: number }): ReactNode {
  const { fill, ink } = washes[tone];
  return (
    <View
      style={[
        styles.emblem,
        { width: size, height: size, backgroundColor: usePalette()[fill] },
      ]}
    >
      <Icon name={icon} color={ink} size={size * 0.45} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.cell,
  },
  label: { flexShrink: 1 },
  emblem: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
