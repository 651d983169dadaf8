// The app's root: providers around the navigator. An entry point supplies the props.
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext } from './src/context/RuntimeContext';
import type { RouteMapComponent } from './src/devices/routeMap';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { Runtime } from './src/runtime';

interface AppProps {
  runtime: Runtime;
  RouteMap: RouteMapComponent;
}

export function App({ runtime, RouteMap }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <NavigationRoot RouteMap={RouteMap} />
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
