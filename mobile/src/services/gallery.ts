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
}
