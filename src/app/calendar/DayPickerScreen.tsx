import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { useFormats } from "@/context/clock";
import { usePlanningWindow } from "@/hooks/agenda";

export function DayPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const lastDay = useFormats().longDay(usePlanningWindow().to);
  return (
    <OwnerScreen title={t("days.title")}>
      <Page>
        <MonthGrid />
        <Text color="inkSoft" centered>
          {t("days.range", { day: lastDay })}
        </Text>
      </Page>
    </OwnerScreen>
  );
}
