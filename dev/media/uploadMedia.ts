import { parseErrorResponse } from '@alcove/shared/api/client';
import {
  buildUploadPath,
  UPLOAD_FIELD_NAME,
  UPLOAD_PART_BYTES,
  type MediaKind,
  type UploadQuery,
  type UploadState,
} from '@alcove/shared/contract/media';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../server/actor';

/** Requests `path` with the actor's token. */
export function fetchAs(
  { api, token }: Actor,
  path: string,
  init: RequestInit & { headers?: Record<string, string> } = {},
): Promise<Response> {
  const headers = { authorization: `Bearer ${token}`, ...init.headers };
  return fetch(api.baseUrl + path, { ...init, headers });
}

export function createUploadBody(part: Blob): FormData {
  const body = new FormData();
  body.set(UPLOAD_FIELD_NAME, part);
  return body;
}

/** Rejects with the server's `ApiError`. */
export async function uploadPart(actor: Actor, query: UploadQuery, part: Blob) {
  const request = { method: 'POST', body: createUploadBody(part) };
  const response = await fetchAs(actor, buildUploadPath(query), request);
  const body: unknown = await response.json();
  if (!response.ok) throw parseErrorResponse(response.status, body);
  return body as UploadState;
}

/** Uploads `file` in parts, as the phone does. */
export async function uploadMedia(actor: Actor, kind: MediaKind, targetIds: string[], file: Blob) {
  const upload = { mediaId: randomUUID(), kind, targetIds, sizeBytes: file.size };
  let state: UploadState | undefined;
  do {
    const offset = state?.receivedBytes ?? 0;
    const part = file.slice(offset, offset + UPLOAD_PART_BYTES);
    state = await uploadPart(actor, { ...upload, offset }, part);
  } while (state.receivedBytes < file.size);
  return { ...state, mediaId: upload.mediaId };
}
