import { useNavigation } from '@react-navigation/native';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import type { CustomerAnswer } from '@workshop/core/api/reports';
import { toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useOnChange } from '../../contexts/useOnChange';
import { buzz } from '../../services/device/haptics';
import { useClocking } from '../clock/useClocking';
import { useMoney } from '../../contexts/useMoney';

/** Tells the technician of a customer's confirmation, or an amendment to it, whichever screen is open. */
export function AnswerWatcher() {
  const answers = useServerData('getReportOverview', {}).data?.answers;
  const navigation = useNavigation();
  const money = useMoney();
  const clock = useClocking();

  function announce(answer: CustomerAnswer, amended: boolean) {
    const { jobId, plannerRef, firstName, approvedCount, approved, minutes } = answer;
    const outcome = approvedCount
      ? `approved ${money(approved)}, adding ${minutes} min`
      : 'confirmed, with no extra work';
    const news = amended
      ? `the approved work has changed to ${money(approved)}`
      : `${firstName || 'The customer'} ${outcome}`;
    toast(`${vehicleLabel(answer)}: ${news}`, {
      tone: amended ? 'recommended' : 'ok',
      action: answer.pausedForAuthority
        ? { label: 'Resume', onPress: () => void clock({ id: jobId, plannerRef }, { type: 'on' }) }
        : { label: 'View', onPress: () => navigation.navigate('JobDetail', { jobId, tab: 'vhc' }) },
    });
    buzz('Success');
  }

  useOnChange(answers, (before, after) => {
    for (const answer of [...after].reverse()) {
      const earlier = before.find(({ reportId }) => reportId === answer.reportId);
      const same = earlier?.approved === answer.approved && earlier.approvedCount === answer.approvedCount;
      if (!same) announce(answer, earlier !== undefined);
    }
  });

  return null;
}
