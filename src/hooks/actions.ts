import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { explain, reportFailure } from "./failures";

export type Action<T = void> = {
  run: (input: T) => void;
  isBusy: boolean;
  /** Why the last try failed. */
  failure: string | null;
};

/**
 * Something a tap does. A second tap while it runs is ignored. A failure opens a
 * dialog, unless the screen shows it `inline`.
 */
export function useAction<T = void>(
  work: (input: T) => Promise<unknown>,
  failures: "dialog" | "inline" = "dialog"
): Action<T> {
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: T) => work(input),
    onError: failures === "dialog" ? reportFailure : undefined,
    onSettled() {
      isRunning.current = false;
    },
  });
  return {
    run(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
    isBusy: isPending,
    failure: error ? explain(error) : null,
  };
}
