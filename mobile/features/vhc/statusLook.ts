import type { VhcStatus } from '@workshop/core/api/vhc-records';
import { statusWords } from '@workshop/core/vhc/findings';
import { TONE_ICONS, type IconName } from '../../components';
import type { Tone } from '../../styles';

export const statusLook: Record<VhcStatus, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'ok', icon: TONE_ICONS.ok },
  recommended: { tone: 'recommended', icon: TONE_ICONS.recommended },
  urgent: { tone: 'urgent', icon: TONE_ICONS.urgent },
  not_checked: { tone: 'quiet', icon: 'remove-circle' },
  unset: { tone: 'quiet', icon: 'ellipse-outline' },
};

export const statusOption = <Status extends VhcStatus>(value: Status) => ({
  value,
  label: statusWords[value],
  ...statusLook[value],
});
