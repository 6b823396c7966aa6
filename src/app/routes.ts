import type { Day } from "@picture-steps/core/days";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import type { Period } from "@picture-steps/core/progress";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { RunRequest } from "@/db/run-start";

/** Without an owner, a screen opens on the calendar that is chosen. */
export type Owned = { ownerId?: string };

type OfRecord = Owned & { id: string };

export type TabRoutes = {
  Clients: undefined;
  Upcoming: undefined;
  Instructions: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  CodeSignIn: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EventDetail: Owned & OccurrenceRef;
  Runner: Owned & RunRequest;
  LeaveSimpleView: undefined;

  DayPicker: undefined;
  Day: { day: Day };
  /** An id that no record has yet makes a new one, in all three editors. */
  EventEditor: OfRecord & { day?: Day; createdInstructionId?: string };
  Instruction: OfRecord;
  InstructionEditor: OfRecord & { isForEvent?: boolean };
  SurveyBuilder: OfRecord;
  CopyToClients: OfRecord;
  SurveyResults: Owned & { instructionId?: string };
  RoutineHistory: OfRecord & { period: Period; back: number };
  Problems: undefined;

  Client: Owned;
  AddClient: undefined;
  Profile: Owned;
  ChangePassword: undefined;
  Phones: Owned;
  DeleteAccount: Owned;
  Credits: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type -- only an interface merges
    interface RootParamList extends Routes {}
  }
}
