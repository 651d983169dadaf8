// How the screens follow a walk that starts, is left, ends or is resumed.
import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { getButtonLabels, openApp } from '../support/screenActions';
import { StubRouteMap } from '../support/StubRouteMap';

const WHOLE_WALK_MS = 270_000;

let app;
const getDestinationName = () =>
  app.runtime.stores.guidance.getState().session?.place.name;

beforeEach(async () => {
  app = await openApp();
  await app.startGuidance();
  await app.advanceTime(20_000);
});

test('arrival is announced and returns to Navigate', async () => {
  await app.walkFor(WHOLE_WALK_MS);
  expect(app.getSpokenTexts().at(-1)).toMatch(/^You have arrived/);
  expect(screen.getByRole('header', { name: 'Where to?' })).toBeVisible();
});

test('arrival on another tab returns to Navigate too', async () => {
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.walkFor(WHOLE_WALK_MS);
  expect(screen.getByRole('header', { name: 'Where to?' })).toBeVisible();
});

test('after arrival, "Find the door" speaks the distance left', async () => {
  await app.walkFor(WHOLE_WALK_MS);
  const utteranceCount = app.getSpokenTexts().length;
  await app.pressButton(/^Find the door/);
  expect(app.getSpokenTexts().slice(utteranceCount)).toEqual([
    expect.stringMatching(/\d+ metres/),
  ]);
});

test('"Done" removes the offer to find the door', async () => {
  await app.walkFor(WHOLE_WALK_MS);
  await app.pressButton('Done');
  expect(getButtonLabels(/^Find the door/)).toEqual([]);
});

test('Stop ends the walk aloud and returns to Navigate', async () => {
  await app.pressButton('Stop');
  expect(app.getSpokenTexts().at(-1)).toBe('Guidance stopped.');
  expect(screen.getByRole('header', { name: 'Where to?' })).toBeVisible();
});

test('Stop on the notification closes the Guidance screen', async () => {
  await app.applyChange(() => app.phone.notificationActions.emit('stop'));
  expect(getButtonLabels('Repeat')).toEqual([]);
});

test('going back and changing tab keeps the walk, and says so', async () => {
  await app.pressButton('Back');
  await app.openTab('Explore');
  expect(app.getSpokenTexts().at(-1)).toBe('Guidance continues.');
  expect(getDestinationName()).toBe('Central Library');
});

test('Navigate offers the way back to a walk in progress', async () => {
  await app.pressButton('Back');
  await app.pressButton(/^Return to guidance/);
  expect(getButtonLabels('Repeat')).toEqual(['Repeat']);
});

test.each([
  [true, 'Riverside Pharmacy'],
  [false, 'Central Library'],
])(
  'starting another walk asks first; answering %s leads to %s',
  async (isConfirmed, expectedName) => {
    await app.pressButton('Back');
    await app.searchFor('pharmacy');
    await app.pressButton(/^Riverside/);
    await app.pressButton('Start');
    await app.answerDialog(isConfirmed);
    expect(getDestinationName()).toBe(expectedName);
    expect(getButtonLabels('Repeat')).toHaveLength(Number(isConfirmed));
  }
);

test('screens that are recreated during a walk open on Guidance', () => {
  screen.unmount();
  render(<App runtime={app.runtime} RouteMap={StubRouteMap} />);
  expect(getButtonLabels('Repeat')).toEqual(['Repeat']);
});

describe('after the app was killed during a walk', () => {
  beforeEach(async () => {
    screen.unmount();
    app = await openApp({
      storedItems: app.storedItems,
      phoneState: { isOnline: false },
    });
  });

  test('Resume opens Guidance, offline too', async () => {
    await app.pressButton(/^Resume/);
    expect(getButtonLabels('Repeat')).toEqual(['Repeat']);
  });

  test('"Discard walk" removes the offer', async () => {
    await app.pressButton('Discard walk');
    expect(getButtonLabels(/^Resume/)).toEqual([]);
  });
});
