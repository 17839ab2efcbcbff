import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../../http/errors.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

const parseCsvBody = promisify(express.raw({ type: 'text/csv', limit: MAX_FILE_BYTES }));

export async function readCsvUpload(request: Request, response: Response): Promise<Buffer> {
  // express.raw reports its limit only after it has received the whole body.
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES) {
    throw new ApiError('payload_too_large', `The body exceeds ${MAX_FILE_BYTES} bytes`, {
      fieldErrors: { file: 'This file is larger than 20 MB. Export a shorter date range.' },
    });
  }
  await parseCsvBody(request, response);
  if (!Buffer.isBuffer(request.body)) {
    throw new ApiError('malformed_request', 'Expected a body with Content-Type text/csv');
  }
  return request.body;
}
