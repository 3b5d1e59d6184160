import { useNavigation } from '@react-navigation/native';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import type { CustomerAnswer } from '@workshop/core/api/reports';
import { hasItem } from '@workshop/core/report/versions';
import { toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useOnChange } from '../../contexts/useOnChange';
import { buzz } from '../../services/device/haptics';
import { useClocking } from '../clock/useClocking';
import { useMoney } from '../../contexts/useMoney';
import { answerNews } from './answerNews';
import { updatingInWords } from './deliveryWords';

/** Tells the technician of a customer's confirmation, an amendment to it, or work leaving their page, whichever screen is open. */
export function AnswerWatcher() {
  const { answers, waiting } = useServerData('getReportOverview', {}).data ?? {};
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

  useOnChange(waiting, (before, after) => {
    const known = before.flatMap(({ updating }) => updating);
    for (const report of after) {
      const fresh = report.updating.filter((finding) => !hasItem(known, finding));
      if (fresh.length === 0) continue;
      toast(
        `${vehicleLabel(report)}: until you send the change, the customer sees that ${updatingInWords(fresh)}`,
        {
          tone: 'recommended',
        },
      );
    }
  });

  return null;
}
