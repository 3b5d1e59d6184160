import { BackHeader, Loaded, Notice, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { BrandingCard } from '../features/branding/BrandingCard';

const kinds = ['intro', 'outro', 'logo'] as const;

export function AdminBrandingScreen() {
  const unavailable = useServerData('getVideoSupport', {}).data?.unavailable;
  return (
    <Screen header={<BackHeader title="Branding" caption="What your customers see" />}>
      {unavailable && <Notice tone="recommended" message={unavailable} />}
      <Loaded query={useServerData('getBranding', {})}>
        {(branding) => kinds.map((kind) => <BrandingCard key={kind} kind={kind} media={branding[kind]} />)}
      </Loaded>
    </Screen>
  );
}
