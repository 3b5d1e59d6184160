import { useServerData } from '../../contexts/serverData';

/** How many cards `WaitingOnCustomers` shows. */
export const useCustomerWaitCount = (): number =>
  useServerData('getReportOverview', {}).data?.waiting.length ?? 0;
