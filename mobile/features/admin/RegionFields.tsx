import { useWatch } from 'react-hook-form';
import { FormSelect } from '../../components';
import { useServerData } from '../../contexts/serverData';

const DATE_ORDERS = [
  { value: 'unset', label: 'Not set', detail: 'Day first, but a doubtful date is refused' },
  { value: 'day_first', label: 'Day first', detail: '1/6/2027 is 1 June' },
  { value: 'month_first', label: 'Month first', detail: '1/6/2027 is 6 January' },
];

/** Needs a `FormProvider` above it. The current values are offered even before the server's lists arrive. */
export function RegionFields() {
  const [timeZone, currency] = useWatch<Record<string, string>, ['timeZone', 'currency']>({
    name: ['timeZone', 'currency'],
  });
  const { data } = useServerData('listRegions', {});
  const timeZones = [...new Set([timeZone, ...(data?.timeZones ?? [])])];
  const currencies = data?.currencies ?? [{ code: currency, name: currency }];
  return (
    <>
      <FormSelect
        name="timeZone"
        label="Time zone"
        hint="Decides when the workshop’s day starts."
        options={timeZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
      />
      <FormSelect
        name="currency"
        label="Currency"
        options={currencies.map(({ code, name }) => ({ value: code, label: name, detail: code }))}
      />
      <FormSelect
        name="dateOrder"
        label="Date order"
        hint="How your DMS writes dates in the files that it exports."
        options={DATE_ORDERS}
      />
    </>
  );
}
