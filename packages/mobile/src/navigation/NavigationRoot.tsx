// Applies the appearance, and mounts the screens once the stored state is read.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaletteContext } from '../context/PaletteContext';
import type { RouteMapComponent } from '../devices/routeMap';
import { useAppStore } from '../hooks/useAppStore';
import { PALETTES } from '../theme/tokens';
import { RootStack } from './RootStack';
import type { ScreenParams } from './screenParams';
import { useWalkNavigation } from './useWalkNavigation';

type ColorScheme = 'light' | 'dark';

function useChosenScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppStore('settings', state => state.appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { action, ground, card, text, divider, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: action,
      background: ground,
      card,
      text,
      border: divider,
      notification: danger,
    },
  };
}

export function NavigationRoot({
  RouteMap,
}: {
  RouteMap: RouteMapComponent;
}): ReactElement {
  const isReady = useAppStore('system', state => state.isReady);
  const scheme = useChosenScheme();
  const navigationTheme = useMemo(
    () => createNavigationTheme(scheme),
    [scheme]
  );
  const containerRef = useNavigationContainerRef<ScreenParams>();
  const initialState = useWalkNavigation(containerRef);
  const palette = PALETTES[scheme];

  return (
    <PaletteContext value={palette}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={[styles.root, { backgroundColor: palette.ground }]}>
        {isReady && (
          <NavigationContainer
            ref={containerRef}
            initialState={initialState}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
          >
            <RootStack RouteMap={RouteMap} />
          </NavigationContainer>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
