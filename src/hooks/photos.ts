import { useQuery } from "@tanstack/react-query";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { useServices } from "@/context/services";
import type { CameraAccess } from "@/services/pictures";
import { addPhoto, UnreadablePhotoError } from "@/sync/local-pictures";
import { cameraKey } from "./keys";
import type { Query } from "./local-query";

/** Opens the gallery. It fails only over a file that it cannot read. */
export function usePickPhotos(): (most: number) => Promise<string[]> {
  const { photos } = useServices();
  return (most) =>
    photos.pickPhotos(most).catch((cause: unknown) => {
      throw new UnreadablePhotoError("The file could not be read", { cause });
    });
}

/** Reports each photo's id as it is stored. One that fails stops no other, and is thrown at the end. */
export function useAddPhotos(): (
  originals: string[],
  onAdded: (id: string) => void
) => Promise<void> {
  const planner = usePlanner();
  const ownerId = useOwner().id;
  return async (originals, onAdded) => {
    const failures: unknown[] = [];
    for (const original of originals) {
      await addPhoto(planner, ownerId, original).then(
        onAdded,
        (error: unknown) => failures.push(error)
      );
    }
    if (failures.length > 0) throw failures[0];
  };
}

export function useCameraAccess(): Query<CameraAccess> {
  const { photos } = useServices();
  return useQuery({
    queryKey: cameraKey,
    queryFn: photos.cameraAccess,
    gcTime: 0,
    refetchOnWindowFocus: "always",
  });
}
