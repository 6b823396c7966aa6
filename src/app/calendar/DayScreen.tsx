import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddButton } from "@/components/AddButton";
import { EventRow } from "@/components/calendar/EventRow";
import { EmptyPage } from "@/components/EmptyState";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { useFormats } from "@/context/clock";
import { useToday } from "@/context/owner";
import { useServices } from "@/context/services";
import { useAgenda } from "@/hooks/agenda";
import type { RouteProps } from "../routes";

export function DayScreen({ navigation, route }: RouteProps<"Day">): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { day } = route.params;
  const isPast = day < useToday();
  return (
    <OwnerScreen title={useFormats().shortDay(day)}>
      <Loaded query={useAgenda({ from: day, to: day })}>
        {(items) =>
          items.length === 0 ?
            <EmptyPage
              icon="upcoming"
              message={t(isPast ? "days.emptyPast" : "days.empty")}
            />
          : <List
              items={items}
              keyOf={({ key }) => key}
              render={(item) => <EventRow item={item} />}
            />
        }
      </Loaded>
      {!isPast && (
        <AddButton
          label={t("upcoming.add")}
          onPress={() =>
            navigation.navigate("EventEditor", { id: system.newId(), day })
          }
        />
      )}
    </OwnerScreen>
  );
}
