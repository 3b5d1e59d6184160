import { formatMoney, toMinor, type Minor } from '@workshop/core/quote/money';
import { useProfile } from './serverData';

/** Writes minor units, or the API's decimal text, in the dealership's currency. */
export function useMoney() {
  const { currency } = useProfile().dealership;
  return (amount: Minor | string) =>
    formatMoney(typeof amount === 'string' ? toMinor(amount) : amount, currency);
}
