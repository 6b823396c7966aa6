import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFirstPull } from "@/context/planner";
import { Waiting } from "../Loaded";

/** Holds figures back while a new phone is still getting what they count. */
export function WhenReceived({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const count = useFirstPull();
  return count === null ? children : (
      <Waiting message={t("upcoming.firstPull", { count })} />
    );
}
