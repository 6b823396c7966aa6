import {
  bigserial,
  boolean,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

export const communityPhotos = pgTable("community_photos", {
  /** Made from the original's content or the starter's name, so it is the same whenever added. */
  id: uuid().primaryKey(),
  width: integer().notNull(),
  height: integer().notNull(),
  label: text().notNull(),
  credit: text(),
  starter: text(),
  withdrawn: boolean().notNull().default(false),
  /** The place of the photo's last change among all changes. */
  seq: bigserial({ mode: "number" }).unique(),
  /** Names that change. Unlike `seq`, it is never used again after a restore from backup. */
  cursor: uuid().notNull().unique().defaultRandom(),
});

export type CommunityPhotoRow = typeof communityPhotos.$inferSelect;
