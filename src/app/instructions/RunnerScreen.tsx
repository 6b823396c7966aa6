import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Gone } from "@/components/Gone";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { RunCaution } from "@/components/run/RunCaution";
import { RunPlayer } from "@/components/run/RunPlayer";
import type { AgendaItem } from "@/db/agenda";
import type { RunStart } from "@/db/run-start";
import { useAgendaItem } from "@/hooks/agenda";
import { usePracticeEnd, useRunStart } from "@/hooks/runs";
import type { RouteProps } from "../routes";

type WatchProps = { item: AgendaItem; onSettled: () => void };

/** A sleeping phone rings, and is tapped, before it hears that the event is done, cancelled or deleted. */
function SettledWatch({ item, onSettled }: WatchProps): ReactNode {
  const { data, isStale } = useAgendaItem(item);
  const isSettled =
    !isStale &&
    (!data ||
      (data.item.done && !item.done) ||
      (data.item.cancelled && !item.cancelled));
  useEffect(() => {
    if (isSettled) onSettled();
  }, [isSettled, onSettled]);
  return null;
}

type RunnerProps = { start: RunStart; reopen: () => void };

function Runner({ start, reopen }: RunnerProps): ReactNode {
  const { item } = start;
  const [caution, setCaution] = useState(start.caution);
  // From the first Next on, nothing interrupts.
  const [hasBegun, setBegun] = useState(false);
  usePracticeEnd(start, caution ? 0 : Infinity, reopen);
  if (item && caution) {
    return (
      <RunCaution
        item={item}
        caution={caution}
        onGoOn={() => setCaution(null)}
      />
    );
  }
  return (
    <>
      {item && !hasBegun && <SettledWatch item={item} onSettled={reopen} />}
      <RunPlayer start={start} reopen={reopen} onNext={() => setBegun(true)} />
    </>
  );
}

export function RunnerScreen({
  navigation,
  route,
}: RouteProps<"Runner">): ReactNode {
  const { t } = useTranslation();
  const start = useRunStart(route.params);
  return (
    <OwnerScreen
      undisturbed
      title={start.data?.title ?? t("instructions.one")}
      left={{
        label: t("common.close"),
        icon: "close",
        onPress: navigation.goBack,
      }}
    >
      <Loaded query={start}>
        {(data) =>
          data ?
            <Runner
              key={start.dataUpdatedAt}
              start={data}
              reopen={start.refetch}
            />
          : <Gone />
        }
      </Loaded>
    </OwnerScreen>
  );
}
