import { useNavigation } from '@react-navigation/native';
import { toast } from '../../components';
import { useOnSettled } from '../../contexts/useOnSettled';

/** Someone who pressed Send and then made a correction would otherwise walk away thinking that it will go. */
export function StoppedSendWatcher() {
  const navigation = useNavigation();
  useOnSettled(({ rejection, jobId }) => {
    if (rejection?.code !== 'outdated' || !jobId) return;
    toast('That change stopped the waiting Send.', {
      tone: 'recommended',
      action: { label: 'Send again', onPress: () => navigation.navigate('Send', { jobId }) },
    });
  });
  return null;
}
