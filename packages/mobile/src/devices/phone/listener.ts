// Speech recognition, over @react-native-voice/voice.
import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { Devices } from '..';
import type { Listener, RecognitionResult } from '../audio';
import type { CancelTimer, Clock } from '../clock';
import { getSpeechLocale } from './speechLocale';

// iOS mutes haptics while recording, and a late callback of the previous session
// would tear down a new one.
const START_DELAY_MS = 200;
const END_OF_PHRASE_MS = 1500;
const MAX_RECORDING_MS = 10_000;
const FINAL_RESULT_TIMEOUT_MS = 2000;

type FailureStatus = Exclude<RecognitionResult['status'], 'recognized'>;

/** Keyed by the number that starts the message. 1110 is from iOS, the rest from Android. */
const STATUS_BY_ERROR_NUMBER: Record<string, FailureStatus | undefined> = {
  1: 'offline',
  2: 'offline',
  6: 'silence',
  7: 'silence',
  9: 'denied',
  1110: 'silence',
};

function toFailureStatus({ error }: SpeechErrorEvent): FailureStatus {
  const message = error?.message ?? '';
  // iOS reports a refused permission without a number.
  if (/denied|restricted|authorized/.test(message)) return 'denied';
  return STATUS_BY_ERROR_NUMBER[message.split('/')[0]] ?? 'failed';
}

/** Records one phrase. The returned function cancels the timers. */
function startRecording(
  clock: Clock,
  onResult: (result: RecognitionResult) => void
): CancelTimer {
  const timers = [clock.startTimeout(stopRecording, MAX_RECORDING_MS)];
  let cancelEndOfPhrase: CancelTimer | null = null;
  let text = '';

  function reportResult(statusWithoutText: FailureStatus): void {
    onResult(
      text ? { status: 'recognized', text } : { status: statusWithoutText }
    );
  }

  function stopRecording(): void {
    Voice.stop().catch(console.warn);
    timers.push(
      clock.startTimeout(() => reportResult('silence'), FINAL_RESULT_TIMEOUT_MS)
    );
  }

  /** Android sends the final text once. iOS sends partial text and detects no silence. */
  function handleResults({ value }: SpeechResultsEvent): void {
    const previousText = text;
    text = value?.at(0)?.trim() || previousText;
    if (Platform.OS === 'android') return reportResult('silence');
    if (text === previousText) return;
    cancelEndOfPhrase?.();
    cancelEndOfPhrase = clock.startTimeout(stopRecording, END_OF_PHRASE_MS);
    timers.push(cancelEndOfPhrase);
  }

  // start() captures the handlers, so they are assigned first.
  Voice.onSpeechResults = handleResults;
  Voice.onSpeechError = event => reportResult(toFailureStatus(event));
  Voice.onSpeechEnd = () => {
    // On Android the results are still to come.
    if (Platform.OS !== 'android') reportResult('silence');
  };
  Voice.start(getSpeechLocale(), {
    REQUEST_PERMISSIONS_AUTO: false,
  }).catch(() => reportResult('failed'));

  return () => timers.forEach(cancelTimer => cancelTimer());
}

export function createPhoneListener({
  clock,
  haptics,
}: Pick<Devices, 'clock' | 'haptics'>): Listener {
  let resolveResult: ((result: RecognitionResult) => void) | null = null;
  return {
    recognizeSpeech: async () => {
      // A spoken prompt would be transcribed.
      haptics.playPattern('listening');
      const timers: CancelTimer[] = [];
      const result = await new Promise<RecognitionResult>(resolve => {
        resolveResult = resolve;
        timers.push(
          clock.startTimeout(
            () => timers.push(startRecording(clock, resolve)),
            START_DELAY_MS
          )
        );
      });
      await Voice.destroy().catch(console.warn);
      timers.forEach(cancelTimer => cancelTimer());
      return result;
    },
    cancelRecognition: () => resolveResult?.({ status: 'cancelled' }),
  };
}
