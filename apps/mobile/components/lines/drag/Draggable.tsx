import { memo, useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { Box, Touchable } from '../../kit';
import type { Axis, Frame, Size } from '../board/layout';
import { dragGesture } from './gesture';
import type { Piece } from './pieces';
import type { DragControls } from './useDrag';

export interface PieceProps {
  drag: DragControls;
  /** The way that the piece's part of the board scrolls, if it does. */
  scrollAxis: Axis | undefined;
  readOnly: boolean;
}

interface ButtonProps {
  label: string;
  /** A frame places it. A size alone lets it flow. */
  style: Frame | Size;
  isEmpty?: boolean;
  children: ReactNode;
}

type GripProps = Omit<PieceProps, 'readOnly'> & { piece: Piece };

/** Covers a piece and takes its drags. */
const Grip = memo(function Grip({ piece, drag, scrollAxis }: GripProps) {
  const gesture = useMemo(
    () => dragGesture(piece, drag.hand, scrollAxis),
    [piece, drag, scrollAxis],
  );
  // A gesture that goes away never reports an end.
  useEffect(() => () => drag.abandon(piece.id), [drag, piece]);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Box className="absolute inset-0 web:cursor-grab" />
    </GestureDetector>
  );
});

/** A button that can also be dragged. */
export function Draggable(props: Piece & PieceProps & ButtonProps) {
  const { kind, id, drag, scrollAxis, readOnly, label, style, isEmpty, children } = props;
  const piece = useMemo(() => ({ kind, id }) as Piece, [kind, id]);
  // Gestures are slow to mount, so they come and go a frame after what they cover.
  const isMovable = useDeferredValue(!readOnly && !isEmpty, false);
  return (
    <Touchable
      holdsGesture
      testID={`${kind}-${id}`}
      aria-label={label}
      disabled={readOnly && isEmpty}
      onPress={() => drag.press(piece)}
      className={'top' in style ? 'absolute' : ''}
      style={style}
    >
      {children}
      {isMovable && <Grip piece={piece} drag={drag} scrollAxis={scrollAxis} />}
    </Touchable>
  );
}
