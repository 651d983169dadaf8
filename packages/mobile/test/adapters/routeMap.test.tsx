import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createSimulatedClock } from '../../dev/devices/clock';
import { createPhoneRouteMap } from '../../src/devices/phone/routeMap';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const GEOMETRY = [
  [24.94, 60.172],
  [24.942, 60.17],
];

async function renderRouteMap(mapboxToken) {
  jest.clearAllMocks();
  const clock = createSimulatedClock(0);
  const FallbackMap = () => <View testID="fallback" />;
  const RouteMap = createPhoneRouteMap({ mapboxToken, clock, FallbackMap });
  render(
    <RouteMap
      geometry={GEOMETRY}
      position={{ lat: 60.172, lon: 24.94 }}
      destination={{ lat: 60.17, lon: 24.942 }}
    />
  );
  const advanceTime = durationMs => act(() => clock.advanceTime(durationMs));
  await advanceTime(0);
  return { advanceTime };
}

const getMapProps = () => screen.UNSAFE_getByType('MapView').props;
const isFallbackShown = () => screen.queryByTestId('fallback') !== null;

test('without a token, draws the fallback and never calls Mapbox', async () => {
  await renderRouteMap(null);
  expect(isFallbackShown()).toBe(true);
  expect(setAccessToken).not.toHaveBeenCalled();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('creates no native map until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));
  await renderRouteMap('pk.token');
  expect(isFallbackShown()).toBe(true);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('switches telemetry off', async () => {
  await renderRouteMap('pk.token');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('draws only the route, the destination and the position', async () => {
  await renderRouteMap('pk.token');
  const sources = screen.UNSAFE_getAllByType('ShapeSource');
  expect(sources.map(({ props }) => props.shape.coordinates)).toEqual([
    GEOMETRY,
    GEOMETRY[1],
    GEOMETRY[0],
  ]);
  expect(JSON.parse(getMapProps().styleJSON).sources).toEqual({});
});

test('fits the camera to the route', async () => {
  await renderRouteMap('pk.token');
  expect(screen.UNSAFE_getByType('Camera').props.bounds).toEqual({
    sw: [24.94, 60.17],
    ne: [24.942, 60.172],
  });
});

test('keeps a map whose style has loaded', async () => {
  const { advanceTime } = await renderRouteMap('pk.token');
  act(getMapProps().onDidFinishLoadingStyle);
  await advanceTime(60_000);
  expect(isFallbackShown()).toBe(false);
});

test('falls back on a loading error', async () => {
  await renderRouteMap('pk.token');
  act(getMapProps().onMapLoadingError);
  expect(isFallbackShown()).toBe(true);
});

test('falls back when the style never loads', async () => {
  const { advanceTime } = await renderRouteMap('pk.token');
  await advanceTime(5000);
  expect(isFallbackShown()).toBe(true);
});
