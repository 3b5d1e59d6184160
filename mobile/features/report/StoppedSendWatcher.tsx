import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../components';
import { useSession } from '../../contexts/session';
import type { Action } from '../../services/outbox/action';

/** Someone who pressed Send and then made a correction would otherwise walk away thinking that it will go. */
export function StoppedSendWatcher() {
  const { outbox } = useSession();
  const navigation = useNavigation();
  const onSettled = useEffectEvent(({ rejection, jobId }: Action) => {
    if (rejection?.code !== 'outdated' || !jobId) return;
    toast('That change stopped the waiting Send.', {
      tone: 'recommended',
      action: { label: 'Send again', onPress: () => navigation.navigate('Send', { jobId }) },
    });
  });
  useEffect(() => outbox.onSettled((action) => onSettled(action)), [outbox]);
  return null;
}
