import type { Feature } from '../platform/http/app';
import { authRoutes } from './auth/routes';
import { authorityRoutes } from './authority/routes';
import { backupRoutes } from './backup/routes';
import { boardRoutes } from './board/routes';
import { chasingRoutes } from './chasing/routes';
import { checklistRoutes } from './checklist/routes';
import { clockRoutes } from './clock/routes';
import { contactRoutes } from './contact/routes';
import { customerRoutes } from './customer/routes';
import { dayRoutes } from './day/routes';
import { dealershipRoutes } from './dealerships/routes';
import { figuresRoutes } from './figures/routes';
import { followUpRoutes } from './follow-ups/routes';
import { growthRoutes } from './growth/routes';
import { importRoutes } from './imports/routes';
import { inspectionRoutes } from './inspection/routes';
import { jobLineRoutes } from './job-lines/routes';
import { jobRoutes } from './jobs/routes';
import { mediaRoutes } from './media/routes';
import { menuRoutes } from './menu/routes';
import { partsRoutes } from './parts/routes';
import { plannerRoutes } from './planner/routes';
import { priceRequestRoutes } from './price-requests/routes';
import { privacyRoutes } from './privacy/routes';
import { quoteRoutes } from './quote/routes';
import { recoveryRoutes } from './recovery/routes';
import { reportRoutes } from './reports/routes';
import { dueTimeRoutes } from './due-time/routes';
import { sharingRoutes } from './sharing/routes';
import { staffRoutes } from './staff/routes';
import { stockRoutes } from './stock/routes';
import { tyreRoutes } from './tyres/routes';
import { uploadRoutes } from './uploads/routes';
import { vehicleRoutes } from './vehicles/routes';
import { videoRoutes } from './video/routes';
import { voiceRoutes } from './voice/routes';

export const features: Feature[] = [
  authRoutes,
  dealershipRoutes,
  staffRoutes,
  backupRoutes,
  recoveryRoutes,
  privacyRoutes,
  growthRoutes,
  jobRoutes,
  jobLineRoutes,
  sharingRoutes,
  dueTimeRoutes,
  clockRoutes,
  boardRoutes,
  inspectionRoutes,
  mediaRoutes,
  uploadRoutes,
  videoRoutes,
  menuRoutes,
  quoteRoutes,
  priceRequestRoutes,
  tyreRoutes,
  reportRoutes,
  chasingRoutes,
  contactRoutes,
  customerRoutes,
  authorityRoutes,
  checklistRoutes,
  stockRoutes,
  partsRoutes,
  dayRoutes,
  figuresRoutes,
  followUpRoutes,
  voiceRoutes,
  importRoutes,
  plannerRoutes,
  vehicleRoutes,
];
