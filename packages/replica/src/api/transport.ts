import type { ErrorResponse } from '@books/ledger';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  path: string;
  /** Defaults to POST when there is a body, and to GET otherwise. */
  method?: 'GET' | 'POST' | 'DELETE';
  /** An ArrayBuffer is sent as bytes, and anything else as JSON. */
  body?: object;
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Sends one request and returns the response body. Rejects with an ApiError. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

export class ApiError extends Error implements ErrorResponse {
  /** The HTTP status, or 0 when no response from the server arrived. */
  readonly status: number;
  readonly code: string;

  constructor(status: number, { code, message }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(0, { code: 'network_error', message });
}

export function createHttpTransport(baseUrl: string): Transport {
  return async (request) => {
    const { status, body } = await fetchJson(baseUrl, request).catch((error: unknown) => {
      throw createNetworkError(String(error));
    });
    if (status >= 400) throw new ApiError(status, body as ErrorResponse);
    return body;
  };
}

/** A body that is not JSON comes from a proxy or a Wi-Fi login page, and rejects like an outage. */
async function fetchJson(
  baseUrl: string,
  request: ApiRequest,
): Promise<{ status: number; body: unknown }> {
  const {
    path,
    body,
    method = body ? 'POST' : 'GET',
    token,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    signal,
  } = request;
  const isBinary = body instanceof ArrayBuffer;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, signal?.aborted ? 0 : timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(baseUrl + path, {
      method,
      signal: controller.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': isBinary ? 'application/octet-stream' : 'application/json' }),
      },
      body: isBinary ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
