// VoiceOver and TalkBack, over AccessibilityInfo and the app's TalkBack module.
import { AccessibilityInfo, Platform } from 'react-native';
import type { ScreenReader, ScreenReaderKind } from '../audio';
import { NativeTalkBack } from './specs/NativeTalkBack';

interface Announcement {
  text: string;
  resolve: (wasSpoken: boolean) => void;
}

export function createPhoneScreenReader(): ScreenReader {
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
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
