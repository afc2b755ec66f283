import type { ApiClient } from '@alcove/shared/api/client';
import { MEGABYTE } from '@alcove/shared/contract/limits';
import {
  createMediaLinkEndpoint,
  getMediaPath,
  type MediaFile,
} from '@alcove/shared/contract/media';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import { createStore } from 'zustand/vanilla';
import { downloadFile } from './downloadFile';
import { openMediaDatabase, type MediaDatabase, type PhotoList } from './mediaDatabase';
import { selectCachedFiles, type SizedFile } from './selectCachedFiles';

const MAX_CAPACITY_BYTES = 2000 * MEGABYTE;
/** The rest of the browser's quota is left for the wall's records and edit queue. */
const QUOTA_SHARE = 0.8;

/** By media path. `streamed` files do not fit, and files that are still downloading are absent. */
export type Deliveries = ReadonlyMap<string, 'cached' | 'streamed'>;

/** Downloads the frame's media ahead, within a size bound, so that it starts at once and offline. */
export class MediaCache {
  readonly store = createStore<{ deliveries: Deliveries }>(() => ({ deliveries: new Map() }));
  private readonly database: Promise<MediaDatabase>;
  private readonly updateTask = new RetryingTask(() => this.updateStoredFiles());
  private readonly imageUrls = new Map<string, string>();
  private files: readonly SizedFile[] = [];
  private capacityBytes = MAX_CAPACITY_BYTES;

  constructor(
    private readonly api: ApiClient,
    storageName: string,
  ) {
    this.database = openMediaDatabase(storageName);
  }

  /** `files` is everything that the frame shows, most important first. All else is evicted. */
  setFiles(files: readonly SizedFile[]): void {
    this.files = files;
    void this.updateTask.run();
  }

  /** Returns a blob URL, which the caller must revoke, or else a signed address on the server. */
  async createUrl(file: MediaFile): Promise<string> {
    const blob = await this.readFile(file);
    return blob ? URL.createObjectURL(blob) : this.fetchSignedUrl(file);
  }

  async readPhotoList(): Promise<PhotoList> {
    const list = await (await this.database).get('photoList', 'current');
    return list ?? { version: '', photos: [] };
  }

  async writePhotoList(list: PhotoList): Promise<void> {
    await (await this.database).put('photoList', list, 'current');
  }

  /** Reuses a cached image's blob URL, because the browser keeps a decoded copy for each URL. */
  async getImageUrl(file: MediaFile): Promise<string> {
    const blob = await this.readFile(file);
    if (!blob) return this.fetchSignedUrl(file);
    const path = getMediaPath(file);
    const url = this.imageUrls.get(path) ?? URL.createObjectURL(blob);
    this.imageUrls.set(path, url);
    return url;
  }

  stop(): void {
    this.imageUrls.forEach((url) => URL.revokeObjectURL(url));
    this.updateTask.stop();
    this.files = [];
  }

  private async readFile(file: MediaFile): Promise<Blob | undefined> {
    return (await this.database).get('files', getMediaPath(file));
  }

  private async fetchSignedUrl({ id, fileName }: MediaFile): Promise<string> {
    const { url } = await this.api.call(createMediaLinkEndpoint, { params: { id, fileName } });
    return this.api.baseUrl + url;
  }

  private async updateStoredFiles(): Promise<void> {
    const { files } = this;
    const database = await this.database;
    const selectedFiles = selectCachedFiles(files, this.capacityBytes);
    const selectedPaths = new Set(selectedFiles.map(getMediaPath));
    const storedPaths = new Set(await database.getAllKeys('files'));
    for (const path of storedPaths) {
      if (selectedPaths.has(path)) continue;
      URL.revokeObjectURL(this.imageUrls.get(path) ?? '');
      this.imageUrls.delete(path);
      await database.delete('files', path);
    }

    const deliveries = new Map<string, 'cached' | 'streamed'>();
    for (const path of files.map(getMediaPath)) {
      if (!selectedPaths.has(path)) deliveries.set(path, 'streamed');
      else if (storedPaths.has(path)) deliveries.set(path, 'cached');
    }
    this.store.setState({ deliveries });

    let refusedCount = 0;
    for (const file of selectedFiles) {
      // A newer list has requested another run, which starts with its most important file.
      if (this.files !== files) return;
      const path = getMediaPath(file);
      if (storedPaths.has(path)) continue;
      const blob = await downloadFile(this.api, path);
      if (blob) await this.storeFile(path, blob);
      else refusedCount += 1;
    }
    if (refusedCount > 0) throw new Error(`the server refused ${refusedCount} downloads`);
  }

  private async storeFile(path: string, blob: Blob): Promise<void> {
    const { deliveries } = this.store.getState();
    const database = await this.database;
    try {
      await database.put('files', blob, path);
    } catch (error) {
      if (error instanceof DOMException && error.name === 'QuotaExceededError') {
        const cachedBytes = this.files
          .filter((file) => deliveries.get(getMediaPath(file)) === 'cached')
          .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
        // The retry plans again, and evicts what no longer fits.
        this.capacityBytes = QUOTA_SHARE * (cachedBytes + blob.size / 2);
        // A private window counts the refused blob against the quota until its key is deleted.
        await database.delete('files', path);
      }
      throw error;
    }
    this.store.setState({ deliveries: new Map(deliveries).set(path, 'cached') });
  }
}
