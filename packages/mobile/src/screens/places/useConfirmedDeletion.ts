// Asks before something is deleted.
import type { Confirmation } from '../../devices/system';
import { useRuntime } from '../../hooks/useRuntime';

type Question = Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>;

/** Returns a press handler that calls `onConfirm` if the user agrees to `question`. */
export function useConfirmedDeletion(
  question: Question,
  onConfirm: () => void
): () => void {
  const { dialogs } = useRuntime().devices;
  return () => {
    void dialogs
      .confirmAction({
        ...question,
        cancelLabel: 'Cancel',
        isDestructive: true,
      })
      .then(isConfirmed => {
        if (isConfirmed) onConfirm();
      });
  };
}
