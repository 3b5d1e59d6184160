import { useNavigation } from '@react-navigation/native';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import { Button } from '../../components';
import { useProfile } from '../../contexts/serverData';

export function QuoteTableLink({ vhc: { report, items } }: { vhc: Vhc }) {
  const navigation = useNavigation();
  const controller = useProfile().user.role === 'controller';
  if (!controller || !items.some(({ status }) => isFinding(status))) return null;
  return (
    <Button
      compact
      variant="plain"
      icon="list"
      label="Open the quote table"
      onPress={() => navigation.navigate('Quote', { jobId: report.jobId }, { pop: true })}
    />
  );
}
