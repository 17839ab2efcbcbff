import { createPageSchema } from '../../http/pagination.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { readPhotoUpload } from './photo-upload.js';
import { getPhoto, savePhoto } from './photos.js';
import { saveDoctorProfile } from './profile.js';
import {
  doctorProfileInputSchema,
  doctorSchema,
  doctorSearchResultSchema,
  doctorSearchSchema,
} from './schemas.js';
import { searchDoctors } from './search.js';
import { getVisibleDoctor } from './service.js';

export const doctorRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/doctors',
      summary: 'Search verified doctors that have a free slot, highest rank first',
      input: { query: doctorSearchSchema },
      output: createPageSchema(doctorSearchResultSchema),
      status: 200,
    },
    (context, { query }) => searchDoctors(context, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/doctors/:id',
      summary: 'Get a doctor profile',
      input: { params: idParamsSchema },
      output: doctorSchema,
      status: 200,
    },
    (context, { params }) => getVisibleDoctor(context, params.id),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/me/doctor-profile',
      summary: "Create or replace the caller's doctor profile",
      role: 'doctor',
      input: { body: doctorProfileInputSchema },
      output: doctorSchema,
      status: 200,
    },
    (context, { body }) => saveDoctorProfile(context, body),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/me/photo',
      summary: "Replace the caller's photo with the image in the multipart field `photo`",
      role: 'doctor',
      input: {},
      uploadType: 'multipart/form-data',
      output: doctorSchema,
      status: 200,
    },
    async (context, { request, response }) =>
      savePhoto(context, await readPhotoUpload(request, response)),
  ),

  definePublicRoute(
    {
      method: 'get',
      path: '/photos/:id',
      summary: 'Get a doctor photo',
      input: { params: idParamsSchema },
      downloadType: 'image/jpeg',
      status: 200,
    },
    async ({ db }, { params, response }) => {
      const jpeg = await getPhoto(db, params.id);
      response.setHeader('Cache-Control', 'public, max-age=604800, immutable');
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
      response.send(jpeg);
    },
  ),
];
