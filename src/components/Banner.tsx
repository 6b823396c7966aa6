import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { radius, size, space, washes, type Wash } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/speech";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  tone: Wash;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ icon, tone, message, action }: Props): ReactNode {
  const { fill, ink } = washes[tone];
  const style = [styles.banner, { backgroundColor: usePalette()[fill] }];
  const content = (
    <>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {message}
        </Text>
        {action && (
          <Text color={ink} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ?
      <Touchable style={style} onPress={action.onPress}>
        {content}
      </Touchable>
    : <View role={tone === "red" ? "alert" : "status"} style={style}>
        {content}
      </View>;
}

export function Failure({
  message,
}: {
  message: string | null | undefined;
}): ReactNode {
  useAnnouncement(message);
  return message ?
      <Banner icon="warning" tone="red" message={message} />
    : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  action: { textDecorationLine: "underline" },
});
