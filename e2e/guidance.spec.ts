// Guidance in Chromium, on the sample town through the real server.
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.startGuidance();
  await app.waitForSpeech('Next, in');
});

test('turn cues are heard at 50 m, at 15 m and at the turn', async ({
  app,
}) => {
  await app.walkFast();
  await app.waitForSpeech('Now turn');
  const transcript = await app.getTranscript();
  const turnIndex = transcript.findIndex(text => text.startsWith('Now turn'));
  expect(transcript.slice(turnIndex - 2, turnIndex)).toEqual([
    expect.stringMatching(/^In 50 metres, turn (left|right), \d+ o'clock/),
    expect.stringMatching(/^In 15 metres, turn (left|right), \d+ o'clock/),
  ]);
});

test('straying 40 m is announced, and a new route leads to arrival', async ({
  app,
}) => {
  const reroute = app.page.waitForResponse('**/maps/route');
  await app.pressSimulatorButton('Stray 40 m');
  await app.waitForSpeech('Off route');
  expect((await reroute).ok()).toBe(true);
  await app.waitForSpeech('New route');
  await app.walkFast();
  await app.waitForSpeech('You have arrived');
});

test('going offline says that rerouting is unavailable, and guidance continues in the pocket', async ({
  app,
}) => {
  await app.pressSimulatorButton('Walk the route');
  await app.simulator.getByLabel('Offline').check();
  await app.waitForSpeech('Rerouting is unavailable');
  await app.simulator.getByLabel('In pocket').check();
  await app.walkFast();
  await app.waitForSpeech(
    /Rerouting is unavailable.*Crossing ahead.*Now turn.*You have arrived/
  );
});
