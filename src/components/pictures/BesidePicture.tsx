import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useHasLargeText } from "@/hooks/layout";
import { Column } from "../Layout";

type Props = PropsWithChildren<{ picture: ReactNode; stacked?: boolean }>;

/** Words beside their picture, or under it where large text needs the whole width. */
export function BesidePicture({
  picture,
  stacked,
  children,
}: Props): ReactNode {
  const isStacked = useHasLargeText() || stacked;
  return (
    <Column style={!isStacked && styles.beside}>
      {picture}
      <Column gap="xs" fill={!isStacked}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
});
