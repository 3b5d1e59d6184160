import { useNavigation } from '@react-navigation/native';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import type { CustomerAnswer } from '@workshop/core/api/reports';
import { toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useOnChange } from '../../contexts/useOnChange';
import { buzz } from '../../services/device/haptics';
import { useClocking } from '../clock/useClocking';
import { useMoney } from '../../contexts/useMoney';
import { answerNews } from './answerNews';

/** Tells the technician of a customer's confirmation, or an amendment to it, whichever screen is open. */
export function AnswerWatcher() {
  const answers = useServerData('getReportOverview', {}).data?.answers;
  const navigation = useNavigation();
  const money = useMoney();
  const clock = useClocking();

  function announce(answer: CustomerAnswer, words: string, amended: boolean) {
    const { jobId, plannerRef } = answer;
    toast(`${vehicleLabel(answer)}: ${words}`, {
      tone: amended ? 'recommended' : 'ok',
      action: answer.pausedForAuthority
        ? { label: 'Resume', onPress: () => void clock({ id: jobId, plannerRef }, { type: 'on' }) }
        : { label: 'View', onPress: () => navigation.navigate('JobDetail', { jobId, tab: 'vhc' }) },
    });
    buzz('Success');
  }

  useOnChange(answers, (before, after) => {
    for (const { answer, words, amended } of answerNews(before, after, money))
      announce(answer, words, amended);
  });

  return null;
}
