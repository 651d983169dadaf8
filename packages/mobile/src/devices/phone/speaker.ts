// The app's own voice, over react-native-tts.
import { Platform, type EmitterSubscription } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import type { Speaker, UtteranceResult } from '../audio';
import type { Clock } from '../clock';
import { getSpeechLocale } from './speechLocale';

// An utterance that is stopped before it starts may produce no event.
const STOP_TIMEOUT_MS = 200;
const IOS_NORMAL_RATE = 0.5;
// Above its normal rate, the iOS scale is steeper. An estimate, to be tuned by ear.
const IOS_FAST_RATE_SLOPE = 1 / 6;

interface Utterance {
  result: Promise<UtteranceResult>;
  stopUtterance: () => void;
}

function toEngineRate(rate: number): number {
  if (Platform.OS === 'android') return rate;
  return rate <= 1
    ? rate * IOS_NORMAL_RATE
    : IOS_NORMAL_RATE + (rate - 1) * IOS_FAST_RATE_SLOPE;
}

async function configureEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setDucking(true);
  await Tts.setIgnoreSilentSwitch('ignore');
  // Always set: iOS gives this app an English locale even when its voice is not English.
  await Tts.setDefaultLanguage(getSpeechLocale());
}

function startUtterance(text: string, clock: Clock): Utterance {
  let resolveResult: (result: UtteranceResult) => void;
  const result = new Promise<UtteranceResult>(resolve => {
    resolveResult = resolve;
  });
  // TalkBack silences itself for the navigation stream, but not for music.
  const acceptedId = Tts.speak(text, {
    androidParams: { KEY_PARAM_STREAM: 'STREAM_MUSIC' },
  }).catch(() => resolveResult('refused'));

  function watchEnd(
    eventName: string,
    endResult: UtteranceResult
  ): EmitterSubscription {
    return Tts.addListener(eventName, ({ utteranceId }: TtsEvent) => {
      // The event can arrive before speak() has resolved with the id.
      void acceptedId.then(id => {
        if (id === utteranceId) resolveResult(endResult);
      });
    });
  }

  const subscriptions = [
    watchEnd('tts-finish', 'finished'),
    watchEnd('tts-cancel', 'interrupted'),
  ];
  // iOS has no error event, and logs an error when it is subscribed to.
  if (Platform.OS === 'android')
    subscriptions.push(watchEnd('tts-error', 'refused'));

  return {
    result: result.finally(() =>
      subscriptions.forEach(subscription => subscription.remove())
    ),
    stopUtterance: () => {
      Tts.stop(false).catch(console.warn);
      clock.startTimeout(() => resolveResult('interrupted'), STOP_TIMEOUT_MS);
    },
  };
}

export function createPhoneSpeaker(clock: Clock): Speaker {
  // After a failure speech is still attempted: only the English voice may be missing.
  const configuration = configureEngine().catch(console.warn);
  let utterance: Utterance | null = null;
  let stopCount = 0;

  function stopSpeaking(): void {
    stopCount += 1;
    utterance?.stopUtterance();
  }

  // A call, an alarm or Siri suspends an iOS utterance, which would resume with stale text.
  if (Platform.OS === 'ios') Tts.addListener('tts-pause', stopSpeaking);

  return {
    speakText: async (text, rate) => {
      const initialStopCount = stopCount;
      const wasStopped = (): boolean => stopCount !== initialStopCount;
      await configuration;
      // The end of the previous utterance releases the audio focus.
      await utterance?.result;
      await Tts.setDefaultRate(toEngineRate(rate), true).catch(console.warn);
      if (wasStopped()) return 'interrupted';
      utterance = startUtterance(text, clock);
      const result = await utterance.result;
      // iOS can report a stopped utterance as finished.
      return wasStopped() ? 'interrupted' : result;
    },
    stopSpeaking,
  };
}
