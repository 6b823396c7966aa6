import { usePlanner } from "@/context/planner";
import { listEndedLinks, type EndedLink } from "@/db/accounts";
import { countUnsent } from "@/db/outbox";
import { picturesToUpload, type Picture } from "@/db/pictures";
import { listProblems, type Problems } from "@/db/problems";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { overlays } from "@/context/overlays";
import { t } from "@/i18n/i18n";
import { localKey } from "./keys";
import { useLocalQuery, type Query } from "./local-query";

export function useProblems(): Query<Problems> {
  const { accountId, database } = usePlanner();
  return useQuery({
    queryKey: localKey("problems", accountId),
    queryFn: () => database.read((db) => listProblems(db, accountId)),
  });
}

/** Shows a toast when one of this account's edits loses to another. */
export function useLostEditToast(): void {
  const lost = useProblems().data?.lost;
  const seen = useRef<string[] | null>(null);
  useEffect(() => {
    if (!lost) return;
    const known = seen.current;
    seen.current = lost.map(({ id }) => id);
    if (known && seen.current.some((id) => !known.includes(id))) {
      overlays.toast({ message: t("problems.toast") });
    }
  }, [lost]);
}

export function useUnsentCount(): number {
  return (
    useLocalQuery(localKey("unsent", usePlanner().accountId), (db) =>
      countUnsent(db)
    ).data ?? 0
  );
}

export function useUnsentPictures(): Picture[] {
  return (
    useLocalQuery(localKey("unsentPictures", usePlanner().accountId), (db) =>
      picturesToUpload(db)
    ).data ?? []
  );
}

export function useEndedLinks(): EndedLink[] {
  return (
    useLocalQuery(
      localKey("endedLinks", usePlanner().accountId),
      listEndedLinks
    ).data ?? []
  );
}
