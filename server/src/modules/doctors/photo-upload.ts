import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../http/errors.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single('photo'),
);

export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('payload_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ApiError('malformed_request', 'Expected a multipart body with one file named photo');
  }
  if (request.file === undefined) {
    throw new ApiError('invalid_photo', 'The request has no file named photo');
  }
  return request.file.buffer;
}
