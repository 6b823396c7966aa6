import { MINUTE } from "@picture-steps/core/days";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTimed } from "@/context/clock";
import { useServices } from "@/context/services";

const LONGEST_ON_SHOW = 30 * MINUTE;

/** Leaves a screen that says "done", so that the morning's tick is never read as the evening's. */
export function useDoneExpiry(leave: () => void, saysDone = true): void {
  const [openedAt] = useState(useServices().system.now);
  const isOld = useTimed((now) => now - openedAt > LONGEST_ON_SHOW);
  const hasExpired = useIsFocused() && saysDone && isOld;
  const onExpiry = useEffectEvent(leave);
  useEffect(() => {
    if (hasExpired) onExpiry();
  }, [hasExpired]);
}
