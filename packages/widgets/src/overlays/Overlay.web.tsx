import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

/** In a browser, Modal keeps the keyboard's focus inside and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
