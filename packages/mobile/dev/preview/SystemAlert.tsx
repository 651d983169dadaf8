// Stands in for the operating system's modal alert.
import { useEffect, useId, useRef, type ReactElement } from 'react';
import type { PhoneState } from '../devices/phoneState';

type SystemAlertProps = NonNullable<PhoneState['dialog']>;

export function SystemAlert({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive,
  answer,
}: SystemAlertProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const messageId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      role="alertdialog"
      aria-modal
      aria-label={title}
      aria-describedby={messageId}
      onClose={event => answer(event.currentTarget.returnValue === 'confirm')}
    >
      <h2>{title}</h2>
      <p id={messageId}>{message}</p>
      <form method="dialog">
        <button value="cancel" aria-description="Changes nothing">
          {cancelLabel}
        </button>
        <button
          value="confirm"
          aria-description="Confirms"
          data-destructive={isDestructive}
        >
          {confirmLabel}
        </button>
      </form>
    </dialog>
  );
}
