import { MINUTE, SECOND, type Day } from "@picture-steps/core/days";
import { dayIn } from "@picture-steps/core/zones";
import { isEqual } from "es-toolkit";
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import type { Region } from "@/services/system";
import { formatsFor, type Formats } from "@/utils/formats";
import { useServices } from "./services";

type Clock = { now: number; region: Region };

const ClockContext = createContext<StoreApi<Clock> | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useServices();
  const [clock] = useState(() =>
    createStore(() => ({ now: system.now(), region: system.region() }))
  );
  useEffect(() => {
    function readRegion(): void {
      const region = system.region();
      clock.setState((old) => ({
        now: system.now(),
        region: isEqual(old.region, region) ? old.region : region,
      }));
    }
    const seconds = setInterval(
      () => clock.setState({ now: system.now() }),
      SECOND
    );
    const minutes = setInterval(readRegion, MINUTE);
    const foreground = AppState.addEventListener("change", readRegion);
    return () => {
      clearInterval(seconds);
      clearInterval(minutes);
      foreground.remove();
    };
  }, [clock, system]);
  return <ClockContext value={clock}>{children}</ClockContext>;
}

function useClock<T>(select: (clock: Clock) => T): T {
  const clock = use(ClockContext);
  if (!clock) throw new Error("There is no clock here");
  return useStore(clock, select);
}

/** A value that follows the time. The component renders only when the value changes. */
export function useTimed<T extends string | number | boolean | undefined>(
  valueAt: (now: number) => T
): T {
  return useClock(({ now }) => valueAt(now));
}

/** The start of the present minute. */
export function useMinute(): number {
  return useTimed((now) => now - (now % MINUTE));
}

export function useDayIn(tz: string): Day {
  return useTimed((now) => dayIn(now, tz));
}

export function usePhoneZone(): string {
  return useClock(({ region }) => region.tz);
}

export function useFormats(): Formats {
  return formatsFor(useClock(({ region }) => region));
}
