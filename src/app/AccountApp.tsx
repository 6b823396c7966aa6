import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { DialogHost } from "@/components/DialogHost";
import { overlays } from "@/context/overlays";
import { ChosenClientProvider } from "@/context/owner";
import { PlannerContext } from "@/context/planner";
import { listEditorDrafts } from "@/db/drafts";
import { useSnapshot } from "@/hooks/local-query";
import { useLostEditToast } from "@/hooks/problems";
import { useFirstSignIn, useUpkeep } from "@/hooks/upkeep";
import type { Planner } from "@/sync/planner";
import { AccountStack, Navigation } from "./Navigator";
import { ReminderOpener } from "./ReminderOpener";
import { stateWithDrafts } from "./restored-editors";

function Upkeep(): ReactNode {
  useUpkeep();
  useLostEditToast();
  useEffect(() => overlays.clear, []);
  return null;
}

/** When a sign-in ends or resumes, an open run stays and the screens beneath it go. This gives it a way back. */
function HomeBeneath(): ReactNode {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener("state", () => {
        const state = navigation.getState();
        const name = state?.routeNames?.[0];
        if (!name || state.routes[0].name === name) return;
        const routes = [{ key: name, name }, ...state.routes];
        navigation.dispatch(
          CommonActions.reset({ ...state, routes, index: state.index + 1 })
        );
      }),
    [navigation]
  );
  return null;
}

function AccountNavigator(): ReactNode {
  const drafts = useSnapshot(listEditorDrafts);
  const [isReady, setReady] = useState(false);
  if (drafts.isPending) return null;
  return (
    <ChosenClientProvider>
      <Navigation
        initialState={stateWithDrafts(drafts.data ?? [])}
        onReady={() => setReady(true)}
      >
        <AccountStack />
        <HomeBeneath />
        {isReady && <ReminderOpener />}
      </Navigation>
      {/* After the screens, so that their first reads go ahead of its work. */}
      <Upkeep />
    </ChosenClientProvider>
  );
}

export function AccountApp({ planner }: { planner: Planner }): ReactNode {
  useFirstSignIn(planner);
  return (
    <PlannerContext value={planner}>
      <AccountNavigator />
      <DialogHost />
    </PlannerContext>
  );
}
