// The phone entry. It builds the runtime outside React, so that guidance outlives
// Android's activity.
import './src/devices/phone/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { SvgRouteMap } from './src/components/SvgRouteMap';
import { createPhoneDevices } from './src/devices/phone';
import { readPhoneConfig } from './src/devices/phone/config';
import { createPhoneRouteMap } from './src/devices/phone/routeMap';
import { buildRuntime } from './src/runtime';
import { createHttpTransport } from './src/services/http';

const { apiUrl, mapboxToken } = readPhoneConfig();
const devices = createPhoneDevices(apiUrl);
const runtime = buildRuntime({
  devices,
  transport: createHttpTransport(apiUrl),
});
const RouteMap = createPhoneRouteMap({
  mapboxToken,
  clock: devices.clock,
  FallbackMap: SvgRouteMap,
});

function PhoneApp() {
  return <App runtime={runtime} RouteMap={RouteMap} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
