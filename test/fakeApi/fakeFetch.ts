import { apiClient } from '../../src/services/apiClient';

/** Replaces `expo/fetch`. The handler of a download returns `headers` and an iterable of `chunks`. */
export async function fetch(url, { headers, signal }) {
  const { pathname, searchParams } = new URL(url);
  const params = Object.fromEntries(searchParams);
  try {
    const { data } = await apiClient.get(pathname, { params, headers, signal });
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
