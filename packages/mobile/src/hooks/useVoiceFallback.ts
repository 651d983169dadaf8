// Speaks, when no screen reader is on, what one would read from the focused view.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from './useRuntime';

const SPEECH_KEY = 'voiceFallback';

export function useVoiceFallback(text: string | null): void {
  const { devices, speech } = useRuntime();
  const navigation = useNavigation();
  useEffect(() => {
    if (
      text === null ||
      devices.screenReader.getKind() !== 'none' ||
      !navigation.isFocused()
    )
      return;
    void speech.enqueueSpeech({
      text,
      priority: 'requested',
      key: SPEECH_KEY,
      isInterruptible: true,
    });
  }, [devices, navigation, speech, text]);
}
