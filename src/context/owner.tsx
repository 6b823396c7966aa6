import type { Account } from "@picture-steps/core/api/accounts";
import type { Day } from "@picture-steps/core/days";
import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useDayIn, usePhoneZone } from "./clock";
import { usePlanner, usePlannerState } from "./planner";

/** The person whose calendar a screen shows, and the zone it is shown in. */
export type Owner = {
  id: string;
  tz: string;
  account: Account;
  isClient: boolean;
};

const OwnerIdContext = createContext<string | null>(null);
const ChooseContext = createContext<(clientId: string | null) => void>(noop);

export function ChosenClientProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [clientId, choose] = useState<string | null>(null);
  return (
    <ChooseContext value={choose}>
      <OwnerIdContext value={clientId}>{children}</OwnerIdContext>
    </ChooseContext>
  );
}

/** Null opens the support person's own calendar. */
export function useOpenCalendar(): (clientId: string | null) => void {
  const choose = use(ChooseContext);
  const navigation = useNavigation();
  return (clientId) => {
    choose(clientId);
    navigation.navigate("Tabs", { screen: "Upcoming" }, { pop: true });
  };
}

/** The signed-in account itself while no client is chosen. */
export function useOwner(): Owner {
  const id = use(OwnerIdContext);
  const { accountId } = usePlanner();
  const phoneZone = usePhoneZone();
  const account = usePlannerState(
    (state) => state.clients.find((client) => client.id === id) ?? state.account
  );
  return useMemo(() => {
    const isClient = account.id !== accountId;
    return {
      id: account.id,
      tz: (isClient && account.tz) || phoneZone,
      account,
      isClient,
    };
  }, [account, accountId, phoneZone]);
}

export function useToday(): Day {
  return useDayIn(useOwner().tz);
}

type PinnedOwnerProps = PropsWithChildren<{
  ownerId?: string;
  whenUnlinked?: ReactNode;
}>;

/** Keeps its children with the owner they opened on, so that no edit lands in another calendar. */
export function PinnedOwner({
  ownerId,
  whenUnlinked,
  children,
}: PinnedOwnerProps): ReactNode {
  const chosen = useOwner().id;
  const [id] = useState(ownerId ?? chosen);
  const isHeld = usePlannerState(({ account, clients }) =>
    [account, ...clients].some((held) => held.id === id)
  );
  return (
    <OwnerIdContext value={id}>
      {isHeld ? children : whenUnlinked}
    </OwnerIdContext>
  );
}
