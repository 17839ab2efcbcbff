import type { Route } from './http/route.js';
import { appointmentRoutes } from './modules/appointments/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { doctorRoutes } from './modules/doctors/routes.js';
import { healthCheckRoutes } from './modules/health-check/routes.js';
import { ratingRoutes } from './modules/ratings/routes.js';
import { slotRoutes } from './modules/slots/routes.js';
import { townRoutes } from './modules/towns/routes.js';
import { userRoutes } from './modules/users/routes.js';

export const routes: Route[] = [
  ...healthCheckRoutes,
  ...authRoutes,
  ...userRoutes,
  ...townRoutes,
  ...doctorRoutes,
  ...slotRoutes,
  ...appointmentRoutes,
  ...ratingRoutes,
];
