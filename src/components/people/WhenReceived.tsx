import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlannerState } from "@/context/planner";
import { Waiting } from "../Loaded";

/** Holds figures back while a new phone is still getting what they count. */
export function WhenReceived({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const count = usePlannerState(
    ({ connection, firstPull, account, clients }) => {
      if (connection !== "ok") return null;
      const awaitsClients =
        account.linkedUserIds.length > 0 && clients.length === 0;
      return firstPull ?? (awaitsClients ? 0 : null);
    }
  );
  return count === null ? children : (
      <Waiting message={t("upcoming.firstPull", { count })} />
    );
}
