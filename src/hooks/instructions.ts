import { overlays } from "@/context/overlays";
import { useOwner, useToday } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import {
  countLinkedEvents,
  findRoutine,
  listInstructions,
  setDeleted,
  type InstructionSummary,
  type Routine,
} from "@/db/instructions";
import { t } from "@/i18n/i18n";
import { confirmDeletion } from "./confirmations";
import { reportFailure } from "./failures";
import { localKey } from "./keys";
import { useLocalQuery, type Query } from "./local-query";

export function useInstructions(): Query<InstructionSummary[]> {
  const { id } = useOwner();
  return useLocalQuery(localKey("instructions", id), (db) =>
    listInstructions(db, id)
  );
}

export function useRoutine(instructionId: string): Query<Routine | null> {
  const { id } = useOwner();
  return useLocalQuery(localKey("routine", id, instructionId), (db) =>
    findRoutine(db, id, instructionId)
  );
}

/** The function asks first, and answers whether the instruction was deleted. */
export function useRemoveInstruction(): (instruction: {
  id: string;
  title: string;
}) => Promise<boolean> {
  const { save, database } = usePlanner();
  const ownerId = useOwner().id;
  const today = useToday();
  return async ({ id, title }) => {
    const count = await database.read((db) =>
      countLinkedEvents(db, ownerId, id, today)
    );
    const isSure = await confirmDeletion(
      title,
      count > 0 ? t("instructions.deleteLinked", { count }) : undefined
    );
    if (!isSure) return false;
    const set = (deleted: boolean): Promise<void> =>
      save((editor) => setDeleted(editor, "instruction", ownerId, id, deleted));
    await set(true);
    overlays.toast({
      message: t("common.deleted", { title }),
      undo: () => set(false).catch(reportFailure),
    });
    return true;
  };
}
