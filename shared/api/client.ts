import { create, isAxiosError } from 'axios';
import type { Endpoint, RequestInput, ResponseBody } from '../contract/endpoint';
import { ApiError, errorBodySchema, NO_RESPONSE_STATUS } from '../contract/errors';

const DEFAULT_TIMEOUT_MS = 20_000;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface UntypedRequest extends RequestOptions {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type CallArguments<E extends Endpoint> = keyof RequestInput<E> extends never
  ? [options?: RequestOptions]
  : [request: RequestInput<E> & RequestOptions];

export interface ApiClient {
  readonly baseUrl: string;
  readonly token: string | undefined;
  /** Rejects with an `ApiError`, or with axios's `CanceledError` when `signal` aborts. */
  call<E extends Endpoint>(endpoint: E, ...request: CallArguments<E>): Promise<ResponseBody<E>>;
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?: () => void;
}

/** Builds the error for a non-2xx response. A proxy's response may lack Alcove's error body. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const error = errorBodySchema.safeParse(body).data?.error;
  if (error) return new ApiError(status, error.code, error.message, error.details);
  return new ApiError(NO_RESPONSE_STATUS, 'network_error', `unexpected body with status ${status}`);
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (error.response) return parseErrorResponse(error.response.status, error.response.data);
  return new ApiError(NO_RESPONSE_STATUS, 'network_error', error.message);
}

export function buildPath(endpoint: Endpoint, params: UntypedRequest['params'] = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

export function createApiClient({ baseUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const http = create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A captive portal answers 200 with HTML, which must not count as an acknowledgement.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function call(endpoint: Endpoint, request: UntypedRequest = {}) {
    try {
      const response = await http.request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint, request.params),
        params: request.query,
        data: request.body,
        signal: request.signal,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      return endpoint.response ? response.data : undefined;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError && error.status === 401) onUnauthorized?.();
      throw error;
    }
  }

  return { baseUrl, token, call: call as ApiClient['call'] };
}
