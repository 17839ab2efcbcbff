import { account } from './account';
import { appointments } from './appointments';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { devices } from './devices';
import { doctor } from './doctor';
import { errors } from './errors';
import { guidance } from './guidance';
import { imports } from './imports';
import { notifications } from './notifications';
import { place } from './place';
import { profile } from './profile';
import { readings } from './readings';
import { report } from './report';
import { schedule } from './schedule';
import { search } from './search';
import { sharing } from './sharing';
import { specialties } from './specialties';
import { trends } from './trends';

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
