import type { ScreenName } from '../../app/navigation/routes';
import type { IconName } from '../../components';

interface AdminPage {
  screen: Extract<ScreenName, `Admin${string}` | 'Review'>;
  icon: IconName;
  title: string;
  sentence: string;
  action: string;
  danger?: boolean;
}

export const adminSections: { heading: string; pages: AdminPage[] }[] = [
  {
    heading: 'Your dealership',
    pages: [
      {
        screen: 'AdminStaff',
        icon: 'people-outline',
        title: 'Staff',
        sentence: 'Add people, change roles, reset passwords and deactivate leavers.',
        action: 'Manage staff',
      },
      {
        screen: 'AdminDealership',
        icon: 'business-outline',
        title: 'Dealership',
        sentence: 'Name, phone, time zone, currency, VAT, and whether VHCs need review.',
        action: 'Edit dealership',
      },
      {
        screen: 'AdminBranding',
        icon: 'film-outline',
        title: 'Branding',
        sentence: 'The logo that customers see, and the clips that open and close each video.',
        action: 'Edit branding',
      },
    ],
  },
  {
    heading: 'The work',
    pages: [
      {
        screen: 'AdminMenu',
        icon: 'pricetags-outline',
        title: 'Menu items',
        sentence: 'The priced work that technicians can quote.',
        action: 'Edit menu',
      },
      {
        screen: 'AdminTyres',
        icon: 'disc-outline',
        title: 'Tyres',
        sentence: 'The tyres that technicians can offer, with their prices and stock.',
        action: 'Look up a tyre',
      },
      {
        screen: 'AdminVhcTemplate',
        icon: 'pulse-outline',
        title: 'VHC template',
        sentence: 'What each vehicle health check covers, and its limits.',
        action: 'Edit VHC template',
      },
      {
        screen: 'AdminChecklists',
        icon: 'checkbox-outline',
        title: 'Checklists',
        sentence: 'The steps for each type of job, and which are mandatory.',
        action: 'Edit checklists',
      },
      {
        screen: 'AdminActivities',
        icon: 'time-outline',
        title: 'Activities',
        sentence: 'What technicians clock when they are not on a job, such as cleaning or training.',
        action: 'Edit activities',
      },
      {
        screen: 'Review',
        icon: 'shield-checkmark-outline',
        title: 'VHC review queue',
        sentence: 'Health checks that wait for a price or a review before they are sent.',
        action: 'Open the queue',
      },
    ],
  },
  {
    heading: 'Your data',
    pages: [
      {
        screen: 'AdminImports',
        icon: 'cloud-upload-outline',
        title: 'Imports',
        sentence: 'Bring in jobs, menu, stock, tyres, vehicles and history from CSV or Excel.',
        action: 'Import a file',
      },
      {
        screen: 'AdminPlanner',
        icon: 'sync-outline',
        title: 'Planner sync',
        sentence: 'Connect your DMS, and see its last sync and rejected rows.',
        action: 'Open planner sync',
      },
      {
        screen: 'AdminVehicles',
        icon: 'car-outline',
        title: 'Vehicles',
        sentence: 'Look up a vehicle’s history, attach its documents or change its plate.',
        action: 'Look up a vehicle',
      },
      {
        screen: 'AdminStorage',
        icon: 'server-outline',
        title: 'Backups and storage',
        sentence: 'The last backup, disk use, and how long videos are kept.',
        action: 'Check backups',
      },
    ],
  },
  {
    heading: 'Cannot be undone',
    pages: [
      {
        screen: 'AdminErasure',
        icon: 'trash-outline',
        title: 'Erase a customer',
        sentence: 'Remove a customer’s personal data when they ask you to.',
        action: 'Find a customer',
        danger: true,
      },
    ],
  },
];
