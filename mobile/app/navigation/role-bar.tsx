import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Role } from '@workshop/core/api/route';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar, useHasSideRoom, type IconName } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { screenMap } from './screen-map';

const ICONS = {
  MyJobs: 'construct-outline',
  Workshop: 'grid-outline',
  Review: 'shield-checkmark-outline',
  PartsInbox: 'file-tray-full-outline',
  Figures: 'stats-chart-outline',
  Admin: 'options-outline',
  Settings: 'settings-outline',
} satisfies Record<string, IconName>;

type BarScreen = keyof typeof ICONS;

/** The first is the role's home. */
export const bars: Record<Role, [BarScreen, ...BarScreen[]]> = {
  technician: ['MyJobs', 'Figures', 'Settings'],
  controller: ['Workshop', 'Review', 'Figures', 'Admin', 'Settings'],
  parts: ['PartsInbox', 'Settings'],
};

export const isOnBar = (name: string): name is BarScreen => name in ICONS;

interface Props {
  role: Role;
  current: BarScreen;
  children: ReactNode;
}

export function WithRoleBar({ role, current, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const upright = useHasSideRoom();
  const clearOfBar = upright ? insets : { ...insets, bottom: 0 };
  const reviews = useServerData('listReviewQueue', {}, { enabled: role === 'controller' }).data;
  const prices = useServerData('listWantedPrices', {}, { enabled: role === 'parts' }).data;
  const waiting: Partial<Record<BarScreen, number>> = {
    Review: reviews?.length,
    PartsInbox: prices?.filter(({ request }) => !request.parts).length,
  };

  // Home stays mounted beneath the others, so it keeps its place and the back button returns to it.
  const select = (name: BarScreen) =>
    navigation.dispatch((state) => {
      const home = state.routes.slice(0, 1);
      const routes = name === bars[role][0] ? home : [...home, { name }];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes } as typeof state);
    });

  return (
    <View style={{ flex: 1, flexDirection: upright ? 'row-reverse' : 'column' }}>
      <SafeAreaInsetsContext value={clearOfBar}>{children}</SafeAreaInsetsContext>
      <BottomBar
        items={bars[role].map((key) => ({
          key,
          label: screenMap[key].title,
          icon: ICONS[key],
          waiting: waiting[key],
        }))}
        current={current}
        upright={upright}
        onSelect={(name) => name !== current && select(name)}
      />
    </View>
  );
}
