/** A temporary file that is upright, free of metadata and small enough to upload. */
export type PreparedPhoto = {
  uri: string;
  width: number;
  height: number;
  extension: "jpg" | "png";
};

/** `ask` has not been refused yet; `none` is a device without a camera. */
export type CameraAccess = "allowed" | "ask" | "denied" | "none";

/** The pickers answer with the addresses of the originals, and with none when the person backs out. */
export type PhotoSource = {
  cameraAccess: () => Promise<CameraAccess>;
  /** Asks for the camera first. */
  takePhoto: () => Promise<string[]>;
  pickPhotos: (most: number) => Promise<string[]>;
  /** What a picker returned after Android ended the app behind it. */
  interruptedPick: () => Promise<string[]>;
  /** Throws if the file is not a picture. */
  prepare: (uri: string) => Promise<PreparedPhoto>;
};

/**
 * One account's pictures in lasting storage. Files go by name alone, because an
 * update may move the app's folder. A file is there whole or not at all.
 */
export type PictureFolder = {
  names: () => Promise<string[]>;
  /** Takes over a temporary file. */
  keep: (name: string, uri: string) => Promise<void>;
  write: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  copy: (from: string, to: string) => Promise<void>;
  /** An address that an image can show. Never store it. */
  uri: (name: string) => Promise<string>;
  /** The file as a part of a multipart upload. */
  formPart: (name: string) => Promise<Blob>;
  /** A small copy as a `data:` address, for printed pages. */
  printable: (name: string) => Promise<string>;
  /** Does nothing if the file is missing. */
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
};

/** The app's own album in the phone's gallery. */
export type Gallery = {
  isAllowed: () => Promise<boolean>;
  /** Prompts only while the system still lets the app ask. */
  ask: () => Promise<boolean>;
  fileNames: () => Promise<string[]>;
  /** Copies a file into the album, where it goes by `name`, the last part of `uri` on a phone. */
  add: (name: string, uri: string) => Promise<void>;
};
