import { useQuery } from "@tanstack/react-query";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import {
  listAlbumPhotos,
  listCredits,
  starterPictureIds,
  type LabelledPhoto,
} from "@/db/community-photos";
import { findPictures } from "@/db/pictures";
import { localKey } from "./keys";
import { useLocalQuery, type Query } from "./local-query";

/** Null where the picture is not on this phone, and undefined while that is being looked up. */
export function usePictureUri(id: string): string | null | undefined {
  const { database, folder } = usePlanner();
  const ownerId = useOwner().id;
  const { data, isError } = useQuery({
    queryKey: localKey("picture", ownerId, id),
    async queryFn() {
      const [picture] = await database.read((db) =>
        findPictures(db, ownerId, [id])
      );
      return picture?.localPath ? folder.uri(picture.localPath) : null;
    },
  });
  return isError ? null : data;
}

export function useCommunityPhotos(): Query<LabelledPhoto[]> {
  return useLocalQuery(
    localKey("community", usePlanner().accountId, "photos"),
    listAlbumPhotos
  );
}

export function useStarterPictureIds(): Query<Partial<Record<string, string>>> {
  return useLocalQuery(
    localKey("community", usePlanner().accountId, "starters"),
    starterPictureIds
  );
}

export function usePictureCredits(): Query<string[]> {
  return useLocalQuery(
    localKey("community", usePlanner().accountId, "credits"),
    listCredits
  );
}
