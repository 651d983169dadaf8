// A cue counts only once it has been spoken.
import { RIGHT_TURN_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

const BUSY_TALKBACK = {
  screenReader: 'talkBack',
  isScreenReaderSpeaking: true,
};

test('a cue that expired behind the screen reader is made afresh, with the true distance', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.walkTo(0, 45);
  walk.store.setState(BUSY_TALKBACK);
  await walk.walkTo(0, 60);
  walk.store.setState({ isScreenReaderSpeaking: false });
  await walk.standFor(10);
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(/^In 40 metres/),
  ]);
});

test('a cue that an obstacle alert cut off is said again', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.jumpTo(0, 100);
  void walk.speech.enqueueSpeech({
    text: 'Object ahead.',
    priority: 'obstacle',
  });
  await walk.standFor(10);
  expect(walk.store.getState().utterances).toMatchObject([
    { result: 'interrupted' },
    { text: 'Object ahead.' },
    { text: expect.stringMatching(/^Now turn right/), result: 'finished' },
  ]);
});

test('a cue cuts off a place announcement', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  void walk.speech.enqueueSpeech({
    text: 'Millstone Cafe, 20 metres, north.',
    priority: 'place',
  });
  await walk.standFor(1);
  await walk.jumpTo(0, 50);
  expect(walk.store.getState().utterances).toMatchObject([
    { result: 'interrupted' },
    { text: expect.stringMatching(/^In 50 metres/) },
  ]);
});

test('a waiting cue is dropped when the GPS fails before its turn', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  walk.store.setState(BUSY_TALKBACK);
  await walk.jumpTo(0, 100);
  walk.store.setState({ isScreenReaderSpeaking: false });
  await walk.standFor(10, { accuracyM: 80 });
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(/^Location uncertain/),
  ]);
});

test('a speech engine that never reports back gets each cue once', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  const speakText = jest.fn(() => new Promise(() => {}));
  walk.devices.speaker.speakText = speakText;
  await walk.walkTo(0, 100);
  await walk.standFor(30);
  expect(speakText.mock.calls.map(([text]) => text.slice(0, 5))).toEqual([
    'In 50',
    'In 15',
    'Now t',
  ]);
});

describe('during a phone call', () => {
  async function startWalkInCall() {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.store.setState({ isInCall: true });
    return walk;
  }

  test('the haptic does not wait, and plays once', async () => {
    const walk = await startWalkInCall();
    await walk.walkTo(0, 100);
    await walk.standFor(10);
    expect(walk.getHapticPatterns()).toEqual(['right']);
  });

  test('only the current instruction is said when the call ends', async () => {
    const walk = await startWalkInCall();
    await walk.walkTo(0, 90);
    walk.store.setState({ isInCall: false });
    await walk.standFor(10);
    expect(walk.getSpokenTexts()).toEqual([
      "In 10 metres, turn right, 3 o'clock, on Street 1.",
    ]);
  });

  test('a missed cue is made afresh between the two thresholds too', async () => {
    const walk = await startWalkInCall();
    await walk.walkTo(0, 75);
    walk.store.setState({ isInCall: false });
    await walk.standFor(10);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringMatching(/^In 25 metres/),
    ]);
  });

  test('a turn that was passed is reported, not commanded', async () => {
    const walk = await startWalkInCall();
    await walk.walkTo(0, 100);
    await walk.walkTo(30, 100);
    walk.store.setState({ isInCall: false });
    await walk.standFor(10);
    expect(walk.getSpokenTexts()).toEqual([
      'Meanwhile the route turned right on Street 1.',
      expect.stringMatching(/^Next, in 170 metres/),
    ]);
  });
});
