import {
  createContext,
  createElement,
  useContext,
  useLayoutEffect,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';

/** A layer above every modal. Only iOS has one. */
export const WindowOverlayContext = createContext<ComponentType<{ children: ReactNode }> | null>(null);

export const IsInsideModalContext = createContext(false);

/**
 * iOS freezes when a modal and a modal inside it close together, so there a nested dialog is an overlay.
 * The overlay would cover a share sheet or a picker: open those from the outer dialog.
 */
export function DialogWindow({ children, ...modalProps }: ModalProps): ReactNode {
  const isInsideModal = useContext(IsInsideModalContext);
  const windowOverlay = useContext(WindowOverlayContext);
  const isOverlay = isInsideModal && windowOverlay !== null;

  // Unlike a modal, an overlay leaves the focus in the field beneath it.
  useLayoutEffect(() => {
    if (isOverlay) Keyboard.dismiss();
  }, [isOverlay]);

  if (isOverlay) return createElement(windowOverlay, null, children);
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modalProps}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
