import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useRef } from "react";
import { explain, reportFailure } from "./failures";

export type Action<T = void> = {
  run: (input: T) => void;
  isBusy: boolean;
  /** Why the last try failed. */
  failure: string | null;
};

/** Something a tap does. A second tap while it runs is ignored, and a failure opens a dialog. */
export function useTap<T = void>(
  work: (input: T) => Promise<unknown>,
  onFailure: (error: unknown) => void = reportFailure
): (input: T) => void {
  const isRunning = useRef(false);
  return async (input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await work(input);
    } catch (error) {
      onFailure(error);
    }
    isRunning.current = false;
  };
}

/** The same for a screen that draws how it goes. It may show a failure `inline`. */
export function useAction<T = void>(
  work: (input: T) => Promise<unknown>,
  failures: "dialog" | "inline" = "dialog"
): Action<T> {
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (input: T) => work(input),
  });
  return {
    run: useTap<T>(mutateAsync, failures === "inline" ? noop : undefined),
    isBusy: isPending,
    failure: error ? explain(error) : null,
  };
}
