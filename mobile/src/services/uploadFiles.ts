import type { VideoThumbnail } from 'expo-video';

interface PartRequest {
  url: string;
  headers: Record<string, string>;
  offset: number;
  length: number;
  signal: AbortSignal;
  /** `fraction` is the share of this part that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The files of the upload queue, kept under their upload's id across app restarts. */
export interface UploadFiles {
  /** Takes over the picked file at `uri`. */
  add(uploadId: string, uri: string): Promise<void>;
  /** Returns an address that an image component can show. */
  getUri(uploadId: string): Promise<string>;
  /** Returns the first frame of a video, and rejects when the phone cannot decode it. */
  createThumbnail(uploadId: string): Promise<VideoThumbnail | string | null>;
  /**
   * Posts a range of the file as multipart, without loading the rest of it. Resolves to null when
   * no response arrives, and rejects when the file cannot be read.
   */
  sendPart(
    uploadId: string,
    request: PartRequest,
  ): Promise<{ status: number; body: string } | null>;
  remove(uploadId: string): Promise<void>;
}
