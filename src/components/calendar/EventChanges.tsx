import { hasEnded, repeats } from "@picture-steps/core/series";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTimed } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import type { FoundItem } from "@/db/agenda";
import { useTap } from "@/hooks/actions";
import { useOccurrenceActions } from "@/hooks/occurrence-actions";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { MoveDaySheet } from "./MoveDaySheet";

/** What can be changed about one day of an event, and the way to delete the event. */
export function EventChanges({ item, event }: FoundItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useOccurrenceActions();
  const today = useToday();
  const { tz } = useOwner();
  const isOver = useTimed((now) => hasEnded(event, now, tz));
  const [isMoving, setMoving] = useState(false);
  const remove = useTap(async () => {
    if (await actions.remove(item)) navigation.goBack();
  });
  const { done, cancelled } = item;
  const isOpenDay = item.day >= today && !done;
  return (
    <Inline wrap>
      {item.instruction && item.day <= today && (done || !cancelled) && (
        <Button
          small
          label={t(done ? "event.notDone" : "event.markDone")}
          icon={done ? "undo" : "done"}
          onPress={() => actions.setDone(item, !done)}
        />
      )}
      {isOpenDay && cancelled && (
        <Button
          small
          label={t("event.restoreDay")}
          icon="undo"
          onPress={() => actions.setCancelled(item, false)}
        />
      )}
      {isOpenDay && !cancelled && (repeats(item.details) || item.moved) && (
        <>
          <Button
            small
            label={t("event.moveDay")}
            icon="move"
            onPress={() => setMoving(true)}
          />
          <Button
            small
            label={t("event.cancelDay")}
            icon="cancelled"
            onPress={() => actions.setCancelled(item, true)}
          />
        </>
      )}
      {!isOver && (
        <Button
          small
          label={t("common.delete")}
          icon="remove"
          tone="danger"
          onPress={remove}
        />
      )}
      {isMoving && (
        <MoveDaySheet item={item} onClose={() => setMoving(false)} />
      )}
    </Inline>
  );
}
