import { useContextBridge } from 'its-fine';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { OverlayId, removeOverlay, showOverlay } from '../../stores/shell/overlays';
import { Box } from './primitives';
import { useDragToClose } from './useDragToClose';

interface OverlayProps {
  label: string;
  centred: boolean;
  onClose: () => void;
  /** On a sheet that rises from the bottom, dragging this down closes it. */
  heading?: ReactNode;
  children: ReactNode;
}

const DIALOG_WIDTH = { width: '100%', maxWidth: 480 } as const;

function Panel({ centred, onClose, heading, children }: Omit<OverlayProps, 'label'>) {
  const { top, bottom } = useSafeAreaInsets();
  const close = useGuardedPress(onClose);
  const { offset, handle } = useDragToClose(onClose);
  return (
    <Box
      className={`relative flex-1 bg-black/70 ${centred ? 'items-center justify-center px-6 pb-4' : 'justify-end'}`}
      style={{ paddingTop: top + 16 }}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
      <Animated.View
        style={[
          { flexShrink: 1 },
          centred ? DIALOG_WIDTH : { transform: [{ translateY: offset }] },
        ]}
      >
        <Box
          className={`shrink border-edge bg-card ${centred ? 'rounded-xl border' : 'rounded-t-xl border-t'}`}
          style={{ paddingBottom: centred ? 0 : bottom }}
        >
          <View testID="sheet-handle" className="dragged web:select-none" {...(!centred && handle)}>
            {!centred && <Box className="mt-2 h-1 w-10 self-center rounded-full bg-edge" />}
            {heading}
          </View>
          {children}
        </Box>
      </Animated.View>
    </Box>
  );
}

/** The scrim and panel of a sheet or dialog. `ModalHost` draws it, with the contexts of this place. */
export function Overlay({ label, ...panel }: OverlayProps) {
  const id = useId();
  const Contexts = useContextBridge();
  useLayoutEffect(() => {
    const content = (
      <Contexts>
        <OverlayId value={id}>
          <Panel {...panel} />
        </OverlayId>
      </Contexts>
    );
    showOverlay({ id, label, content, onClose: panel.onClose });
  });
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}
