import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space } from "@/constants/theme";
import { useBarTextGrowth } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { IconButton } from "./Button";
import { Inline } from "./Layout";
import { Overlay } from "./Overlay";
import { Heading } from "./Text";

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to its children. */
  tall?: boolean;
}>;

function Handle(): ReactNode {
  return (
    <View style={[styles.handle, { backgroundColor: usePalette().edge }]} />
  );
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const margin = Math.max(
    insets.left,
    insets.right,
    (useWindowDimensions().width - size.column) / 2
  );
  const heading = (
    <Inline style={styles.heading}>
      <Heading maxFontSizeMultiplier={useBarTextGrowth()} style={styles.fill}>
        {title}
      </Heading>
      <IconButton label={t("common.close")} icon="close" onPress={onClose} />
    </Inline>
  );
  // A reminder can open a run over this screen, and the sheet must not cover it.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.fill}
            onPress={onClose}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            enableDynamicSizing={!tall}
            snapPoints={tall ? ["100%"] : undefined}
            topInset={insets.top + space.xl}
            handleComponent={Handle}
            backgroundComponent={null}
            style={[
              styles.sheet,
              { backgroundColor: palette.sheet, marginHorizontal: margin },
            ]}
            onClose={onClose}
          >
            {tall ?
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
                {heading}
                {children}
              </View>
            : <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {heading}
                <View
                  style={[
                    styles.content,
                    { paddingBottom: insets.bottom + space.lg },
                  ]}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            }
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: space.xl, borderTopRightRadius: space.xl },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    marginVertical: space.md,
    borderRadius: radius.pill,
  },
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  content: { paddingHorizontal: space.lg, gap: space.md },
});
