import { millisecondsInHour } from 'date-fns/constants';
import { apiClient } from '../../src/services/apiClient';

/** Replaces `expo/fetch`. The handler of a download returns `headers` and an iterable of `chunks`. */
export async function fetchFromFakeApi(url, { headers, signal }) {
  const { pathname, searchParams } = new URL(url);
  const params = Object.fromEntries(searchParams);
  const abortPromise = new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
  try {
    const response = apiClient.get(pathname, { params, headers, timeout: millisecondsInHour });
    const { data } = await Promise.race([response, abortPromise]);
    const chunks = data.chunks.map((text) => Buffer.from(text)).values();
    const body = { getReader: () => ({ read: async () => chunks.next() }) };
    return { ok: true, status: 200, headers: new Headers(data.headers), body };
  } catch (error) {
    if (error.response === undefined) {
      throw error;
    }
    return { ok: false, status: error.response.status, json: async () => error.response.data };
  }
}
