import { parseErrorResponse, type ApiClient } from '@alcove/shared/api/client';
import { ApiError, NO_RESPONSE_STATUS } from '@alcove/shared/contract/errors';
import {
  buildUploadPath,
  checkMediaSize,
  UPLOAD_PART_BYTES,
  uploadMediaEndpoint,
  type UploadState,
} from '@alcove/shared/contract/media';
import type { UploadFiles } from '../services/uploadFiles';
import type { Upload } from './upload';

interface SendOptions {
  api: ApiClient;
  files: UploadFiles;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** A proxy or a captive portal answers with HTML. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends the part after `upload.receivedBytes`, and returns the server's state of the upload. */
export async function sendNextPart(
  upload: Upload,
  { api, files, signal, onProgress }: SendOptions,
): Promise<UploadState> {
  const { id, kind, targetIds, sizeBytes, receivedBytes: offset } = upload;
  checkMediaSize(kind, sizeBytes);
  const length = Math.min(UPLOAD_PART_BYTES, sizeBytes - offset);
  const response = await files.sendPart(id, {
    url: api.baseUrl + buildUploadPath({ mediaId: id, kind, targetIds, sizeBytes, offset }),
    headers: { Authorization: `Bearer ${api.token}` },
    offset,
    length,
    signal,
    onProgress: (fraction) => onProgress((offset + fraction * length) / sizeBytes),
  });
  if (!response) throw new ApiError(NO_RESPONSE_STATUS, 'network_error', 'part was not delivered');

  const body = parseJson(response.body);
  const state = uploadMediaEndpoint.response.safeParse(body).data;
  if (state) return state;
  if (response.status === 413 && !body) {
    throw new ApiError(413, 'upload_blocked', 'a proxy refused the size of the part');
  }
  throw parseErrorResponse(response.status, body);
}
