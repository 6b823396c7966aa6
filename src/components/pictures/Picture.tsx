import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "@/constants/icons";
import { radius, size } from "@/constants/theme";
import { usePictureUri } from "@/hooks/pictures";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";

type Content = {
  id: string | null;
  /** Without one, the picture is decoration beside its own words. */
  label?: string;
  /** Shown where there is no picture. */
  fallback?: IconName;
};

function Placeholder({ icon }: { icon: IconName }): ReactNode {
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.placeholder,
        { backgroundColor: usePalette().well },
      ]}
    >
      <Icon name={icon} color="edge" size={28} />
    </View>
  );
}

function Stored({
  id,
  label = "",
  fit,
}: Content & { id: string; fit: "cover" | "contain" }): ReactNode {
  const uri = usePictureUri(id);
  if (uri === null) return <Placeholder icon="picture" />;
  return (
    uri && (
      // The files are on the phone already, and a disk cache would outlive a sign-out.
      <Image
        source={{ uri }}
        recyclingKey={id}
        cachePolicy="memory"
        contentFit={fit}
        accessible={label !== ""}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

type Props = PropsWithChildren<
  Content & { fit?: "cover" | "contain"; style?: StyleProp<ViewStyle> }
>;

/** A picture on white, whole unless `fit` says otherwise. Children are drawn over it. */
export function Picture({
  id,
  label,
  fallback = "picture",
  fit = "contain",
  style,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: palette.paper, borderColor: palette.divider },
        style,
      ]}
    >
      {id ?
        <Stored id={id} label={label} fit={fit} />
      : <Placeholder icon={fallback} />}
      {children}
    </View>
  );
}

export function Thumbnail({
  side = size.thumbnail,
  ...rest
}: PropsWithChildren<Content & { side?: number }>): ReactNode {
  return (
    <Picture fit="cover" style={{ width: side, height: side }} {...rest} />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radius.cell,
    borderWidth: StyleSheet.hairlineWidth,
  },
  placeholder: { alignItems: "center", justifyContent: "center" },
});
