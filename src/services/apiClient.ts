import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError, createResponseError } from './ApiError';
import type { ErrorBody } from './schema.generated';
import type { Method, PathFor, RequestInput, ResponseBody } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

interface SessionSource {
  getToken: () => string | undefined;
  onTokenRejected: () => void;
}

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  /** Replaces the token of the current session. */
  token?: string;
  config?: Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'>;
  /** Required for an ArrayBuffer `body`. */
  contentType?: string;
}

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let sessionSource: SessionSource | undefined;

export function configureApiClient(apiUrl: string, source: SessionSource): void {
  apiClient.defaults.baseURL = apiUrl;
  sessionSource = source;
}

/** Resolves a server-relative URL, such as a `photo_url`. */
export function getAbsoluteUrl(url: string): string {
  return apiClient.getUri({ url });
}

export function getSessionToken(): string | undefined {
  return sessionSource?.getToken();
}

/** Ends the session after a 401, unless that is a late response to an earlier session's request. */
export function reportResponseStatus(status: number | undefined, token: string | undefined): void {
  if (status === 401 && token !== undefined && token === getSessionToken()) {
    sessionSource?.onTokenRejected();
  }
}

/** Calls an operation of openapi.json. Rejects with an ApiError. */
export async function sendRequest<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  options: RequestInput<M, P> & RequestOptions,
): Promise<ResponseBody<M, P>> {
  const { path, query, body, signal, config, contentType }: RequestOptions = options;
  const token = options.token ?? getSessionToken();
  try {
    const response = await apiClient.request<ResponseBody<M, P>>({
      ...config,
      method,
      url: pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
        encodeURIComponent(path?.[name] ?? ''),
      ),
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}`, 'Content-Type': contentType },
      signal,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError<Partial<ErrorBody>>(error)) {
      throw error;
    }
    reportResponseStatus(error.response?.status, token);
    throw convertToApiError(error);
  }
}

function convertToApiError({ code, message, response }: AxiosError<Partial<ErrorBody>>): ApiError {
  if (response === undefined) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline', message);
  }
  return createResponseError(response.status, response.data);
}
