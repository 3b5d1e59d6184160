import type { PriceRequest } from '@workshop/core/api/price-requests';
import { formatHours } from '@workshop/core/clock/countdown';
import { dotted } from '@workshop/core/jobs/words';
import { briefDay } from '@workshop/core/report/words';
import { addDays, type Day } from '@workshop/core/time/calendar';

export const askedFor = ({ note, labourMinutes }: PriceRequest) =>
  dotted(note, labourMinutes !== null && formatHours(labourMinutes));

export function arrivalLook(availableOn: Day, today: Day) {
  if (availableOn <= today) return { label: 'Today', tone: 'ok', icon: 'checkmark-circle' } as const;
  const label = availableOn === addDays(today, 1) ? 'Tomorrow' : briefDay(availableOn);
  return { label, tone: 'recommended', icon: 'calendar' } as const;
}
