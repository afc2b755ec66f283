import type { ErrorDetails } from '@alcove/shared/contract/errors';
import type { MediaKind } from '@alcove/shared/contract/media';
import type { PickedFile } from '../services/gallery';

/** One file in the upload queue. */
export interface Upload extends Omit<PickedFile, 'uri'> {
  /** Also the media id on the server. */
  id: string;
  sequence: number;
  kind: MediaKind;
  /** The frames of a video, or the album of a photo. */
  targetIds: string[];
  status: 'waiting' | 'uploading' | 'failed';
  /** The bytes that the server has acknowledged. */
  receivedBytes: number;
  /** From 0 to 1, including the part that is being sent. */
  progress: number;
  failure: { code: string; details: ErrorDetails } | null;
}
