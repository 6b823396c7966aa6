import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { clamp } from "es-toolkit";
import { use, useEffect, useState } from "react";
import { Keyboard, useWindowDimensions, type FlexStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { textGrowth } from "@/constants/theme";

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

export function useIsLow(): boolean {
  return useWindowDimensions().height < 600;
}

/** Brings the message of an empty list near the middle of the screen. */
export function useRoomAboveMessage(): FlexStyle {
  return { paddingTop: Math.max(0, useWindowDimensions().height / 2 - 280) };
}

/** Whether a small screen or large text leaves little room for things side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** Whether text is so large for this screen that words need a line of their own. */
export function useHasLargeText(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) / fontScale < 250;
}

/** For words in a wrapping row: they take a new line where less than this, at usual text size, is left. */
export function useTextRoom(width: number): FlexStyle {
  const growth = Math.min(useWindowDimensions().fontScale, textGrowth.label);
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * growth };
}

/** How far text may grow in a bar that does not scroll, so that the content keeps its room. */
export function useBarTextGrowth(): number {
  return clamp(useWindowDimensions().width / 300, 1, 1.3);
}

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setOpen(true)),
      Keyboard.addListener("keyboardDidHide", () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

/** Keeps clear of a notch or the system's buttons in landscape. */
export function useSideInsets(): FlexStyle {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}

/** The room to leave for the home bar, unless the tabs already cover it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
