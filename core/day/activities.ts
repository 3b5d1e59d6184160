import type { Activity } from '../api/day';

/** The one activity that is not attended time. It can be renamed, but not removed. */
export const LUNCH = 'lunch';

export const MOST_ACTIVITIES = 20;

export const defaultActivities: Activity[] = [
  { key: LUNCH, name: 'Lunch' },
  { key: 'waiting', name: 'Waiting for work' },
  { key: 'cleaning', name: 'Cleaning' },
  { key: 'training', name: 'Training' },
];

export const activityName = (activities: readonly Activity[], key: string | null) =>
  activities.find((activity) => activity.key === key)?.name ?? 'Other time';
