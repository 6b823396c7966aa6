import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useTextRoom } from "@/hooks/layout";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Column } from "../Layout";

export type Ordering = {
  index: number;
  isLast: boolean;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
};

type Props = PropsWithChildren<Ordering & { name: string; heading: ReactNode }>;

/** A step or question in an editor, with the buttons that move and remove it. */
export function OrderedCard({
  name,
  heading,
  index,
  isLast,
  onMove,
  onRemove,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <View style={styles.top}>
        <View style={[styles.heading, useTextRoom(100)]}>{heading}</View>
        <View style={styles.buttons}>
          <IconButton
            label={t("form.moveUp", { name })}
            icon="up"
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            label={t("form.moveDown", { name })}
            icon="down"
            disabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
          <IconButton
            label={t("form.remove", { name })}
            icon="remove"
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
      <Column style={styles.body}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  heading: { paddingLeft: space.md },
  buttons: { flexDirection: "row" },
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
});
