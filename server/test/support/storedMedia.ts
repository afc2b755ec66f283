import type { DevServer } from '@alcove/dev/server/devServer';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

function getMediaDirectory({ services }: DevServer, mediaId: string): string {
  return join(services.config.MEDIA_DIRECTORY, mediaId);
}

export function hasMediaDirectory(server: DevServer, mediaId: string): boolean {
  return existsSync(getMediaDirectory(server, mediaId));
}

/** Lists the names of the files, parts included, that the media store holds for `mediaId`. */
export function listStoredFiles(server: DevServer, mediaId: string): string[] {
  try {
    return readdirSync(getMediaDirectory(server, mediaId), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => name)
      .sort();
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}
