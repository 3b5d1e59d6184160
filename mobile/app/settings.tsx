import { roleNames } from '@workshop/core/people/roles';
import Constants from 'expo-constants';
import { useState } from 'react';
import {
  Header,
  Screen,
  SectionHeading,
  Segmented,
  SettingsCard,
  Text,
  useAddressBreaks,
} from '../components';
import { useProfile } from '../contexts/serverData';
import { useSession } from '../contexts/session';
import { useThemeChoice } from '../contexts/theme';
import { ChangePasswordSheet } from '../features/settings/ChangePasswordSheet';
import { PermissionsCard } from '../features/settings/PermissionsCard';
import { useDeleteAccount, useSignOut } from '../features/settings/useLeaving';

const THEMES = [
  { value: 'system', label: 'Automatic', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function SettingsScreen() {
  const { user, dealership } = useProfile();
  const { serverUrl } = useSession().connection;
  const withBreaks = useAddressBreaks();
  const theme = useThemeChoice();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [changingPassword, setChangingPassword] = useState(false);

  return (
    <Screen header={<Header caption={dealership.name} title="Settings" />}>
      <SettingsCard
        icon="person-circle-outline"
        title={user.displayName}
        sentence={`${roleNames[user.role]} · ${withBreaks(user.email)}`}
        button={{ label: 'Sign out', onPress: signOut }}
      />
      <SettingsCard icon="contrast-outline" title="Theme" sentence="Automatic follows this device.">
        <Segmented hideLabel label="Theme" options={THEMES} value={theme.choice} onChange={theme.choose} />
      </SettingsCard>
      <PermissionsCard />
      <SettingsCard
        icon="key-outline"
        title="Password"
        sentence="Changing it signs you out on your other devices."
        button={{ label: 'Change password', onPress: () => setChangingPassword(true) }}
      />
      <SectionHeading minor title="Cannot be undone" />
      <SettingsCard
        danger
        icon="trash-outline"
        title="Delete your account"
        sentence="Erases your name, e-mail address and password, and clears this device. Your clockings stay, anonymised, for job costing."
        button={{ label: 'Delete my account', ...deletion }}
      />
      <Text variant="caption" tone="quiet" centred>
        Workshop Technician {Constants.expoConfig?.version} · {new URL(serverUrl).host}
      </Text>
      {changingPassword && <ChangePasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
