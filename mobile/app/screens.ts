import { roles, type Role } from '@workshop/core/api/route';
import type { ComponentType } from 'react';
import { AdminScreen } from './admin';
import { AdminBrandingScreen } from './admin-branding';
import { AdminChecklistsScreen } from './admin-checklists';
import { AdminDealershipScreen } from './admin-dealership';
import { AdminErasureScreen } from './admin-erasure';
import { AdminImportsScreen } from './admin-imports';
import { AdminMenuScreen } from './admin-menu';
import { AdminPlannerScreen } from './admin-planner';
import { AdminStaffScreen } from './admin-staff';
import { AdminVehiclesScreen } from './admin-vehicles';
import { AdminVhcTemplateScreen } from './admin-vhc-template';
import { AuthorityRecordScreen } from './authority-record';
import { BarcodeScanScreen } from './barcode-scan';
import { DocumentViewerScreen } from './document-viewer';
import { FiguresScreen } from './figures';
import { FollowUpsScreen } from './follow-ups';
import { JobDetailScreen } from './job-detail';
import { MyJobsScreen } from './my-jobs';
import { OutboxScreen } from './outbox';
import { PartsInboxScreen } from './parts-inbox';
import { PartsThreadScreen } from './parts-thread';
import { ReviewScreen } from './review';
import { SendScreen } from './send';
import { SettingsScreen } from './settings';
import { VideoRecorderScreen } from './video-recorder';
import { WorkshopScreen } from './workshop';
import type { ScreenName, ScreenProps } from './routes';

interface ScreenEntry<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** For the browser's tab and the bottom bar. */
  title: string;
  /** The web address, under `/app/`. */
  path: string;
  roles: readonly Role[];
}

const workshopRoles = ['technician', 'controller'] as const;

export const screens: { [Name in ScreenName]: ScreenEntry<Name> } = {
  MyJobs: { component: MyJobsScreen, title: 'My Jobs', path: 'my-jobs', roles: ['technician'] },
  Workshop: { component: WorkshopScreen, title: 'Workshop', path: 'workshop', roles: ['controller'] },
  Review: { component: ReviewScreen, title: 'Review', path: 'review', roles: ['controller'] },
  PartsInbox: { component: PartsInboxScreen, title: 'Parts Inbox', path: 'parts-inbox', roles: ['parts'] },
  Figures: { component: FiguresScreen, title: 'Figures', path: 'figures', roles: workshopRoles },
  Admin: { component: AdminScreen, title: 'Admin', path: 'admin', roles: ['controller'] },
  Settings: { component: SettingsScreen, title: 'Settings', path: 'settings', roles },
  JobDetail: { component: JobDetailScreen, title: 'Job', path: 'jobs/:jobId', roles },
  Send: { component: SendScreen, title: 'Send to customer', path: 'jobs/:jobId/send', roles: workshopRoles },
  AuthorityRecord: {
    component: AuthorityRecordScreen,
    title: 'Authority record',
    path: 'jobs/:jobId/authority',
    roles: workshopRoles,
  },
  VideoRecorder: {
    component: VideoRecorderScreen,
    title: 'Record video',
    path: 'jobs/:jobId/video',
    roles: workshopRoles,
  },
  BarcodeScan: { component: BarcodeScanScreen, title: 'Scan a part', path: 'jobs/:jobId/scan', roles },
  PartsThread: { component: PartsThreadScreen, title: 'Parts', path: 'jobs/:jobId/parts', roles },
  DocumentViewer: { component: DocumentViewerScreen, title: 'Document', path: 'documents/:mediaId', roles },
  Outbox: { component: OutboxScreen, title: 'Waiting to sync', path: 'outbox', roles },
  FollowUps: { component: FollowUpsScreen, title: 'Follow-ups', path: 'follow-ups', roles: ['controller'] },
  AdminStaff: { component: AdminStaffScreen, title: 'Staff', path: 'admin/staff', roles: ['controller'] },
  AdminDealership: {
    component: AdminDealershipScreen,
    title: 'Dealership',
    path: 'admin/dealership',
    roles: ['controller'],
  },
  AdminChecklists: {
    component: AdminChecklistsScreen,
    title: 'Checklists',
    path: 'admin/checklists',
    roles: ['controller'],
  },
  AdminVhcTemplate: {
    component: AdminVhcTemplateScreen,
    title: 'VHC template',
    path: 'admin/vhc-template',
    roles: ['controller'],
  },
  AdminMenu: { component: AdminMenuScreen, title: 'Menu items', path: 'admin/menu', roles: ['controller'] },
  AdminBranding: {
    component: AdminBrandingScreen,
    title: 'Branding',
    path: 'admin/branding',
    roles: ['controller'],
  },
  AdminImports: {
    component: AdminImportsScreen,
    title: 'Imports',
    path: 'admin/imports',
    roles: ['controller'],
  },
  AdminPlanner: {
    component: AdminPlannerScreen,
    title: 'Planner sync',
    path: 'admin/planner',
    roles: ['controller'],
  },
  AdminVehicles: {
    component: AdminVehiclesScreen,
    title: 'Vehicles',
    path: 'admin/vehicles',
    roles: ['controller'],
  },
  AdminErasure: {
    component: AdminErasureScreen,
    title: 'Erase a customer',
    path: 'admin/erasure',
    roles: ['controller'],
  },
};

export const screensFor = (role: Role) =>
  (Object.keys(screens) as ScreenName[]).filter((name) => screens[name].roles.includes(role));
