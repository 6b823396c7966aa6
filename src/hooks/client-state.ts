import type { Client } from "@picture-steps/core/api/accounts";
import {
  concerns,
  concernsOf,
  missedLately,
  type Concern,
} from "@picture-steps/core/attention";
import { dayIn } from "@picture-steps/core/zones";
import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import type { IconName } from "@/constants/icons";
import type { Wash } from "@/constants/theme";
import { useFormats, useMinute, usePhoneZone } from "@/context/clock";
import { usePlanner } from "@/context/planner";
import { readClientDays, type ClientDays } from "@/db/clients";
import { t } from "@/i18n/i18n";
import type { Formats } from "@/utils/formats";
import { zoneWords } from "@/utils/words";
import { localKey } from "./keys";
import { useLocalQuery, type Query } from "./local-query";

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

/** A client's day so far and what needs attention, in words. */
export type ClientState = {
  client: Client;
  gravest: Concern | "fine";
  daySoFar: string;
  notes: { icon: IconName; tone: Wash; label: string; advice: string }[];
};

function stateOf(
  client: Client,
  days: ClientDays,
  now: number,
  formats: Formats
): ClientState {
  const facts = { ...days, client };
  const { tz, day, today } = days;
  const planned = today.filter(({ cancelled, done }) => done || !cancelled);
  const missed = missedLately(facts, now).map(({ details, startsAt }) => ({
    title: details.title,
    time: formats.time(startsAt, tz),
    context: dayIn(startsAt, tz) < day ? "yesterday" : undefined,
  }));
  const words = {
    ...missed.at(0),
    name: client.displayName,
    zone: zoneWords(tz),
    count: missed.length,
    list: missed.map((each) => t("concerns.missed.line", each)).join("\n"),
  };
  const [gravest = "fine", ...others]: (Concern | "fine")[] = concernsOf(
    facts,
    now
  );
  return {
    client,
    gravest,
    daySoFar:
      planned.length > 0 ?
        t("clients.doneToday", {
          done: planned.filter(({ done }) => done).length,
          planned: planned.length,
        })
      : t("clients.nothingToday"),
    notes: [gravest, ...others].map((concern) => ({
      icon: concernIcons[concern],
      tone: concern === "fine" ? "green" : "amber",
      label: t(`concerns.${concern}.label`, words),
      advice: t(`concerns.${concern}.advice`, words),
    })),
  };
}

/** Whoever needs attention most comes first. */
export function useClientStates(clients: Client[]): {
  query: Query<unknown>;
  states: ClientState[];
} {
  const phoneZone = usePhoneZone();
  const now = useMinute();
  const formats = useFormats();
  const views = clients.map(({ id, tz }) => ({
    id,
    tz: tz ?? phoneZone,
    day: dayIn(now, tz ?? phoneZone),
  }));
  const query = useLocalQuery(
    localKey("clientDay", usePlanner().accountId, views),
    (db) => Promise.all(views.map((view) => readClientDays(db, view)))
  );
  const states = useMemo(() => {
    const known = clients.flatMap((client) => {
      const days = query.data?.find(({ id }) => id === client.id);
      return days ? stateOf(client, days, now, formats) : [];
    });
    const gravity = [...concerns, "fine"];
    return sortBy(known, [({ gravest }) => gravity.indexOf(gravest)]);
  }, [clients, query.data, now, formats]);
  return { query, states };
}
