import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Gone } from "@/components/Gone";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { RunCaution } from "@/components/run/RunCaution";
import { RunPlayer } from "@/components/run/RunPlayer";
import type { RunStart } from "@/db/run-start";
import { useRunStart } from "@/hooks/runs";
import type { RouteProps } from "../routes";

function Runner({ start }: { start: RunStart }): ReactNode {
  const [caution, setCaution] = useState(start.caution);
  return start.item && caution ?
      <RunCaution
        item={start.item}
        caution={caution}
        onGoOn={() => setCaution(null)}
      />
    : <RunPlayer start={start} />;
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
        {(data) => (data ? <Runner start={data} /> : <Gone />)}
      </Loaded>
    </OwnerScreen>
  );
}
