import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import pLimit from 'p-limit';
import { ApiError } from '../../http/errors.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_SMALL_FILE_BYTES = 1024 * 1024;
// Per queue. Each file holds one of the pool's 10 connections while it is processed.
const MAX_CONCURRENT_FILES = 2;
const IDLE_TIMEOUT_MS = 15_000;

const parseCsvBody = promisify(express.raw({ type: 'text/csv', limit: MAX_FILE_BYTES }));
const limitSmallFiles = pLimit(MAX_CONCURRENT_FILES);
const limitLargeFiles = pLimit(MAX_CONCURRENT_FILES);

/** To bound memory, a large body is not read until `processFile` can run. */
export async function processCsvUpload<Result>(
  request: Request,
  response: Response,
  processFile: (file: Buffer) => Promise<Result>,
): Promise<Result> {
  const byteCount = Number(request.headers['content-length']);
  // express.raw reports its limit only after it has received the whole body.
  if (byteCount > MAX_FILE_BYTES) {
    throw new ApiError('payload_too_large', `The body exceeds ${MAX_FILE_BYTES} bytes`, {
      fieldErrors: { file: 'This file is larger than 20 MB. Export a shorter date range.' },
    });
  }
  // A chunked or compressed body has an unknown size.
  const isSmall = byteCount <= MAX_SMALL_FILE_BYTES && !request.headers['content-encoding'];
  if (isSmall) {
    return limitSmallFiles(processFile, await readBody(request, response));
  }
  return limitLargeFiles(() => readBody(request, response).then(processFile));
}

async function readBody(request: Request, response: Response): Promise<Buffer> {
  // A client that stops sending would otherwise block the queue of large files.
  request.socket.setTimeout(IDLE_TIMEOUT_MS);
  await parseCsvBody(request, response);
  // The socket is idle while the file is processed.
  request.socket.setTimeout(0);
  if (!Buffer.isBuffer(request.body)) {
    throw new ApiError('malformed_request', 'Expected a body with Content-Type text/csv');
  }
  return request.body;
}
