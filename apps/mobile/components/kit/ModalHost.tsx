import { FiberProvider } from 'its-fine';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useFeedback } from '../../stores/shell/feedback';
import { useOverlays } from '../../stores/shell/overlays';
import { AboveKeyboard } from './AboveKeyboard';
import { ToastBar } from './ToastBar';

function OpenOverlays() {
  const overlays = useOverlays(({ open }) => open);
  const toast = useFeedback((state) => state.toast);
  const top = overlays.at(-1);
  if (!top) return toast && <ToastBar toast={toast} />;
  return (
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={top.onClose}
      aria-label={top.label}
    >
      <AboveKeyboard>
        <View className="flex-1">
          {overlays.map(({ id, content }) => (
            <View
              key={id}
              aria-hidden={id !== top.id}
              {...{ inert: id !== top.id }}
              className="absolute inset-0"
            >
              {content}
            </View>
          ))}
        </View>
      </AboveKeyboard>
      {toast && <ToastBar toast={toast} isOverSheet />}
    </Modal>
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
