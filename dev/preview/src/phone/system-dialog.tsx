import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { FakePhone } from '../../../fake-device/fake-phone';
import { useStore } from '../use-store';

export function SystemDialog({ phone }: { phone: FakePhone }): ReactElement | null {
  const confirmation = useStore(phone.activity, (activity) => activity.confirmation);
  if (confirmation === null) return null;
  const { title, message, cancelLabel, confirmLabel, isDestructive } = confirmation;
  const { pressDialogButton } = phone.controls;

  // An open bottom sheet hides #root from assistive technology and closes on any outside pointer event.
  return createPortal(
    <dialog
      className="system-dialog"
      role="alertdialog"
      aria-label={title}
      ref={(dialog) => dialog?.showModal()}
      onPointerDown={(event) => event.stopPropagation()}
      onCancel={() => pressDialogButton(cancelLabel)}
    >
      <h2>{title}</h2>
      <p>{message}</p>
      <div>
        <button onClick={() => pressDialogButton(cancelLabel)}>{cancelLabel}</button>
        <button data-destructive={isDestructive} onClick={() => pressDialogButton(confirmLabel)}>
          {confirmLabel}
        </button>
      </div>
    </dialog>,
    document.body,
  );
}
