import { useWatch } from 'react-hook-form';
import { FormSelect } from '../../components';
import { useServerData } from '../../contexts/serverData';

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
    </>
  );
}
