// Typed and voice search, the Results screen and recent destinations.
import { screen } from '@testing-library/react-native';
import { getButtonLabels, openApp } from '../support/screenActions';

const FIRST_RESULT = "Central Library, 2 Market Square, 220 metres, 2 o'clock";
const SECOND_RESULT =
  "Central Library stop, Bus stop, Park Road, 240 metres, 3 o'clock";

async function searchByVoice(phoneState) {
  const app = await openApp({ phoneState });
  await app.pressButton('Voice search');
  await app.advanceTime(2000);
  return app;
}

describe('voice search', () => {
  test('lists matches with clock directions, and the screen reader reads the first', async () => {
    const app = await searchByVoice({ screenReader: 'voiceOver' });
    expect(getButtonLabels(/^Central Library/)).toEqual([
      FIRST_RESULT,
      SECOND_RESULT,
    ]);
    expect(app.getFocusedLabel()).toBe(FIRST_RESULT);
  });

  test("the app's voice stays silent when a screen reader reads the result", async () => {
    const app = await searchByVoice({ screenReader: 'talkBack' });
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test('speaks the first result when no screen reader is on', async () => {
    const app = await searchByVoice({ screenReader: 'none' });
    expect(app.getSpokenTexts()).toEqual([`2 places found. ${FIRST_RESULT}.`]);
  });

  test('says so when nothing was heard', async () => {
    const app = await searchByVoice({ microphoneText: '' });
    expect(app.getSpokenTexts()).toEqual([
      expect.stringMatching(/^Nothing was heard/),
    ]);
  });
});

describe('typed search', () => {
  test('an empty list says to try another name', async () => {
    const app = await openApp();
    await app.searchFor('zoo');
    expect(screen.getByText('No places found, try another name')).toBeVisible();
  });

  test.each([
    ['blank', '   ', /^Type or say a place/],
    ['overlong', 'a'.repeat(201), /at most 200 characters/],
  ])('%s text is refused without a request', async (_, text, message) => {
    const app = await openApp();
    await app.searchFor(text);
    expect(screen.getByText(message)).toBeVisible();
    expect(app.getRequests('/maps/geocode')).toEqual([]);
  });

  test('reports "No connection" when offline', async () => {
    const app = await openApp({ phoneState: { isOnline: false } });
    await app.searchFor('central library');
    expect(screen.getByText('No connection')).toBeVisible();
    expect(app.getFocusedLabel()).toMatch(/^No connection/);
  });

  test('runs again by itself when the connection returns', async () => {
    const app = await openApp({ phoneState: { isOnline: false } });
    await app.searchFor('central library');
    await app.setPhoneState({ isOnline: true });
    await app.advanceTime(1000);
    expect(getButtonLabels(/^Central Library/)).toHaveLength(2);
  });

  test('names the server as the fault, and can be tried again', async () => {
    const app = await openApp();
    app.backend.setFailureMode('unreachable');
    await app.searchFor('central library');
    expect(screen.getByText(/server is not responding/)).toBeVisible();
    app.backend.setFailureMode('none');
    await app.pressButton('Try again');
    expect(getButtonLabels(/^Central Library/)).toHaveLength(2);
  });

  test('goes ahead without a position when no fix arrives', async () => {
    const app = await openApp();
    app.walker.store.setState({ gps: 'Lost' });
    await app.advanceTime(12_000);
    await app.searchFor('pharmacy');
    await app.advanceTime(2000);
    expect(getButtonLabels(/^Riverside/)).toEqual([
      'Riverside Pharmacy, 31 Quay Lane',
    ]);
  });

  test('directions follow the walker when they turn round', async () => {
    const app = await openApp();
    await app.searchFor('central library');
    await app.applyChange(() => app.walker.setPose({ bearingDeg: 180 }));
    await app.advanceTime(2000);
    expect(getButtonLabels(/^Central Library, /)).toEqual([
      expect.stringMatching(/8 o'clock$/),
    ]);
  });
});

describe('recent destinations', () => {
  async function chooseResult(app, name) {
    await app.searchFor(name);
    await app.pressButton(new RegExp(`^${name}, `));
    await app.pressButton('Back');
    await app.pressButton('Back');
  }

  test('lists the last three chosen results, newest first', async () => {
    const app = await openApp();
    for (const name of [
      'Central Library',
      'Millstone Cafe',
      'The Ferryman',
      'Riverside Pharmacy',
    ])
      await chooseResult(app, name);
    expect(getButtonLabels(/, \d+ /)).toEqual([
      'Riverside Pharmacy, 31 Quay Lane',
      'The Ferryman, 17 Quay Lane',
      'Millstone Cafe, 28 Mill Street',
    ]);
  });

  test('after a restart, a walk to one starts in two activations', async () => {
    const firstRun = await openApp();
    await chooseResult(firstRun, 'Central Library');
    screen.unmount();
    const app = await openApp({ storedItems: firstRun.storedItems });
    await app.pressButton(/^Central Library/);
    await app.pressButton('Start');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });
});
