import type { ErrorCode, ErrorResponse, ItemList } from '@waypact/core';
import { type AxiosError, type AxiosInstance, type AxiosRequestConfig, create, isCancel } from 'axios';

/** Every failure of an API request. `unreachable` covers no response, a timeout and a reply from a proxy or portal. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly status?: number,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  /** True if repeating the request cannot succeed. */
  get isPermanent(): boolean {
    return this.status !== undefined && this.status < 500 && this.status !== 401 && this.status !== 429;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestError['code'][]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Returns a rejection handler that rethrows every error without one of `codes`. */
export function ignoreErrorCodes(...codes: ErrorCode[]): (error: unknown) => undefined {
  return (error) => {
    if (!hasErrorCode(error, ...codes)) throw error;
  };
}

/** Why the server refuses a session token. */
export type SessionErrorCode = 'unauthenticated' | 'account_deleted';

export function isSessionErrorCode(code: string | undefined): code is SessionErrorCode {
  return code === 'unauthenticated' || code === 'account_deleted';
}

// Wi-Fi without internet reports itself as online, so every request has a timeout.
const REQUEST_TIMEOUT_MS = 10_000;

function convertAxiosError({
  response,
  message,
}: AxiosError<Partial<ErrorResponse> | ArrayBuffer | null>): RequestError {
  if (!response || !String(response.headers['content-type']).includes('json'))
    return new RequestError('unreachable', message);
  const { data, status, headers } = response;
  const body: Partial<ErrorResponse> | null =
    data && 'byteLength' in data ? JSON.parse(new TextDecoder().decode(data)) : data;
  if (!body?.error?.code) return new RequestError('unreachable', message);
  return new RequestError(
    body.error.code,
    body.error.message,
    status,
    Number(headers['retry-after']) * 1000 || undefined,
  );
}

/** Returns a client for `/api` whose requests reject with `RequestError`, which `onError` sees first. */
export function createApiClient(
  serverOrigin: string,
  token?: string,
  onError?: (error: RequestError) => void,
): AxiosInstance {
  const client = create({
    baseURL: `${serverOrigin}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => {
      // A captive portal's page must not count as a confirmation.
      if (String(response.headers['content-type']).includes('html'))
        throw new RequestError('unreachable', 'response is HTML');
      return response;
    },
    (error: AxiosError<ErrorResponse>) => {
      if (isCancel(error as unknown)) throw error;
      const requestError = convertAxiosError(error);
      onError?.(requestError);
      throw requestError;
    },
  );
  return client;
}

/** Returns the first page of the list at `path`. */
export async function fetchItems<Item>(api: AxiosInstance, path: string, config?: AxiosRequestConfig): Promise<Item[]> {
  return (await api.get<ItemList<Item>>(path, config)).data.items;
}
