import { account } from './account';
import { appointments } from './appointments';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { devices } from './devices';
import { doctor } from './doctor';
import { errors } from './errors';
import { imports } from './imports';
import { notifications } from './notifications';
import { profile } from './profile';
import { guidance, readings, trends } from './readings';
import { report } from './report';
import { schedule } from './schedule';
import { place, search } from './search';
import { sharing } from './sharing';
import { specialties } from './specialties';

export const en = {
  account,
  appointments,
  auth,
  booking,
  common,
  devices,
  doctor,
  errors,
  guidance,
  imports,
  notifications,
  place,
  profile,
  readings,
  report,
  schedule,
  search,
  sharing,
  specialties,
  trends,
};
