import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { size, space } from "@/constants/theme";
import { useTextRoom } from "@/hooks/layout";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

/** A row waits this long before it shows a press, or it would flinch at every scroll. */
const SCROLL_START = 60;

export type RowProps = PropsWithChildren<
  Pick<TouchableProps, "onPress" | "role" | "aria-checked"> & {
    title: string;
    detail?: string;
    icon?: IconName;
    lead?: ReactNode;
    /** Stands in the chevron's place. */
    end?: ReactNode;
    /** A control of its own, beside the row's. */
    accessory?: ReactNode;
    large?: boolean;
    struck?: boolean;
    highlighted?: boolean;
  }
>;

/** Children, such as badges, follow the detail. */
export function Row({
  title,
  detail,
  icon,
  lead,
  end,
  accessory,
  large,
  struck,
  highlighted,
  children,
  ...press
}: RowProps): ReactNode {
  const chevron = press.onPress && !accessory && (
    <Icon name="open" color="inkSoft" size={18} />
  );
  const content = (
    <>
      <Inline wrap fill style={styles.line}>
        {lead}
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="inkSoft" />
          </View>
        )}
        <Column
          gap="xs"
          style={[useTextRoom(116), !lead && !icon && styles.unled]}
        >
          <Text
            variant={large ? "heading" : "title"}
            style={struck && styles.struck}
          >
            {title}
          </Text>
          {Boolean(detail || children) && (
            <Inline wrap style={styles.details}>
              {detail ?
                <Text color="inkSoft">{detail}</Text>
              : null}
              {children}
            </Inline>
          )}
        </Column>
      </Inline>
      {end ?? chevron}
    </>
  );
  const style = [styles.main, !accessory && styles.alone];
  return (
    <Card padded={false} highlighted={highlighted} style={styles.card}>
      {press.onPress ?
        <Touchable unstable_pressDelay={SCROLL_START} style={style} {...press}>
          {content}
        </Touchable>
      : <View style={style}>{content}</View>}
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  main: {
    flex: 1,
    minHeight: size.runnerButton,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
  },
  alone: { paddingRight: space.lg },
  icon: { width: space.xxl, marginLeft: space.xs, alignItems: "center" },
  line: { columnGap: space.md, rowGap: space.xs },
  unled: { paddingLeft: space.sm },
  details: { rowGap: space.xs },
  struck: { textDecorationLine: "line-through" },
});
