import type { ApiClient } from '@alcove/shared/api/client';
import { ApiError } from '@alcove/shared/contract/errors';
import { cancelUploadEndpoint, type MediaKind } from '@alcove/shared/contract/media';
import { classifyFailure } from '@alcove/shared/sync/failures';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import type { KeyValueStorage } from '@alcove/shared/sync/storage';
import { createStore } from 'zustand/vanilla';
import type { PickedFile } from '../services/gallery';
import type { UploadFiles } from '../services/uploadFiles';
import { sendNextPart } from './sendNextPart';
import type { Upload } from './upload';

const MAX_SERVER_FAILURES = 3;
const INITIAL_STATE = { status: 'waiting', receivedBytes: 0, progress: 0, failure: null } as const;

interface UploadQueueOptions {
  api: ApiClient;
  files: UploadFiles;
  storage: KeyValueStorage;
  /** Scopes the storage keys, so one user's files are never sent as another's. */
  ownerKey: string;
  createId: () => string;
  /** Awaited before each part, because a target can be an album whose creation is still queued. */
  flushTargets?: (upload: Upload) => Promise<void>;
  /** The upload stays listed until this resolves, so that its result can replace it seamlessly. */
  onUploaded: (upload: Upload) => Promise<void>;
  onFailed: (error: unknown) => void;
}

/** Sends photos and videos one at a time, in resumable parts, independently of the edit queue. */
export class UploadQueue {
  readonly store = createStore<{ uploads: readonly Upload[] }>(() => ({ uploads: [] }));
  private readonly keyPrefix: string;
  private sendTask: RetryingTask | undefined;
  private activePart: { uploadId: string; controller: AbortController } | undefined;
  private serverFailureCount = 0;

  constructor(private readonly options: UploadQueueOptions) {
    this.keyPrefix = `uploads/v1/${options.ownerKey}/`;
  }

  /** Loads the stored uploads and starts sending. */
  async start(): Promise<void> {
    const { storage } = this.options;
    this.sendTask = new RetryingTask(() => this.sendUploads());
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    const uploads = values.flatMap((json) => (json ? (JSON.parse(json) as Upload) : []));
    this.store.setState({
      uploads: uploads.sort((first, second) => first.sequence - second.sequence),
    });
    this.resume();
  }

  stop(): void {
    this.sendTask?.stop();
    this.sendTask = undefined;
    this.activePart?.controller.abort();
  }

  /** Sends now, skipping any backoff. */
  resume(): void {
    void this.sendTask?.run();
  }

  /** Resolves once every file would survive an app restart. */
  async add(kind: MediaKind, targetIds: string[], pickedFiles: PickedFile[]): Promise<void> {
    for (const { uri, ...file } of pickedFiles) {
      const id = this.options.createId();
      await this.options.files.add(id, uri);
      const sequence = (this.listUploads().at(-1)?.sequence ?? 0) + 1;
      const upload = { ...file, ...INITIAL_STATE, id, sequence, kind, targetIds };
      await this.options.storage.setItem(this.keyPrefix + id, JSON.stringify(upload));
      this.store.setState({ uploads: [...this.listUploads(), upload] });
      this.resume();
    }
  }

  async retry(uploadId: string): Promise<void> {
    await this.saveUpload(uploadId, { status: 'waiting', failure: null });
    this.resume();
  }

  async cancel(uploadId: string): Promise<void> {
    if (this.activePart?.uploadId === uploadId) this.activePart.controller.abort();
    await this.removeUpload(uploadId);
    // If this request is lost, the server sweeps the abandoned parts.
    this.options.api
      .call(cancelUploadEndpoint, { params: { id: uploadId } })
      .catch(() => undefined);
  }

  async eraseLocalData(): Promise<void> {
    for (const { id } of this.listUploads()) await this.removeUpload(id);
  }

  private async sendUploads(): Promise<void> {
    while (this.sendTask) {
      const upload = this.listUploads().find(({ status }) => status !== 'failed');
      if (!upload) return;
      const controller = new AbortController();
      this.activePart = { uploadId: upload.id, controller };
      try {
        await this.sendPart(upload, controller.signal);
      } catch (error) {
        if (!controller.signal.aborted) await this.handleFailure(upload.id, error);
      }
    }
  }

  private async sendPart(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, sizeBytes } = upload;
    await this.options.flushTargets?.(upload);
    const { receivedBytes } = await sendNextPart(upload, {
      ...this.options,
      signal,
      onProgress: (progress) => this.updateUpload(id, { status: 'uploading', progress }),
    });
    this.serverFailureCount = 0;
    if (receivedBytes < sizeBytes) {
      await this.saveUpload(id, { receivedBytes, progress: receivedBytes / sizeBytes });
    } else {
      await this.options.onUploaded(upload);
      await this.removeUpload(id);
    }
  }

  /** Rethrows a temporary failure, so that the task retries with backoff. */
  private async handleFailure(uploadId: string, error: unknown): Promise<void> {
    const kind = classifyFailure(error);
    if (kind === 'server') this.serverFailureCount += 1;
    const isPermanent =
      kind === 'rejected' ||
      kind === 'unexpected' ||
      this.serverFailureCount >= MAX_SERVER_FAILURES;
    if (!isPermanent) {
      this.updateUpload(uploadId, { status: 'waiting' });
      throw error;
    }
    this.serverFailureCount = 0;
    const { code, details } =
      error instanceof ApiError ? error : { code: 'upload_unreadable', details: {} };
    await this.saveUpload(uploadId, { status: 'failed', failure: { code, details } });
    this.options.onFailed(error);
  }

  private listUploads(): readonly Upload[] {
    return this.store.getState().uploads;
  }

  private updateUpload(uploadId: string, fields: Partial<Upload>): void {
    const uploads = this.listUploads().map((upload) =>
      upload.id === uploadId ? { ...upload, ...fields } : upload,
    );
    this.store.setState({ uploads });
  }

  private async saveUpload(uploadId: string, fields: Partial<Upload>): Promise<void> {
    this.updateUpload(uploadId, fields);
    const upload = this.listUploads().find(({ id }) => id === uploadId);
    if (!upload) return;
    const status = upload.failure ? 'failed' : 'waiting';
    await this.options.storage.setItem(
      this.keyPrefix + uploadId,
      JSON.stringify({ ...upload, status }),
    );
  }

  private async removeUpload(uploadId: string): Promise<void> {
    this.store.setState({ uploads: this.listUploads().filter(({ id }) => id !== uploadId) });
    await this.options.storage.removeItem(this.keyPrefix + uploadId);
    await this.options.files.remove(uploadId);
  }
}
