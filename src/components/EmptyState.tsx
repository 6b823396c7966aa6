import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/icons";
import { size, space, type Wash } from "@/constants/theme";
import { Emblem } from "./Badge";
import { Column } from "./Layout";
import { Page } from "./Page";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Wash;
  message: string;
}>;

export function EmptyState({
  icon,
  tone = "grey",
  message,
  children,
}: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.state}>
      <Emblem icon={icon} tone={tone} />
      <Text variant="body" centered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

/** The same, alone in the middle of a screen. */
export function EmptyPage(props: Props): ReactNode {
  return (
    <Page centered>
      <EmptyState {...props} />
    </Page>
  );
}

const styles = StyleSheet.create({
  state: {
    width: "100%",
    maxWidth: size.dialog,
    alignSelf: "center",
    paddingVertical: space.lg,
  },
});
