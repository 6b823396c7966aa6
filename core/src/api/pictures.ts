import { z } from "zod";

export const uploadedPictureSchema = z.object({
  id: z.string(),
  remoteKey: z.string(),
});

export const communityPhotoSchema = z.object({
  id: z.string(),
  remoteKey: z.string(),
  url: z.string(),
  width: z.int(),
  height: z.int(),
  label: z.string(),
  credit: z.string().nullable(),
  /** Which of the starter pictures this is, if any. */
  starter: z.string().nullable(),
  withdrawn: z.boolean(),
  cursor: z.string(),
});

export type UploadedPicture = z.infer<typeof uploadedPictureSchema>;
export type CommunityPhoto = z.infer<typeof communityPhotoSchema>;
