import type { ComponentType } from 'react';
import { AdminScreen } from '../admin';
import { AdminActivitiesScreen } from '../admin-activities';
import { AdminBrandingScreen } from '../admin-branding';
import { AdminChecklistsScreen } from '../admin-checklists';
import { AdminDealershipScreen } from '../admin-dealership';
import { AdminErasureScreen } from '../admin-erasure';
import { AdminImportsScreen } from '../admin-imports';
import { AdminMenuScreen } from '../admin-menu';
import { AdminPlannerScreen } from '../admin-planner';
import { AdminRestoreScreen } from '../admin-restore';
import { AdminStaffScreen } from '../admin-staff';
import { AdminStorageScreen } from '../admin-storage';
import { AdminTyresScreen } from '../admin-tyres';
import { AdminVehiclesScreen } from '../admin-vehicles';
import { AdminVhcTemplateScreen } from '../admin-vhc-template';
import { AuthorityRecordScreen } from '../authority-record';
import { BarcodeScanScreen } from '../barcode-scan';
import { DocumentViewerScreen } from '../document-viewer';
import { FiguresScreen } from '../figures';
import { FollowUpsScreen } from '../follow-ups';
import { JobDetailScreen } from '../job-detail';
import { MyJobsScreen } from '../my-jobs';
import { OutboxScreen } from '../outbox';
import { PartsInboxScreen } from '../parts-inbox';
import { PartsThreadScreen } from '../parts-thread';
import { QuoteScreen } from '../quote';
import { ReviewScreen } from '../review';
import { SendScreen } from '../send';
import { SettingsScreen } from '../settings';
import { TechnicianFiguresScreen } from '../technician-figures';
import { TimesheetDayScreen } from '../timesheet-day';
import { VideoRecorderScreen } from '../video-recorder';
import { WorkshopScreen } from '../workshop';
import type { ScreenName, ScreenProps } from './routes';

/** Each is behind a function, so that Metro's inline requires load a screen only when it is first opened. */
export const screens: { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> } = {
  MyJobs: () => MyJobsScreen,
  Workshop: () => WorkshopScreen,
  Review: () => ReviewScreen,
  PartsInbox: () => PartsInboxScreen,
  Figures: () => FiguresScreen,
  Admin: () => AdminScreen,
  Settings: () => SettingsScreen,
  JobDetail: () => JobDetailScreen,
  Quote: () => QuoteScreen,
  Send: () => SendScreen,
  AuthorityRecord: () => AuthorityRecordScreen,
  VideoRecorder: () => VideoRecorderScreen,
  BarcodeScan: () => BarcodeScanScreen,
  PartsThread: () => PartsThreadScreen,
  DocumentViewer: () => DocumentViewerScreen,
  TechnicianFigures: () => TechnicianFiguresScreen,
  TimesheetDay: () => TimesheetDayScreen,
  Outbox: () => OutboxScreen,
  FollowUps: () => FollowUpsScreen,
  AdminStaff: () => AdminStaffScreen,
  AdminDealership: () => AdminDealershipScreen,
  AdminActivities: () => AdminActivitiesScreen,
  AdminChecklists: () => AdminChecklistsScreen,
  AdminVhcTemplate: () => AdminVhcTemplateScreen,
  AdminMenu: () => AdminMenuScreen,
  AdminTyres: () => AdminTyresScreen,
  AdminBranding: () => AdminBrandingScreen,
  AdminImports: () => AdminImportsScreen,
  AdminRestore: () => AdminRestoreScreen,
  AdminStorage: () => AdminStorageScreen,
  AdminPlanner: () => AdminPlannerScreen,
  AdminVehicles: () => AdminVehiclesScreen,
  AdminErasure: () => AdminErasureScreen,
};
