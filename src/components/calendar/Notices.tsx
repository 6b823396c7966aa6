import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOwner } from "@/context/owner";
import {
  useAccount,
  usePlanner,
  usePlannerState,
  useSimpleView,
} from "@/context/planner";
import { forgetEndedLink } from "@/db/accounts";
import { useTap } from "@/hooks/actions";
import {
  useEndedLinks,
  useProblems,
  useUnsentCount,
  useUnsentPictures,
} from "@/hooks/problems";
import { asSentences } from "@/utils/words";
import { Banner } from "../Banner";

export function RemindersOffNotice(): ReactNode {
  const { t } = useTranslation();
  const { services, reminders, state } = usePlanner();
  const { isClient } = useOwner();
  const isOff = usePlannerState(
    ({ reminders }) => reminders?.allowed === false
  );
  const turnOn = useTap(async () => {
    await services.notifier.ask();
    await reminders.rescheduleWindow();
    if (!state.getState().reminders?.allowed)
      await services.system.openSettings();
  });
  // In a client's calendar it would read as if it were about the client's phone.
  if (!isOff || isClient) return null;
  return (
    <Banner
      icon="remindersOff"
      tone="amber"
      message={t("reminders.off")}
      action={{ label: t("common.openSettings"), onPress: turnOn }}
    />
  );
}

function EndedLinkNotices(): ReactNode {
  const { t } = useTranslation();
  const { database, changed } = usePlanner();
  const { role } = useAccount();
  const forget = useTap(async (id: string) => {
    await database.write((db) => forgetEndedLink(db, id));
    changed(["links"]);
  });
  const links = useEndedLinks();
  if (useSimpleView()) return null;
  return links.map(({ id, displayName, unsentEdits }) => (
    <Banner
      key={id}
      icon="unlink"
      tone="amber"
      message={asSentences(
        t("links.ended", { name: displayName, context: role }),
        unsentEdits > 0 && t("links.endedUnsent", { count: unsentEdits })
      )}
      action={{ label: t("common.ok"), onPress: () => forget(id) }}
    />
  ));
}

/** Edits that did not go through: all of them, or those of one record. */
export function ProblemNotice({ recordId }: { recordId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lost = [], refused = [] } = useProblems().data ?? {};
  const count = [...lost, ...refused].filter(
    (edit) => !recordId || edit.recordId === recordId
  ).length;
  if (useSimpleView() || count === 0) return null;
  return (
    <Banner
      icon="warning"
      tone="amber"
      message={t("problems.notice", { count })}
      action={{
        label: t("problems.look"),
        onPress: () => navigation.navigate("Problems"),
      }}
    />
  );
}

function RefusedPictureNotices(): ReactNode {
  const { t } = useTranslation();
  const pictures = useUnsentPictures();
  if (useSimpleView()) return null;
  return (["over_quota", "refused"] as const).map((state) => {
    const count = pictures.filter(
      ({ uploadState }) => uploadState === state
    ).length;
    return (
      count > 0 && (
        <Banner
          key={state}
          icon="warning"
          tone="amber"
          message={t(`problems.pictures.${state}`, { count })}
        />
      )
    );
  });
}

function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const connection = usePlannerState((state) => state.connection);
  if (useSimpleView() || connection === "ok") return null;
  return (
    <Banner
      icon="offline"
      tone="grey"
      message={asSentences(
        t(`connection.${connection}`),
        count > 0 && t("connection.unsent", { count })
      )}
    />
  );
}

/** What a person should know about their changes and links. */
export function ChangeNotices(): ReactNode {
  return (
    <>
      <EndedLinkNotices />
      <ProblemNotice />
      <RefusedPictureNotices />
      <UnsentNotice />
    </>
  );
}
