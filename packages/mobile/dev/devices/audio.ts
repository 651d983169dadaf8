// Simulated speech output, speech input and screen reader. Speech takes
// simulated time, so queueing and interruption behave as on a phone.
import type { HostInstance } from 'react-native';
import type {
  Listener,
  RecognitionResult,
  ScreenReader,
  Speaker,
  UtteranceResult,
} from '../../src/devices/audio';
import type { Clock } from '../../src/devices/clock';
import { createWatcher, type PhoneStore, type Utterance } from './phoneState';

// About 180 words a minute, the default of both platforms' voices.
const MS_PER_WORD = 333;
const RECOGNITION_DURATION_MS = 1000;

type EndUtterance = (result: UtteranceResult) => void;

/** Logs and times an utterance. The returned function ends it early. */
function playUtterance(
  store: PhoneStore,
  clock: Clock,
  speech: Pick<Utterance, 'text' | 'channel' | 'rate'>,
  onEnd: EndUtterance
): EndUtterance {
  const utterance = { ...speech, startMs: clock.getTimeMs(), result: null };
  store.setState(({ utterances }) => ({
    utterances: [...utterances, utterance],
  }));
  const durationMs =
    (speech.text.split(' ').length * MS_PER_WORD) / speech.rate;
  const cancelTimer = clock.startTimeout(
    () => endUtterance('finished'),
    durationMs
  );

  function endUtterance(result: UtteranceResult): void {
    cancelTimer();
    store.setState(({ utterances }) => ({
      utterances: utterances.map(entry =>
        entry === utterance ? { ...entry, result } : entry
      ),
    }));
    onEnd(result);
  }
  return endUtterance;
}

export function createSimulatedSpeaker(
  store: PhoneStore,
  clock: Clock
): Speaker {
  let endCurrentUtterance: EndUtterance | null = null;

  function stopSpeaking(): void {
    endCurrentUtterance?.('interrupted');
  }

  const watchCall = createWatcher(store, state => state.isInCall);
  watchCall(stopSpeaking);

  return {
    stopSpeaking,
    speakText: (text, rate) => {
      if (store.getState().isInCall) return Promise.resolve('refused');
      stopSpeaking();
      return new Promise(resolve => {
        endCurrentUtterance = playUtterance(
          store,
          clock,
          { text, rate, channel: 'voice' },
          result => {
            endCurrentUtterance = null;
            resolve(result);
          }
        );
      });
    },
  };
}

export function createSimulatedListener(
  store: PhoneStore,
  clock: Clock
): Listener {
  let endRecognition: ((result: RecognitionResult) => void) | null = null;

  function deliverText(): void {
    const text = store.getState().microphoneText;
    endRecognition?.(
      text ? { status: 'recognized', text } : { status: 'silence' }
    );
  }

  return {
    cancelRecognition: () => endRecognition?.({ status: 'cancelled' }),
    recognizeSpeech: () => {
      if (store.getState().permissions.microphone !== 'granted') {
        return Promise.resolve({ status: 'denied' });
      }
      store.setState({ isListening: true });
      const cancelTimer = clock.startTimeout(
        deliverText,
        RECOGNITION_DURATION_MS
      );
      return new Promise(resolve => {
        endRecognition = result => {
          endRecognition = null;
          cancelTimer();
          store.setState({ isListening: false });
          resolve(result);
        };
      });
    },
  };
}

export function createSimulatedScreenReader(
  store: PhoneStore,
  clock: Clock,
  moveFocus: (view: HostInstance) => void
): ScreenReader {
  let endAnnouncement: EndUtterance | null = null;

  // iOS drops the announcement of an app that leaves the screen.
  const watchPocket = createWatcher(store, state => state.isInPocket);
  watchPocket(() => endAnnouncement?.('interrupted'));

  return {
    moveFocus,
    getKind: () => store.getState().screenReader,
    isSpeaking: () => {
      const { screenReader, isScreenReaderSpeaking } = store.getState();
      return Promise.resolve(
        screenReader === 'talkBack' && isScreenReaderSpeaking
      );
    },
    announceText: text =>
      new Promise(resolve => {
        endAnnouncement = playUtterance(
          store,
          clock,
          { text, rate: 1, channel: 'screenReader' },
          result => {
            endAnnouncement = null;
            resolve(result === 'finished');
          }
        );
      }),
  };
}
