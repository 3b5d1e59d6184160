import { counted } from '@workshop/core/text/plural';
import { confirm, Loaded, Select, SettingsCard } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';

const FOR_GOOD = 0;
const USUAL_MONTHS = [FOR_GOOD, 3, 6, 12, 24, 72];

function ageInWords(months: number) {
  if (months === FOR_GOOD) return 'For good';
  return months % 12 === 0 ? counted(months / 12, 'year') : counted(months, 'month');
}

const optionsWith = (chosen: number) =>
  [...new Set([...USUAL_MONTHS, chosen])].map((value) => ({ value, label: ageInWords(value) }));

export function VideoAgeCard() {
  const retention = useServerData('getRetention', {});
  const save = useCommand((call, videoMonths: number | null) =>
    call('setRetention', { body: { videoMonths } }),
  );

  async function choose(months: number) {
    if (months === FOR_GOOD) return save.mutate(null);
    const sure = await confirm({
      title: `Delete videos after ${ageInWords(months)}?`,
      message: 'Finished jobs’ videos that are already that old go within the hour. This cannot be undone.',
      confirmLabel: 'Delete old videos',
      danger: true,
    });
    if (sure) save.mutate(months);
  }

  return (
    <SettingsCard
      icon="videocam-outline"
      title="Old videos"
      sentence="Finished jobs’ videos can be deleted after a time. Their photos, findings and the customer’s decisions are kept."
    >
      <Loaded query={retention}>
        {({ videoMonths }) => (
          <Select
            label="Keep videos"
            options={optionsWith(videoMonths ?? FOR_GOOD)}
            value={videoMonths ?? FOR_GOOD}
            disabled={save.isPending}
            onChange={choose}
          />
        )}
      </Loaded>
    </SettingsCard>
  );
}
