import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../components';
import { useSession } from '../../contexts/session';
import type { Action } from '../../services/outbox/action';
import { useMoney } from '../../contexts/useMoney';

/** Says so when the server prices a line differently from the stored menu. The line keeps a badge too. */
export function PriceChangeWatcher() {
  const { outbox } = useSession();
  const money = useMoney();
  const onSettled = useEffectEvent((action: Action) => {
    if (action.route !== 'addQuoteLine' && action.route !== 'quoteTyres') return;
    const changed = [action.answer].flat().find((line) => line?.priceShown);
    if (!changed?.priceShown) return;
    const { name, priceTotal, priceShown } = changed;
    toast(`The price has changed: “${name}” is ${money(priceTotal)}, not ${money(priceShown)}.`, {
      tone: 'recommended',
    });
  });
  useEffect(() => outbox.onSettled((action) => onSettled(action)), [outbox]);
  return null;
}
