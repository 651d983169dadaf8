// The main job, end to end, on real OpenStreetMap extracts.
import {
  getTownPath,
  HAS_REAL_DATA,
} from '../packages/server/test/support/realTowns';
import { expect, test } from './support/fixtures';

test.skip(!HAS_REAL_DATA, 'REAL_DATA_DIR is not set');

for (const town of ['newport', 'helsinki']) {
  const mapPath = getTownPath(town);
  const townTest = test.extend({
    mapPath: [mapPath, { scope: 'worker', option: true }],
  });

  townTest(
    `a guest in ${town} hears an address with a house number`,
    async ({ app }) => {
      await app.pressButton('My Location');

      await expect(app.speech).toHaveText(/^\d+\S* \p{L}+/u);
    }
  );

  townTest(
    `a guest in ${town} is guided to the central library`,
    async ({ app }, testInfo) => {
      await app.startGuidance('central library', /library/i);
      await app.walkFast();

      await app.waitForSpeech('You have arrived');

      const transcript = await app.getTranscript();
      await testInfo.attach('transcript', { body: transcript.join('\n') });
      expect(transcript.join()).not.toMatch(/Off route|Wrong way/);
    }
  );
}
