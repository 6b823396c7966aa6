import { and, eq, ne, type SQL } from "drizzle-orm";
import { upsertRows } from "./bulk";
import type { Db } from "./database";
import { drafts } from "./schema";

export type Draft = typeof drafts.$inferSelect;
export type DraftRef = Pick<Draft, "kind" | "id">;

function isDraft({ kind, id }: DraftRef): SQL | undefined {
  return and(eq(drafts.kind, kind), eq(drafts.id, id));
}

export async function readDraft<T>(db: Db, ref: DraftRef): Promise<T | null> {
  const [draft] = await db.select().from(drafts).where(isDraft(ref));
  return draft ? (draft.content as T) : null;
}

export function writeDraft(db: Db, draft: Draft): Promise<void> {
  return upsertRows(db, drafts, [draft]);
}

export async function removeDraft(db: Db, ref: DraftRef): Promise<void> {
  await db.delete(drafts).where(isDraft(ref));
}

/** In the order in which their editors open one another: event, instruction, survey. */
export function listEditorDrafts(db: Db): Promise<Draft[]> {
  return db
    .select()
    .from(drafts)
    .where(ne(drafts.kind, "run"))
    .orderBy(drafts.kind);
}
