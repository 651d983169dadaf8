// The main button of each list: Save where I am, and Clear History.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTransition, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useForegroundSensors } from '../../hooks/useForegroundSensors';
import { useRuntime } from '../../hooks/useRuntime';
import { useConfirmedDeletion } from './useConfirmedDeletion';

interface ClearHistoryButtonProps {
  onCleared: () => void;
}

export function SavePositionButton(): ReactElement {
  const { places } = useRuntime();
  const [isSaving, startSaving] = useTransition();
  // A receiver's first fix is its least accurate, so it starts before the press.
  useForegroundSensors();
  return (
    <Button
      label="Save where I am"
      hint="Adds the exact spot where you are standing to My Places"
      variant="secondary"
      icon={LocateFixed}
      isBusy={isSaving}
      onPress={() => startSaving(places.saveCurrentPosition)}
    />
  );
}

export function ClearHistoryButton({
  onCleared,
}: ClearHistoryButtonProps): ReactElement {
  const { places } = useRuntime();
  const confirmClearing = useConfirmedDeletion(
    {
      title: 'Clear your history?',
      message:
        'Every past destination will be removed on all your phones. Your saved places stay.',
      confirmLabel: 'Clear History',
    },
    () => {
      places.clearHistory();
      onCleared();
    }
  );
  return (
    <Button
      label="Clear History"
      hint="Asks first, then removes every past destination"
      variant="danger"
      onPress={confirmClearing}
    />
  );
}
