import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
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

const HANDLE_HEIGHT = 24;
const USUAL_HEIGHT = 360;
const fullHeight = ["100%"];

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
  const [height, setHeight] = useState(USUAL_HEIGHT);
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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={{ flexGrow: tall ? 0 : 1, height: insets.top + space.sm }}
          onPress={onClose}
        />
        {/* The sheet fills this frame. Sizing itself, it can end below the screen after a rotation. */}
        <View
          style={[
            tall ? styles.fill : { height, flexShrink: 1 },
            { marginHorizontal: margin },
          ]}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableOverDrag={false}
            // Room for an overdrag would let a browser scroll the heading out of sight.
            overDragResistanceFactor={0}
            enableContentPanningGesture={false}
            enableDynamicSizing={false}
            snapPoints={fullHeight}
            handleComponent={Handle}
            backgroundComponent={null}
            style={[
              styles.sheet,
              { backgroundColor: palette.sheet, borderColor: palette.rimTop },
            ]}
            onClose={onClose}
          >
            {tall ?
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
                {heading}
                {children}
              </View>
            : <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                onContentSizeChange={(_width, content) =>
                  setHeight(content + HANDLE_HEIGHT)
                }
              >
                {heading}
                <View
                  style={[
                    styles.content,
                    { paddingBottom: insets.bottom + space.lg },
                  ]}
                >
                  {children}
                </View>
              </ScrollView>
            }
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radius.pill,
  },
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
  content: { paddingHorizontal: space.lg, gap: space.md },
});
