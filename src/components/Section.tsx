import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { Column } from "./Layout";
import { Heading } from "./Text";

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.sm, paddingBottom: space.xs },
});
