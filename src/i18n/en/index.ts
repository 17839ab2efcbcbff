import { account } from './account';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { doctor } from './doctor';
import { errors } from './errors';
import { notifications } from './notifications';
import { profile } from './profile';
import { guidance, readings, trends } from './readings';
import { schedule } from './schedule';
import { place, search } from './search';
import { specialties } from './specialties';
import { visits } from './visits';

export const en = {
  account,
  auth,
  booking,
  common,
  doctor,
  errors,
  guidance,
  notifications,
  place,
  profile,
  readings,
  schedule,
  search,
  specialties,
  trends,
  visits,
};
