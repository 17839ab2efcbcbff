import { fetch } from 'expo/fetch';
import {
  getAbsoluteUrl,
  getSessionToken,
  reportResponseStatus,
  REQUEST_TIMEOUT_MS,
} from './apiClient';
import { ApiError, createResponseError } from './ApiError';
import type { ErrorBody } from './schema.generated';

/**
 * Streams a response body to `onChunk` and resolves to the response headers. The timeout restarts
 * with each chunk. axios would buffer the whole body, and `File.downloadFileAsync` returns neither
 * status nor headers.
 */
export async function downloadFile(
  url: string,
  onChunk: (bytes: Uint8Array) => void,
): Promise<Headers> {
  const controller = new AbortController();

  async function waitForNetwork<Result>(promise: Promise<Result>): Promise<Result> {
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await promise;
    } catch (error) {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline', String(error));
    } finally {
      clearTimeout(timeoutId);
    }
  }

  const token = getSessionToken();
  const options = { headers: { Authorization: `Bearer ${token}` }, signal: controller.signal };
  const response = await waitForNetwork(fetch(getAbsoluteUrl(url), options));
  reportResponseStatus(response.status, token);
  if (!response.ok || response.body === null) {
    const body = (await waitForNetwork(response.json()).catch(() => ({}))) as Partial<ErrorBody>;
    throw createResponseError(response.status, body);
  }

  const reader = response.body.getReader();
  let chunk = await waitForNetwork(reader.read());
  while (!chunk.done) {
    try {
      onChunk(chunk.value);
    } catch (error) {
      controller.abort();
      throw error;
    }
    chunk = await waitForNetwork(reader.read());
  }
  return response.headers;
}
