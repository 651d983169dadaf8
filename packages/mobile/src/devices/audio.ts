// Speech output, speech input and the system screen reader.
import type { HostInstance } from 'react-native';

/** 'refused': nothing was played, as during a phone call. */
export type UtteranceResult = 'finished' | 'interrupted' | 'refused';

export interface Speaker {
  /** Ducks other audio. One utterance at a time. A faulty engine may never settle. */
  speakText: (text: string, rate: number) => Promise<UtteranceResult>;
  stopSpeaking: () => void;
}

export type RecognitionResult =
  | { status: 'recognized'; text: string }
  | { status: 'silence' | 'cancelled' | 'denied' | 'offline' | 'failed' };

export interface Listener {
  /** Records one phrase. Settles once the microphone is released. */
  recognizeSpeech: () => Promise<RecognitionResult>;
  cancelRecognition: () => void;
}

export type ScreenReaderKind = 'none' | 'voiceOver' | 'talkBack';

export interface ScreenReader {
  getKind: () => ScreenReaderKind;
  /** Whether TalkBack is speaking. VoiceOver does not expose this. */
  isSpeaking: () => Promise<boolean>;
  /** Queues behind VoiceOver's speech. Resolves true once spoken; may never settle. */
  announceText: (text: string) => Promise<boolean>;
  moveFocus: (view: HostInstance) => void;
}
