import type { Status } from "@picture-steps/core/status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Wash } from "@/constants/theme";
import type { AgendaItem } from "@/db/agenda";
import { useStatus } from "@/hooks/agenda";
import { Badge } from "../Badge";

export const statusTones: Record<Status, Wash> = {
  coming: "blue",
  now: "amber",
  waiting: "amber",
  missed: "grey",
  done: "green",
  cancelled: "grey",
};

export function StatusBadge({
  item,
  showsComing,
}: {
  item: AgendaItem;
  showsComing?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const status = useStatus(item);
  if (status === "coming" && !showsComing) return null;
  return (
    <Badge
      icon={status}
      tone={statusTones[status]}
      label={t(`status.${status}`)}
    />
  );
}
