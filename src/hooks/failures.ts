import { overlays } from "@/context/overlays";
import { t } from "@/i18n/i18n";
import { ApiError } from "@/services/api/http";
import {
  PictureNotHereError,
  UnreadablePhotoError,
} from "@/sync/local-pictures";

function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    (/disk is full|ENOSPC|(no|enough|out of) space|quota/i.test(
      error.message
    ) ||
      isDiskFull(error.cause))
  );
}

/** Says what went wrong in plain words, never with a code. */
export function explain(error: unknown): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  if (error instanceof PictureNotHereError) return t("errors.pictureNotHere");
  if (isDiskFull(error)) return t("errors.diskFull");
  return t(
    error instanceof UnreadablePhotoError ?
      "errors.unreadable_picture"
    : "errors.unknown"
  );
}

export function reportFailure(error: unknown): void {
  void overlays.confirm({
    icon: "warning",
    tone: "red",
    title: t("errors.title"),
    message: explain(error),
  });
}
