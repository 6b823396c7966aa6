import type { Notifier } from "./notifications";
import type { Gallery, PhotoSource, PictureFolder } from "./pictures";
import type { DatabaseFiles, KeyValueStore, TokenStore } from "./storage";
import type {
  BackgroundWork,
  DateTimeInput,
  Documents,
  GoogleSignIn,
  Sound,
  System,
} from "./system";

/** Everything the app needs from outside itself. An entry point hands it in. */
export type Services = {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  databases: DatabaseFiles;
  keyValues: KeyValueStore;
  tokens: TokenStore;
  pictureFolder: (accountId: string) => PictureFolder;
  photos: PhotoSource;
  gallery: Gallery;
  notifier: Notifier;
  system: System;
  sound: Sound;
  background: BackgroundWork;
  documents: Documents;
  /** Null where no client id is configured. */
  google: GoogleSignIn | null;
  DateTimeInput: DateTimeInput;
};
