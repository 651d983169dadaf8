import { startSignedInProcess } from '../account/appProcess';
import { LIBRARY } from '../support/fixedMaps';

const POINT = { lat: 52, lon: -1 };
const FIX = { ...POINT, accuracyM: 5, speedMps: 1, courseDeg: 90, timeMs: 1 };

test.each([
  ['geocode', ['library', FIX], { text: 'library', near: POINT }],
  ['reverse', [FIX], POINT],
  [
    'route',
    [{ from: FIX, to: LIBRARY, avoidStairs: true }],
    {
      from: { ...POINT, accuracyM: 5 },
      to: {
        lat: LIBRARY.lat,
        lon: LIBRARY.lon,
        providerId: LIBRARY.providerId,
      },
      avoidStairs: true,
    },
  ],
])(
  '%s sends only the fields that it needs, and no token',
  async (name, args, body) => {
    const app = await startSignedInProcess();

    await app.maps[name](...args);

    expect(app.backend.requests.at(-1)).toEqual({
      method: 'POST',
      path: `/maps/${name}`,
      body,
    });
  }
);

test('placesNear sends the token', async () => {
  const app = await startSignedInProcess();

  await app.maps.placesNear({ ...POINT, radiusM: 300 });

  expect(app.backend.requests.at(-1).token).toBe(app.account.getToken());
});
