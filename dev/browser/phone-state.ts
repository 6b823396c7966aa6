import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { Notice } from "@/services/notifications";

export type Permission = "notifications" | "camera" | "gallery";

/** What a phone's system remembers while the app is closed. */
export type PhoneState = {
  denied: Permission[];
  pending: Notice[];
  shown: Notice[];
  snoozeLabel: string;
  album: string[];
};

export const usePhoneState = create(
  persist(
    (): PhoneState => ({
      denied: [],
      pending: [],
      shown: [],
      snoozeLabel: "",
      album: [],
    }),
    { name: "dev.phone" }
  )
);

export function isAllowed(permission: Permission): boolean {
  return !usePhoneState.getState().denied.includes(permission);
}
