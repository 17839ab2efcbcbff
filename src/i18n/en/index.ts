import { account } from './account';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { doctor } from './doctor';
import { errors } from './errors';
import { profile } from './profile';
import { place, search } from './search';
import { specialties } from './specialties';

export const en = {
  account,
  auth,
  booking,
  common,
  doctor,
  errors,
  place,
  profile,
  search,
  specialties,
};
