import type { Gallery } from "@/services/pictures";
import { isAllowed, usePhoneState } from "./phone-state";

function album(): string[] {
  if (!isAllowed("gallery")) throw new Error("The gallery is not allowed");
  return usePhoneState.getState().album;
}

/** Keeps names only. Like a phone's album, it takes the same file twice. */
export const gallery: Gallery = {
  isAllowed: async () => isAllowed("gallery"),
  ask: async () => isAllowed("gallery"),
  fileNames: async () => album(),
  async add(name) {
    usePhoneState.setState({ album: [...album(), name] });
  },
};
