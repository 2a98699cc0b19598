import { useContextBridge } from 'its-fine';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { removeOverlay, showOverlay } from '../../stores/overlays';
import { Box } from './primitives';

interface OverlayProps {
  label: string;
  centred: boolean;
  onClose: () => void;
  children: ReactNode;
}

function Panel({ centred, onClose, children }: Omit<OverlayProps, 'label'>) {
  const { top, bottom } = useSafeAreaInsets();
  const close = useGuardedPress(onClose);
  return (
    <Box
      className={`flex-1 bg-black/70 ${centred ? 'items-center justify-center px-6 pb-4' : 'justify-end'}`}
      style={{ paddingTop: top + 16 }}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
      <Box
        className={`shrink border-edge bg-card ${centred ? 'w-full max-w-[480px] rounded-xl border' : 'rounded-t-xl border-t'}`}
        style={{ paddingBottom: centred ? 0 : bottom }}
      >
        {children}
      </Box>
    </Box>
  );
}

/** The scrim and panel of a sheet or dialog. `ModalHost` draws it, with the contexts of this place. */
export function Overlay({ label, centred, onClose, children }: OverlayProps) {
  const id = useId();
  const Contexts = useContextBridge();
  useLayoutEffect(() => {
    const content = (
      <Contexts>
        <Panel centred={centred} onClose={onClose}>
          {children}
        </Panel>
      </Contexts>
    );
    showOverlay({ id, label, content, onClose });
  });
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}
