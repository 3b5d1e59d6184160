import { toast } from '../../components';
import { useOnSettled } from '../../contexts/useOnSettled';
import { useMoney } from '../../contexts/useMoney';

/** Says so when the server prices a line differently from the stored menu. The line keeps a badge too. */
export function PriceChangeWatcher() {
  const money = useMoney();
  useOnSettled((action) => {
    if (action.route !== 'addQuoteLine' && action.route !== 'quoteTyres') return;
    const changed = [action.answer].flat().find((line) => line?.priceShown);
    if (!changed?.priceShown) return;
    const { name, priceTotal, priceShown } = changed;
    toast(`The price has changed: “${name}” is ${money(priceTotal)}, not ${money(priceShown)}.`, {
      tone: 'recommended',
    });
  });
  return null;
}
