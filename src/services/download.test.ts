import { downloadFile } from './download';

/** Responds with one chunk after each delay, and fails like a stream when the request is aborted. */
function mockResponse(delaysMs) {
  jest.spyOn(require('expo/fetch'), 'fetch').mockImplementation(async (_url, { signal }) => {
    const read = () =>
      new Promise((resolve, reject) => {
        const delayMs = delaysMs.shift();
        setTimeout(
          () => resolve({ done: delayMs === undefined, value: Uint8Array.of(1) }),
          delayMs,
        );
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    return { ok: true, status: 200, body: { getReader: () => ({ read }) } };
  });
}

async function settleDownload(onChunk) {
  const results = Promise.allSettled([downloadFile('/readings/export', onChunk)]);
  await jest.runAllTimersAsync();
  return (await results)[0];
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('completes a download that is slow but progresses', async () => {
  mockResponse([14_000, 14_000, 14_000]);
  const onChunk = jest.fn();

  const { status } = await settleDownload(onChunk);

  expect(status).toBe('fulfilled');
  expect(onChunk).toHaveBeenCalledTimes(3);
});

it('times out when the body stalls', async () => {
  mockResponse([100, 16_000]);

  const { reason } = await settleDownload(jest.fn());

  expect(reason.code).toBe('timeout');
});

it('does not report a write error as a network failure', async () => {
  mockResponse([100]);
  const error = new Error('No space left on device');

  const { reason } = await settleDownload(() => {
    throw error;
  });

  expect(reason).toBe(error);
});
