// Reads a list aloud, one item at a time. Pressing again or leaving the screen stops it.
import { useFocusEffect } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useId, useState, type ReactElement } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { Button } from './Button';

interface ReadAloudButtonProps {
  label: string;
  hint: string;
  getTexts: () => string[];
}

export function ReadAloudButton({
  label,
  hint,
  getTexts,
}: ReadAloudButtonProps): ReactElement {
  const { speech } = useRuntime();
  const key = useId();
  const [isReading, setIsReading] = useState(false);
  const stopReading = useCallback(
    () => speech.cancelSpeech(key),
    [key, speech]
  );
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  async function readTexts(): Promise<void> {
    setIsReading(true);
    await speech.enqueueSequence({ texts: getTexts(), key });
    setIsReading(false);
  }

  return isReading ? (
    <Button
      variant="secondary"
      icon={Square}
      label="Stop reading"
      hint="Stops the voice"
      onPress={stopReading}
    />
  ) : (
    <Button
      variant="secondary"
      icon={Volume2}
      label={label}
      hint={hint}
      onPress={() => void readTexts()}
    />
  );
}
