import type { Feature } from '../platform/http/app';
import { authRoutes } from './auth/routes';
import { dealershipRoutes } from './dealerships/routes';
import { jobRoutes } from './jobs/routes';
import { staffRoutes } from './staff/routes';

export const features: Feature[] = [authRoutes, dealershipRoutes, staffRoutes, jobRoutes];
