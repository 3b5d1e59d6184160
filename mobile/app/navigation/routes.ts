import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type JobTab = 'checklist' | 'vhc' | 'parts' | 'documents' | 'history';

/** Every screen and its params. Params appear in the web address, so they are ids and short words. */
export type Routes = {
  MyJobs: undefined;
  Workshop: undefined;
  Review: undefined;
  PartsInbox: undefined;
  Figures: undefined;
  Admin: undefined;
  Settings: undefined;

  JobDetail: { jobId: string; tab?: JobTab };
  Quote: { jobId: string };
  Send: { jobId: string };
  AuthorityRecord: { jobId: string };
  VideoRecorder: { jobId: string };
  BarcodeScan: { jobId: string };
  PartsThread: { jobId: string };
  DocumentViewer: { mediaId: string };
  TechnicianFigures: { techId: string; from: string; to: string };
  TimesheetDay: { techId: string; date: string };
  Outbox: undefined;
  FollowUps: undefined;

  AdminStaff: undefined;
  AdminDealership: undefined;
  AdminActivities: undefined;
  AdminChecklists: undefined;
  AdminVhcTemplate: undefined;
  AdminMenu: undefined;
  AdminTyres: undefined;
  AdminBranding: undefined;
  AdminImports: undefined;
  AdminPlanner: undefined;
  AdminRestore: undefined;
  AdminStorage: undefined;
  AdminVehicles: undefined;
  AdminErasure: undefined;
};

export type ScreenName = keyof Routes;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<Routes, Name>;

// Gives `useNavigation()` these types everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
