import type { Feature } from '../platform/http/app';
import { authRoutes } from './auth/routes';
import { jobRoutes } from './jobs/routes';

export const features: Feature[] = [authRoutes, jobRoutes];
