import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType } from 'react';
import { ErrorBoundary } from '../../components';
import { useSession } from '../../contexts/session';
import { SyncBanner } from '../../features/sync/SyncBanner';
import { useTheme } from '../../styles';
import { linkingFor } from './linking';
import { bars, isOnBar, WithRoleBar } from './role-bar';
import type { Routes } from './routes';
import { screenMap, screensFor } from './screen-map';
import { screens } from './screens';
import { Watchers } from './watchers';

const Stack = createNativeStackNavigator<Routes>();

/** A signed-in user's screens. A change of role begins a new session, and so draws them afresh. */
export function Navigator() {
  const { role } = useSession().profile.user;
  const { dark, colours } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
      linking={linkingFor(role)}
      documentTitle={{
        formatter: (options) => [options?.title, 'Workshop Technician'].filter(Boolean).join(' · '),
      }}
    >
      <SyncBanner />
      <Watchers role={role} />
      <Stack.Navigator
        initialRouteName={bars[role][0]}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => {
          const guarded = <ErrorBoundary>{children}</ErrorBoundary>;
          if (!isOnBar(route.name)) return guarded;
          return (
            <WithRoleBar role={role} current={route.name}>
              {guarded}
            </WithRoleBar>
          );
        }}
      >
        {screensFor(role).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            // `screens` has already matched each component to its own params.
            getComponent={screens[name] as () => ComponentType}
            options={{
              title: screenMap[name].title,
              ...(isOnBar(name) && { animation: 'none', gestureEnabled: false }),
            }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
