import type { Route } from './http/route.js';
import { appointmentRoutes } from './modules/appointments/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { deviceRoutes } from './modules/devices/routes.js';
import { doctorRoutes } from './modules/doctors/routes.js';
import { healthCheckRoutes } from './modules/health-check/routes.js';
import { importRoutes } from './modules/imports/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { ratingRoutes } from './modules/ratings/routes.js';
import { readingRoutes } from './modules/readings/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { sharingRoutes } from './modules/sharing/routes.js';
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
  ...notificationRoutes,
  ...readingRoutes,
  ...deviceRoutes,
  ...importRoutes,
  ...sharingRoutes,
  ...reportRoutes,
];
