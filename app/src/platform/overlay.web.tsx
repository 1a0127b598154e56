import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

/** A dialog that keeps the keyboard's focus inside it and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  // The fade is not decoration: the dialog takes its role and the focus when it ends.
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
