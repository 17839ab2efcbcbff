import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createDoctor } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const PHOTO = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
  .withExif({ IFD0: { Artist: 'Amara' } })
  .jpeg()
  .toBuffer();

async function uploadPhoto(content) {
  const doctor = await createDoctor(server);
  return doctor.api.put('/me/photo').attach('photo', content, 'photo.jpg');
}

async function getMetadata(photoUrl) {
  return sharp((await server.api.get(photoUrl)).body).metadata();
}

it('serves an uploaded photo as a square JPEG', async () => {
  const response = await uploadPhoto(PHOTO);

  const metadata = await getMetadata(response.body.photo_url);

  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

it('removes EXIF metadata', async () => {
  const response = await uploadPhoto(PHOTO);

  const metadata = await getMetadata(response.body.photo_url);

  expect(metadata.exif).toBeUndefined();
});

it.each([
  { name: 'text', content: Buffer.from('not an image') },
  { name: 'a truncated JPEG', content: PHOTO.subarray(0, 600) },
  { name: 'an empty file', content: Buffer.alloc(0) },
])('returns 422 for $name', async ({ content }) => {
  const response = await uploadPhoto(content);

  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_photo' } });
});

it('returns 413 for a file above 10 MB', async () => {
  const response = await uploadPhoto(Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(response.status).toBe(413);
});

it('returns 400 for a malformed multipart body', async () => {
  const doctor = await createDoctor(server);

  const response = await doctor.api
    .put('/me/photo')
    .type('multipart/form-data; boundary=x')
    .send('--x');

  expect(response.status).toBe(400);
});
