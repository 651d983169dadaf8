import { startAppProcess, startSignedInProcess } from '../account/appProcess';
import { LIBRARY } from '../support/fixedMaps';

const BATCH_DURATION_MS = 60_000;

async function restartWithDiagnostics(app) {
  app.settings.updateSettings({ diagnostics: true });
  await app.clock.advanceTime(0);
  return app.restart();
}

async function causeRefusals(app, count = 1) {
  app.backend.setFailureMode(
    'bad_request',
    ({ method, path }) => method === 'POST' && path === '/places'
  );
  for (let index = 0; index < count; index++) app.places.savePlace(LIBRARY);
  await app.account.refreshProfile();
}

test('nothing is sent until diagnostics are switched on', async () => {
  const app = await startSignedInProcess();

  await causeRefusals(app);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(app.backend.diagnosticsReports).toEqual([]);
});

test('a report holds only the install id, the versions and event names, and no token', async () => {
  const app = await restartWithDiagnostics(await startSignedInProcess());

  await causeRefusals(app);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(
    app.backend.requests.filter(({ path }) => path === '/diagnostics')
  ).toEqual([
    {
      method: 'POST',
      path: '/diagnostics',
      body: {
        installId: expect.stringMatching(/^[\da-f-]{36}$/),
        ...app.devices.appInfo,
        events: ['app_started', 'write_refused'],
      },
    },
  ]);
});

test('events from before consent are never sent', async () => {
  const app = await startSignedInProcess();
  await causeRefusals(app);

  app.settings.updateSettings({ diagnostics: true });
  await causeRefusals(app);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(app.backend.diagnosticsReports).toMatchObject([
    { events: ['write_refused'] },
  ]);
});

test('switching diagnostics off discards the unsent events', async () => {
  const app = await restartWithDiagnostics(await startAppProcess());

  app.settings.updateSettings({ diagnostics: false });
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(app.backend.requests).toEqual([]);
});

test('the install id is the same after a restart', async () => {
  const app = await restartWithDiagnostics(await startAppProcess());
  await app.clock.advanceTime(BATCH_DURATION_MS);

  await app.restart();
  await app.clock.advanceTime(BATCH_DURATION_MS);

  const [firstReport, secondReport] = app.backend.diagnosticsReports;
  expect(secondReport.installId).toBe(firstReport.installId);
});

test('events that could not be sent go with the next batch', async () => {
  const app = await restartWithDiagnostics(await startSignedInProcess());
  app.setOnline(false);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  app.setOnline(true);
  await causeRefusals(app);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(app.backend.diagnosticsReports).toMatchObject([
    { events: ['app_started', 'write_refused'] },
  ]);
});

test('a batch holds at most 100 events', async () => {
  const app = await restartWithDiagnostics(await startSignedInProcess());

  await causeRefusals(app, 101);
  await app.clock.advanceTime(BATCH_DURATION_MS);

  expect(app.backend.diagnosticsReports[0].events).toHaveLength(100);
});
