import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== "background"
  );
}
