import { FiberProvider } from 'its-fine';
import { useEffect, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useFeedback } from '../../stores/shell/feedback';
import { modalDismissed, modalShown, useOverlays } from '../../stores/shell/overlays';
import { AboveKeyboard } from './AboveKeyboard';
import { ToastBar } from './ToastBar';

function OpenOverlays() {
  const overlays = useOverlays(({ open }) => open);
  const toast = useFeedback((state) => state.toast);
  const top = overlays.at(-1);
  const isOpen = top !== undefined;
  useEffect(() => {
    // Android's dialog goes at once, and reports nothing.
    if (!isOpen && Platform.OS === 'android') modalDismissed();
  }, [isOpen]);
  return (
    <>
      {toast && !isOpen && <ToastBar toast={toast} />}
      <Modal
        visible={isOpen}
        onShow={modalShown}
        onDismiss={modalDismissed}
        transparent
        animationType="none"
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={top?.onClose}
        aria-label={top?.label}
      >
        <AboveKeyboard>
          <View className="flex-1">
            {overlays.map(({ id, content }) => (
              <View
                key={id}
                aria-hidden={id !== top?.id}
                {...{ inert: id !== top?.id }}
                className="absolute inset-0"
              >
                {content}
              </View>
            ))}
          </View>
        </AboveKeyboard>
        {toast && isOpen && <ToastBar toast={toast} isOverSheet />}
      </Modal>
    </>
  );
}

/**
 * Draws every sheet, dialog and toast of its children, in the app's only Modal. On iOS, two Modals
 * that go in one commit can leave the screen dead to touch.
 */
export const ModalHost = ({ children }: { children: ReactNode }) => (
  <FiberProvider>
    {children}
    <OpenOverlays />
  </FiberProvider>
);
