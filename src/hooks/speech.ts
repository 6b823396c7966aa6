import { useIsFocused } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useReadsAloud } from "@/context/planner";
import { useServices } from "@/context/services";
import { useIsInForeground } from "./foreground";

/** Android's background job wakes the screens' timers too, in a pocket or at night. */
function useAudible(
  text: string | null | undefined
): string | null | undefined {
  return useIsInForeground() ? text : null;
}

/** Tells a screen reader of each new text. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const text = useAudible(message);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Says each new text if the person has asked for that, and falls silent when it goes. */
export function useSpokenText(message: string | null): void {
  const text = useAudible(message);
  const { sound } = useServices();
  const readsAloud = useReadsAloud();
  useEffect(() => {
    if (!text) return;
    // The text is always on screen too, so a phone without a voice loses nothing.
    if (readsAloud) sound.speak(text).catch(noop);
    return () => void sound.stopSpeaking().catch(noop);
  }, [text, readsAloud, sound]);
}

/** Says each new text and tells a screen reader of it, for as long as the screen is in front. */
export function useReadAloud(text: string | null, announced = text): void {
  const isFocused = useIsFocused();
  useSpokenText(isFocused ? text : null);
  useAnnouncement(isFocused ? announced : null);
}
