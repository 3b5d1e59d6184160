import type { Stage } from '@workshop/core/report/progress';
import type { IconName } from '../../components';
import type { Tone } from '../../styles';

export const stageLook: Record<Stage, { label: string; tone: Tone; icon: IconName }> = {
  not_passed_on: { label: 'Not with the customer yet', tone: 'urgent', icon: 'send' },
  unopened: { label: 'Not opened', tone: 'recommended', icon: 'mail-unread' },
  opened: { label: 'Opened', tone: 'action', icon: 'eye' },
  wants_call: { label: 'Wants a call', tone: 'urgent', icon: 'call' },
  confirmed: { label: 'Confirmed', tone: 'ok', icon: 'checkmark-circle' },
  expired: { label: 'Link expired', tone: 'urgent', icon: 'time' },
  updating: { label: 'Update not sent', tone: 'urgent', icon: 'create' },
  withdrawn: { label: 'Needs sending again', tone: 'urgent', icon: 'refresh-circle' },
};
