import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import { trackScreens } from '../analytics';
import { useInsurer } from '../api/insurer';
import { hideSplash } from '../device/splash';
import type { Routes } from '../routes';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { usePalette } from '../ui/theme';
import type { StackScreen } from './screens';
import { tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function linkingFor(screens: StackScreen[]): LinkingOptions<Routes> {
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  const paths = screens.map(({ name, path }) =>
    name === 'Tabs' ? ([name, { screens: tabPaths }] as const) : ([name, path] as const),
  );
  return {
    prefixes: ['insurance-service://'],
    config: { initialRouteName: screens[0]?.name, screens: Object.fromEntries<unknown>(paths) },
  };
}

interface Props extends PropsWithChildren {
  screens: StackScreen[];
  initialState?: InitialState;
  /** Lies over another stack, which keeps the browser's address and title. */
  overlay?: boolean;
}

/** A stack of screens. Children stand above it, on every screen. */
export function Navigation({ screens, initialState, overlay, children }: Props) {
  const palette = usePalette();
  const insurerName = useInsurer()?.name;
  const colors = { ...DefaultTheme.colors, background: palette.background, primary: palette.brand };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={overlay ? undefined : linkingFor(screens)}
      initialState={initialState}
      onReady={hideSplash}
      documentTitle={{
        enabled: !overlay,
        formatter: (options) => [options?.title, insurerName].filter(Boolean).join(' · '),
      }}
    >
      {children}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={trackScreens}
        screenLayout={({ children: screen, route }) => (
          // A screen whose parameters change starts afresh.
          <ErrorBoundary key={route.name === 'Tabs' ? '' : JSON.stringify(route.params)}>
            {screen}
          </ErrorBoundary>
        )}
      >
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
