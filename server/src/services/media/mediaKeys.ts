export function getMediaPrefix(mediaId: string): string {
  return `${mediaId}/`;
}

/** The key of a file that `GET /media/:id/:fileName` serves. */
export function getFileKey(mediaId: string, fileName: string): string {
  return getMediaPrefix(mediaId) + fileName;
}

/** Parts hold the upload as it arrived, location included, so no route can name their keys. */
export function getPartPrefix(mediaId: string): string {
  return `${getMediaPrefix(mediaId)}parts/`;
}
