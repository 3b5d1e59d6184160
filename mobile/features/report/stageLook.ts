import type { Stage } from '@workshop/core/report/progress';
import type { IconName } from '../../components';
import type { Tone } from '../../styles';

export interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const questionLook: Look = {
  label: 'Has a question',
  tone: 'recommended',
  icon: 'chatbubble-ellipses',
};

export const stageLook: Record<Stage, Look> = {
  not_passed_on: { label: 'Not with the customer yet', tone: 'urgent', icon: 'send' },
  unopened: { label: 'Not opened', tone: 'recommended', icon: 'mail-unread' },
  opened: { label: 'Opened', tone: 'action', icon: 'eye' },
  wants_call: { label: 'Wants a call', tone: 'urgent', icon: 'call' },
  confirmed: { label: 'Confirmed', tone: 'ok', icon: 'checkmark-circle' },
  expired: { label: 'Link expired', tone: 'urgent', icon: 'time' },
  updating: { label: 'Update not sent', tone: 'urgent', icon: 'create' },
  withdrawn: { label: 'Needs sending again', tone: 'urgent', icon: 'refresh-circle' },
};
