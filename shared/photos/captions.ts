import type { Change } from '../contract/changes';

/** The creation does nothing once a caption exists, and the update lets the later edit win. */
export function buildCaptionChanges(photoId: string, text: string): Change[] {
  const caption = { resource: 'photoCaption', id: photoId, fields: { text } } as const;
  return [
    { ...caption, action: 'create' },
    { ...caption, action: 'update' },
  ];
}
