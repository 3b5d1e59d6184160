import type { Role } from '@workshop/core/api/route';
import type { ScreenName } from './routes';

// Plain data, apart from the components, so that the browser tests can read it.

interface ScreenEntry {
  /** For the browser's tab and the bottom bar. */
  title: string;
  /** The web address, under `/app/`. */
  path: string;
  roles: readonly Role[];
}

const workshopRoles = ['technician', 'controller'] as const;
const everyone = [...workshopRoles, 'parts'] as const;

export const screenMap: Record<ScreenName, ScreenEntry> = {
  MyJobs: { title: 'My Jobs', path: 'my-jobs', roles: ['technician'] },
  Workshop: { title: 'Workshop', path: 'workshop', roles: ['controller'] },
  Review: { title: 'Review', path: 'review', roles: ['controller'] },
  PartsInbox: { title: 'Parts Inbox', path: 'parts-inbox', roles: ['parts'] },
  Figures: { title: 'Figures', path: 'figures', roles: workshopRoles },
  Admin: { title: 'Admin', path: 'admin', roles: ['controller'] },
  Settings: { title: 'Settings', path: 'settings', roles: everyone },
  JobDetail: { title: 'Job', path: 'jobs/:jobId', roles: everyone },
  Quote: { title: 'Quote', path: 'jobs/:jobId/quote', roles: ['controller'] },
  Send: { title: 'Send to customer', path: 'jobs/:jobId/send', roles: workshopRoles },
  AuthorityRecord: { title: 'Authority record', path: 'jobs/:jobId/authority', roles: workshopRoles },
  VideoRecorder: { title: 'Record video', path: 'jobs/:jobId/video', roles: workshopRoles },
  BarcodeScan: { title: 'Scan a part', path: 'jobs/:jobId/scan', roles: everyone },
  PartsThread: { title: 'Parts', path: 'jobs/:jobId/parts', roles: everyone },
  DocumentViewer: { title: 'Document', path: 'documents/:mediaId', roles: everyone },
  TechnicianFigures: { title: 'Figures', path: 'figures/:techId/:from/:to', roles: ['controller'] },
  TimesheetDay: { title: 'Timesheet', path: 'timesheets/:techId/:date', roles: workshopRoles },
  Outbox: { title: 'Waiting to sync', path: 'outbox', roles: everyone },
  FollowUps: { title: 'Follow-ups', path: 'follow-ups', roles: ['controller'] },
  AdminStaff: { title: 'Staff', path: 'admin/staff', roles: ['controller'] },
  AdminDealership: { title: 'Dealership', path: 'admin/dealership', roles: ['controller'] },
  AdminActivities: { title: 'Activities', path: 'admin/activities', roles: ['controller'] },
  AdminChecklists: { title: 'Checklists', path: 'admin/checklists', roles: ['controller'] },
  AdminVhcTemplate: { title: 'VHC template', path: 'admin/vhc-template', roles: ['controller'] },
  AdminMenu: { title: 'Menu items', path: 'admin/menu', roles: ['controller'] },
  AdminTyres: { title: 'Tyres', path: 'admin/tyres', roles: ['controller'] },
  AdminBranding: { title: 'Branding', path: 'admin/branding', roles: ['controller'] },
  AdminImports: { title: 'Imports', path: 'admin/imports', roles: ['controller'] },
  AdminRestore: { title: 'After a restore', path: 'admin/restore', roles: ['controller'] },
  AdminStorage: { title: 'Backups and storage', path: 'admin/storage', roles: ['controller'] },
  AdminPlanner: { title: 'Planner sync', path: 'admin/planner', roles: ['controller'] },
  AdminVehicles: { title: 'Vehicles', path: 'admin/vehicles', roles: ['controller'] },
  AdminErasure: { title: 'Erase a customer', path: 'admin/erasure', roles: ['controller'] },
};

export const screensFor = (role: Role) =>
  (Object.keys(screenMap) as ScreenName[]).filter((name) => screenMap[name].roles.includes(role));
