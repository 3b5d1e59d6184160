import { Grid, Header, Screen, SectionHeading, SettingsCard, Stack } from '../components';
import { useProfile } from '../contexts/serverData';
import { adminSections } from '../features/admin/sections';
import { BackupTrouble } from '../features/backups/BackupTrouble';
import type { ScreenProps } from './navigation/routes';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const { dealership } = useProfile();
  return (
    <Screen width="wide" header={<Header caption={dealership.name} title="Admin" />}>
      <BackupTrouble />
      {adminSections.map(({ heading, pages }) => (
        <Stack key={heading}>
          <SectionHeading minor title={heading} />
          <Grid columns={3}>
            {pages.map(({ screen, action, ...card }) => (
              <SettingsCard
                key={screen}
                grow
                {...card}
                button={{ label: action, onPress: () => navigation.navigate(screen) }}
              />
            ))}
          </Grid>
        </Stack>
      ))}
    </Screen>
  );
}
