import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/actions";
import { useAddPhotos, useCameraAccess, usePickPhotos } from "@/hooks/photos";
import { Banner, Failure } from "../Banner";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { Sheet } from "../Sheet";
import { CommunityGrid } from "./CommunityGrid";

type Props = {
  hasPicture: boolean;
  /** Null takes the picture away. */
  onPick: (id: string | null) => void;
  onClose: () => void;
};

export function PicturePicker({
  hasPicture,
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { photos, system } = useServices();
  const pickPhotos = usePickPhotos();
  const addPhotos = useAddPhotos();
  const camera = useCameraAccess();
  const pick = useAction(async (source: "camera" | "gallery") => {
    const originals = await (source === "camera" ?
      photos.takePhoto()
    : pickPhotos(1));
    void camera.refetch();
    await addPhotos(originals, onPick);
  }, "inline");
  const sources = (
    <>
      <Inline gap="md" wrap>
        <Button
          label={t("picker.camera")}
          icon="camera"
          disabled={camera.data === "denied" || camera.data === "none"}
          style={styles.source}
          onPress={() => pick.run("camera")}
        />
        <Button
          label={t("picker.gallery")}
          icon="gallery"
          style={styles.source}
          onPress={() => pick.run("gallery")}
        />
      </Inline>
      {pick.isBusy && (
        <Banner icon="picture" tone="blue" message={t("picker.adding")} />
      )}
      <Failure message={pick.failure} />
      {camera.data === "denied" && (
        <Banner
          icon="camera"
          tone="amber"
          message={t("picker.cameraDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: system.openSettings,
          }}
        />
      )}
      {hasPicture && (
        <Button
          label={t("picker.remove")}
          icon="remove"
          tone="danger"
          onPress={() => onPick(null)}
        />
      )}
    </>
  );
  return (
    <Sheet tall title={t("picker.title")} onClose={onClose}>
      <CommunityGrid header={sources} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
