import { attempt } from "es-toolkit";
import { File, Paths } from "expo-file-system";
import type { PhotoSource } from "../pictures";

/** The picker leaves a full-size copy in the app's cache, which would outlive signing out. */
export function withoutPickerCopies(photos: PhotoSource): PhotoSource {
  return {
    ...photos,
    prepare: (original) =>
      photos.prepare(original).finally(() => {
        // A copy that cannot be deleted must not cost the photo.
        if (original.startsWith(Paths.cache.uri))
          attempt(() => new File(original).delete());
      }),
  };
}
