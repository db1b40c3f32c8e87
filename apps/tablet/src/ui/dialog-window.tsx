import {
  createContext,
  createElement,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, type ModalProps } from 'react-native';

/** A layer above every modal. Only iOS has one. */
export const WindowOverlayContext = createContext<ComponentType<{ children: ReactNode }> | null>(null);

export const IsInsideModalContext = createContext(false);

/** Tells the enclosing modal whether a nested one covers it. */
const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** In a browser, hides the enclosing modal from screen readers, and returns the focus on closing. */
function useBrowserModalEffects(): void {
  const setIsParentCovered = useContext(SetIsCoveredContext);
  // react-native-web reads the focused element too late when a field in the modal has `autoFocus`.
  const [openingElement] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null,
  );
  useEffect(() => {
    if (openingElement === null) return undefined;
    setIsParentCovered?.(true);
    return () => {
      setIsParentCovered?.(false);
      openingElement.focus();
    };
  }, [openingElement, setIsParentCovered]);
}

/**
 * iOS freezes when a modal and a modal inside it close together, so there a nested dialog is an overlay.
 * The overlay would cover a share sheet or a picker: open those from the outer dialog.
 */
export function DialogWindow({ children, ...modalProps }: ModalProps): ReactNode {
  const isInsideModal = useContext(IsInsideModalContext);
  const windowOverlay = useContext(WindowOverlayContext);
  const isOverlay = isInsideModal && windowOverlay !== null;
  const [isCovered, setIsCovered] = useState(false);
  useBrowserModalEffects();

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
      aria-hidden={isCovered}
      {...modalProps}
    >
      <IsInsideModalContext value>
        <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
      </IsInsideModalContext>
    </Modal>
  );
}
