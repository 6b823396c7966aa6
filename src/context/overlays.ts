import { create } from "zustand";
import type { IconName } from "@/constants/icons";

type Choice = { label: string; icon: IconName };

export type Confirmation = {
  icon: IconName;
  tone: "amber" | "green" | "red";
  title: string;
  message?: string;
  /** The event that it is about, for someone who cannot read. */
  event?: { ownerId: string; pictureId: string | null };
  /** The button that goes ahead. Without one, the dialog only informs. */
  accept?: Choice;
  /** The button that changes nothing. */
  decline?: Choice & { isAdvised?: boolean };
};

export type Toast = { message: string; undo?: () => void };

type Overlays = {
  dialog: (Confirmation & { answer: (accepted: boolean) => void }) | null;
  toast: Toast | null;
};

const useOverlays = create<Overlays>(() => ({ dialog: null, toast: null }));

export function useDialog(): Overlays["dialog"] {
  return useOverlays(({ dialog }) => dialog);
}

export function useToast(): Overlays["toast"] {
  return useOverlays(({ toast }) => toast);
}

export const overlays = {
  confirm(confirmation: Confirmation): Promise<boolean> {
    useOverlays.getState().dialog?.answer(false);
    return new Promise((resolve) => {
      function answer(accepted: boolean): void {
        useOverlays.setState({ dialog: null });
        resolve(accepted);
      }
      useOverlays.setState({ dialog: { ...confirmation, answer } });
    });
  },
  toast(toast: Toast | null): void {
    useOverlays.setState({ toast });
  },
  clear(): void {
    useOverlays.getState().dialog?.answer(false);
    useOverlays.setState({ toast: null });
  },
};
