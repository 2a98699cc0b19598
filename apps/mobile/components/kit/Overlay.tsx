import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './primitives';

interface OverlayProps {
  label: string;
  centred: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the whole window, above the panel. */
  above?: ReactNode;
}

/** The scrim and panel under every sheet and dialog. */
export function Overlay({ label, centred, onClose, children, above }: OverlayProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // With no animation, iOS lets one overlay follow another at once.
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={label}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Box
          className={`flex-1 bg-black/70 ${centred ? 'items-center justify-center px-6 pb-4' : 'justify-end'}`}
          style={{ paddingTop: top + 16 }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <Box
            className={`shrink border-edge bg-card ${centred ? 'w-full max-w-[480px] rounded-xl border' : 'rounded-t-xl border-t'}`}
            style={{ paddingBottom: centred ? 0 : bottom }}
          >
            {children}
          </Box>
        </Box>
        {above}
      </KeyboardAvoidingView>
    </Modal>
  );
}
