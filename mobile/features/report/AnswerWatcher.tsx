import { useNavigation } from '@react-navigation/native';
import { spacePlate } from '@workshop/core/plate';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CustomerAnswer } from '@workshop/core/api/reports';
import { toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useClocking } from '../clock/useClocking';
import { useMoney } from '../quote/useMoney';

/** Tells the technician of a customer's confirmation, whichever screen is open. */
export function AnswerWatcher() {
  const answers = useServerData('getReportOverview', {}).data?.answers;
  const navigation = useNavigation();
  const money = useMoney();
  const clock = useClocking();
  const known = useRef<Set<string>>(undefined);

  const announce = useEffectEvent((answer: CustomerAnswer) => {
    const { jobId, plannerRef, firstName, approvedCount, approved, minutes } = answer;
    const outcome = approvedCount
      ? `approved ${money(approved)}, adding ${minutes} min`
      : 'confirmed, with no extra work';
    toast(`${spacePlate(answer.registration)}: ${firstName || 'The customer'} ${outcome}`, {
      tone: 'ok',
      action: answer.pausedForAuthority
        ? { label: 'Resume', onPress: () => void clock({ id: jobId, plannerRef }, { type: 'on' }) }
        : { label: 'View', onPress: () => navigation.navigate('JobDetail', { jobId, tab: 'vhc' }) },
    });
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  });

  useEffect(() => {
    if (!answers) return;
    const news = answers.find(({ reportId }) => known.current?.has(reportId) === false);
    known.current = new Set(answers.map(({ reportId }) => reportId));
    if (news) announce(news);
  }, [answers]);

  return null;
}
