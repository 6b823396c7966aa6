import type { Client } from "@picture-steps/core/api/accounts";
import { concernsOf, type Concern } from "@picture-steps/core/attention";
import { statusOf } from "@picture-steps/core/status";
import type { IconName } from "@/constants/icons";
import type { Wash } from "@/constants/theme";
import { useDayIn, useMinute, usePhoneZone } from "@/context/clock";
import { readClientDay } from "@/db/progress";
import { t } from "@/i18n/i18n";
import { zoneWords } from "@/utils/words";
import { localKey } from "./keys";
import { useLocalQuery } from "./local-query";

const concernIcons: Record<Concern | "fine", IconName> = {
  signedOut: "signOut",
  remindersOff: "remindersOff",
  remindersRanOut: "remindersOff",
  remindersRunningOut: "coming",
  missed: "missed",
  otherZone: "zone",
  notOnPhone: "phone",
  fine: "done",
};

export type ClientState = {
  daySoFar?: string;
  notes: { icon: IconName; tone: Wash; label: string; advice: string }[];
};

/** A client's day so far and what needs attention, in words. */
export function useClientState(client: Client): ClientState {
  const phoneZone = usePhoneZone();
  const tz = client.tz ?? phoneZone;
  const day = useDayIn(tz);
  const now = useMinute();
  const { data } = useLocalQuery(
    localKey("clientDay", client.id, tz, day),
    (db) => readClientDay(db, client, tz, day)
  );
  if (!data) return { notes: [] };
  const planned = data.today.filter(
    ({ cancelled, done }) => done || !cancelled
  ).length;
  const done = data.today.filter((occurrence) => occurrence.done).length;
  const missed = data.today.filter(
    (occurrence) => statusOf(occurrence, now) === "missed"
  );
  const facts = {
    name: client.displayName,
    zone: zoneWords(tz),
    number: missed.length,
    titles: missed.map(({ details }) => details.title).join(", "),
  };
  const concerns = concernsOf({ client, ...data }, now);
  return {
    daySoFar:
      planned > 0 ?
        t("clients.doneToday", { done, planned })
      : t("clients.nothingToday"),
    notes: (concerns.length > 0 ? concerns : (["fine"] as const)).map(
      (concern) => ({
        icon: concernIcons[concern],
        tone: concern === "fine" ? "green" : "amber",
        label: t(`concerns.${concern}.label`, facts),
        advice: t(`concerns.${concern}.advice`, facts),
      })
    ),
  };
}
