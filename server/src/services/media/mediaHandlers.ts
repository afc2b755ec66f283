import type { MediaKind } from '@alcove/shared/contract/media';
import { photoHandler } from '../photos/photoHandler';
import { videoHandler } from '../videos/videoHandler';
import type { MediaHandler } from './mediaHandler';

export const MEDIA_HANDLERS: Record<MediaKind, MediaHandler> = {
  photo: photoHandler,
  video: videoHandler,
};
