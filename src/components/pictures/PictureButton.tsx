import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { Thumbnail } from "./Picture";

type Props = { id: string | null; side: number };

/** A chosen picture, or the empty place for one. */
export function PictureSlot({ id, side }: Props): ReactNode {
  const { edge } = usePalette();
  if (id) return <Thumbnail id={id} side={side} />;
  return (
    <View
      style={[styles.empty, { width: side, height: side, borderColor: edge }]}
    >
      <Icon name="camera" color="inkSoft" size={24} />
    </View>
  );
}

export function PictureButton({
  name,
  onPress,
  ...slot
}: Props & { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(slot.id ? "picker.changeFor" : "picker.addFor", { name })}
      style={styles.button}
      onPress={onPress}
    >
      <PictureSlot {...slot} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.cell,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
