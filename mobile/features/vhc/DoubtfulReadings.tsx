import type { VhcItem } from '@workshop/core/api/vhc-records';
import { doubtAbout } from '@workshop/core/vhc/measurement';
import { Notice } from '../../components';
import { unreadWords, useUnreadReadings } from './unreadReadings';

/** Readings that were never saved, or that speak against an item which is not a finding. */
export function DoubtfulReadings({ items }: { items: VhcItem[] }) {
  const unread = useUnreadReadings();
  const doubts = items.flatMap((item) => {
    const { id, label, status } = item;
    const passed = status === 'ok' || status === 'unset';
    const doubt = status !== 'not_checked' && (unreadWords(unread[id]) ?? (passed && doubtAbout(item)));
    return doubt ? `${label}${status === 'ok' ? ', marked OK' : ''}: ${doubt}.` : [];
  });
  if (doubts.length === 0) return null;
  return (
    <Notice tone="recommended" icon="speedometer" title="Check the readings" message={doubts.join('\n')} />
  );
}
