import type { ComponentProps, ReactNode } from "react";
import type { Action } from "@/hooks/actions";
import { Failure } from "../Banner";
import { Button } from "../Button";

/** A form's main button, with the reason for its last failure above it. */
export function Submit({
  action,
  ...button
}: ComponentProps<typeof Button> & { action: Action }): ReactNode {
  return (
    <>
      <Failure message={action.failure} />
      <Button
        tone="blue"
        isBusy={action.isBusy}
        onPress={action.run}
        {...button}
      />
    </>
  );
}
