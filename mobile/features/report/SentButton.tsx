import { useNavigation } from '@react-navigation/native';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { stageOf } from '@workshop/core/report/progress';
import { Button } from '../../components';
import { useSendPlan } from './useSendPlan';

function nextMove({ report }: Vhc, { canSend, underWay }: ReturnType<typeof useSendPlan>) {
  if (underWay) return { label: 'Waiting to send' };
  // The findings have all gone, so what is left to send is a change of video.
  if (canSend) return { label: 'Send the update', pressing: true };
  if (report.confirmedAt) return { label: 'See the decision' };
  return stageOf(report) === 'not_passed_on'
    ? { label: 'Pass on the link', pressing: true }
    : { label: 'Customer’s link' };
}

/** Takes the place of Send once that has been tapped. It stands out only while the customer is missing something. */
export function SentButton({ vhc }: { vhc: Vhc }) {
  const navigation = useNavigation();
  const { label, pressing } = nextMove(vhc, useSendPlan(vhc));
  return (
    <Button
      grow
      label={label}
      variant={pressing ? 'filled' : 'plain'}
      onPress={() => navigation.navigate('Send', { jobId: vhc.report.jobId })}
    />
  );
}
