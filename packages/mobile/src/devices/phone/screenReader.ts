// VoiceOver and TalkBack, over AccessibilityInfo and the app's TalkBack module.
import { AccessibilityInfo, Platform } from 'react-native';
import type { ScreenReader, ScreenReaderKind } from '../audio';
import type { Clock } from '../clock';
import { NativeTalkBack } from './specs/NativeTalkBack';

// Lets VoiceOver's own event come first, or it would be matched to a retry of the same text.
const FINISH_EVENT_TIMEOUT_MS = 500;

interface Announcement {
  text: string;
  resolve: (wasSpoken: boolean) => void;
}

export function createPhoneScreenReader(clock: Clock): ScreenReader {
  const platformKind = Platform.OS === 'android' ? 'talkBack' : 'voiceOver';
  let kind: ScreenReaderKind = 'none';
  let latestAnnouncement: Announcement | null = null;

  function setEnabled(isEnabled: boolean): void {
    kind = isEnabled ? platformKind : 'none';
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, console.warn);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  AccessibilityInfo.addEventListener(
    'announcementFinished',
    ({ announcement, success }) => {
      if (announcement === latestAnnouncement?.text)
        latestAnnouncement.resolve(success);
    }
  );

  return {
    getKind: () => kind,
    isSpeaking: () => NativeTalkBack?.isSpeaking() ?? Promise.resolve(false),
    announceText: text =>
      new Promise(resolve => {
        latestAnnouncement = { text, resolve };
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        });
      }),
    moveFocus: view => {
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
      // The move discards an unfinished announcement, sometimes without an event.
      if (!latestAnnouncement) return;
      const { resolve } = latestAnnouncement;
      clock.startTimeout(() => resolve(false), FINISH_EVENT_TIMEOUT_MS);
    },
  };
}
