import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Executor } from '../../db/client.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getVisibleDoctor, lockDoctor } from './service.js';
import { doctorPhotos, doctorProfiles } from './tables.js';

const PHOTO_SIZE_PIXELS = 512;
const MAX_INPUT_PIXELS = 64_000_000;

/** Re-encoding also removes EXIF metadata, which can hold the position of the camera. */
async function convertToSquareJpeg(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_photo',
      `photo is not a decodable image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

export async function savePhoto(context: UserContext, image: Buffer) {
  const doctorId = context.user.id;
  const photo = { doctor_id: doctorId, id: randomUUID(), jpeg: await convertToSquareJpeg(image) };
  await context.db.transaction(async (tx) => {
    await lockDoctor(tx, doctorId);
    await tx
      .insert(doctorPhotos)
      .values(photo)
      .onConflictDoUpdate({ target: doctorPhotos.doctor_id, set: photo });
    await tx
      .update(doctorProfiles)
      .set({ photo_url: `/photos/${photo.id}` })
      .where(eq(doctorProfiles.user_id, doctorId));
  });
  return getVisibleDoctor(context, doctorId);
}

export async function getPhoto(db: Executor, photoId: string): Promise<Buffer> {
  const [photo] = await db.select().from(doctorPhotos).where(eq(doctorPhotos.id, photoId));
  if (photo === undefined) {
    throw createNotFoundError('photo', photoId);
  }
  return photo.jpeg;
}
