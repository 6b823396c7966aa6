import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/constants/theme";
import { useDrawAhead } from "@/hooks/draw-ahead";

type Props<T> = {
  items: T[];
  keyOf: (item: T) => string;
  kindOf?: (item: T) => string;
  render: (item: T) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A long list in a column of readable width. */
export function List<T>({
  items,
  keyOf,
  kindOf,
  render,
  header,
  footer,
}: Props<T>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      {...useDrawAhead()}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => (
        <View style={[styles.column, styles.item]}>{render(item)}</View>
      )}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>{header}</View>
      }
      ListFooterComponent={
        <View style={[styles.column, styles.footer]}>{footer}</View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    paddingHorizontal: space.lg,
  },
  item: { paddingVertical: space.xs },
  header: { paddingTop: space.md, gap: space.md },
  // Leaves the last row clear of a floating button.
  footer: {
    paddingTop: space.md,
    paddingBottom: size.runnerButton + space.xxl,
    gap: space.md,
  },
});
