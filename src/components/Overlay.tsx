import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { usePalette } from "@/utils/use-palette";

type Props = PropsWithChildren<{
  label: string;
  /** Shows over another overlay too. iOS silently refuses a Modal while one is open or closing. */
  topmost?: boolean;
  /** For Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
}>;

/** Dims the app, and keeps touches, focus and a screen reader inside its children. */
export function Overlay({
  label,
  topmost,
  onClose,
  children,
}: Props): ReactNode {
  // A tap on a button leaves the keyboard open, where it would cover the overlay.
  useEffect(() => Keyboard.dismiss(), []);
  const backdrop = (
    <GestureHandlerRootView
      style={[styles.fill, { backgroundColor: usePalette().backdrop }]}
      onAccessibilityEscape={onClose}
    >
      {children}
    </GestureHandlerRootView>
  );
  return topmost && Platform.OS === "ios" ?
      <FullWindowOverlay>{backdrop}</FullWindowOverlay>
    : <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        supportedOrientations={[
          "portrait",
          "portrait-upside-down",
          "landscape",
        ]}
        onRequestClose={onClose}
      >
        {backdrop}
      </Modal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
