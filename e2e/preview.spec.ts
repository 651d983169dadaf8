// The browser preview and its simulator, on the sample town.
import { expect, test } from './support/fixtures';

test('the phone region is 390 by 844', async ({ app }) => {
  expect(await app.phone.boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('the text size control scales the text in the app', async ({ app }) => {
  const bodyText = app.phone.getByText('guide dog');
  const getFontSize = () =>
    bodyText.evaluate(element =>
      parseFloat(getComputedStyle(element).fontSize)
    );
  const defaultSize = await getFontSize();

  await app.simulator.getByLabel('Text size').selectOption('200%');

  await expect.poll(getFontSize).toBe(defaultSize * 2);
});

test('a guest is guided to the library with the phone in a pocket', async ({
  app,
}) => {
  await app.startGuidance();
  await app.simulator.getByLabel('In pocket').check();
  await app.walkFast();

  await app.waitForSpeech('You have arrived');

  await expect(app.speech).toContainText(
    'Crossing ahead: Park Road, signals with sound'
  );
});
