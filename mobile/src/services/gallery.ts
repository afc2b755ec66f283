export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** Null for a photo, and for a video whose duration the gallery does not know. */
  durationSec: number | null;
}

export interface Gallery {
  /** Opens the system's picker for several files. Cancelling resolves to an empty array. */
  pickFiles(kind: 'photo' | 'video'): Promise<PickedFile[] | 'denied'>;
  /** Asks to add to the gallery, and resolves to false when that is denied. */
  requestSavePermission(): Promise<boolean>;
  /** Downloads `url` into the gallery. The extension of `fileName` gives the photo's format. */
  savePhoto(request: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
  }): Promise<void>;
}
