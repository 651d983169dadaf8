// Listens for a spoken search. It is hidden once the microphone has been refused.
import { useFocusEffect } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAppStore } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { useRuntime } from '../../hooks/useRuntime';
import { RADII } from '../../theme/tokens';

interface VoiceSearchButtonProps {
  onText: (text: string) => void;
  onProblem: (message: string) => void;
}

const PROBLEM_MESSAGES = {
  silence: 'Nothing was heard. Try again, or type the place.',
  denied: 'Voice search needs the microphone. You can type the place instead.',
  offline: 'No connection. Voice search needs one.',
  failed: 'Voice search did not work. Try again, or type the place.',
};

export function VoiceSearchButton({
  onText,
  onProblem,
}: VoiceSearchButtonProps): ReactElement | null {
  const { permissions, speech } = useRuntime();
  const palette = usePalette();
  const isDenied = useAppStore(
    'system',
    state => state.permissions.microphone === 'denied'
  );
  const [isListening, setIsListening] = useState(false);
  useFocusEffect(useCallback(() => speech.cancelRecognition, [speech]));

  async function listenForSearch(): Promise<void> {
    if (!(await permissions.ensurePermission('microphone'))) {
      onProblem(PROBLEM_MESSAGES.denied);
      return;
    }
    setIsListening(true);
    const result = await speech.recognizeSpeech();
    setIsListening(false);
    if (result.status === 'recognized') onText(result.text);
    else if (result.status !== 'cancelled')
      onProblem(PROBLEM_MESSAGES[result.status]);
  }

  if (isDenied) return null;
  // The label never changes: a screen reader would read it into the open microphone.
  return (
    <IconButton
      icon={isListening ? AudioLines : Mic}
      color={isListening ? 'onAction' : 'action'}
      label="Voice search"
      hint="Say a place after the vibration. Activate again to cancel"
      onPress={
        isListening ? speech.cancelRecognition : () => void listenForSearch()
      }
      style={[
        styles.button,
        { borderColor: palette.action },
        isListening && { backgroundColor: palette.action },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 60, borderRadius: RADII.l, borderWidth: 2 },
});
