import { overlays } from "@/context/overlays";
import { t } from "@/i18n/i18n";

export function confirmRemoval(name: string): Promise<boolean> {
  return overlays.confirm({
    icon: "remove",
    tone: "red",
    title: t("form.removeQuestion", { name }),
    accept: { label: t("common.remove"), icon: "remove" },
  });
}

export function confirmLeaving(): Promise<boolean> {
  return overlays.confirm({
    icon: "edit",
    tone: "red",
    title: t("form.leaveQuestion"),
    accept: { label: t("form.leave"), icon: "remove" },
    decline: { label: t("form.stay"), icon: "edit" },
  });
}

export function confirmDeletion(
  title: string,
  message?: string
): Promise<boolean> {
  return overlays.confirm({
    icon: "remove",
    tone: "red",
    title: t("common.deleteQuestion", { title }),
    message,
    accept: { label: t("common.delete"), icon: "remove" },
  });
}
