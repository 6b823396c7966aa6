import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlanner, usePlannerState } from "@/context/planner";
import { useTap } from "@/hooks/actions";
import { Banner } from "../Banner";

/** Says why no new community photos arrive, and offers the way out. */
export function CommunityPause(): ReactNode {
  const { t } = useTranslation();
  const { services, changeSettings, sync } = usePlanner();
  const isOn = usePlannerState(({ settings }) => settings.communityPhotos);
  const isAllowed = usePlannerState(({ galleryAllowed }) => galleryAllowed);
  const resume = useTap(async () => {
    if (!isOn) return changeSettings({ communityPhotos: true });
    return (await services.gallery.ask()) ?
        sync()
      : services.system.openSettings();
  });
  if (isOn && isAllowed) return null;
  return (
    <Banner
      icon="info"
      tone="amber"
      message={t(isOn ? "picker.pausedByGallery" : "picker.pausedBySetting")}
      action={{
        label: t(isOn ? "common.openSettings" : "picker.turnOn"),
        onPress: resume,
      }}
    />
  );
}
