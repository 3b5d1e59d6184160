import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { useProfile, useServerData } from '../../contexts/serverData';

/** Today's quoted, approved and waiting work in whole pounds: a technician's own, or the workshop's. */
export function useSales() {
  const { currency } = useProfile().dealership;
  const totals = useServerData('getReportOverview', {}).data?.totals;
  const show = (amount: string | undefined) =>
    amount ? formatMoney(toMinor(amount), currency, { whole: true }) : '–';
  return { quoted: show(totals?.quoted), approved: show(totals?.approved), waiting: show(totals?.waiting) };
}
