import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../kit';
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

/** A browser needn't draw the tiles that are scrolled out of view. */
const IN_FLOW = 'web:[content-visibility:auto]';

/** A button that can also be dragged. */
export function Draggable(props: Piece & PieceProps & ButtonProps) {
  const { kind, id, drag, scrollAxis, readOnly, label, style, isEmpty, children } = props;
  const piece = useMemo(() => ({ kind, id }) as Piece, [kind, id]);
  const isMovable = !readOnly && !isEmpty;
  const gesture = useMemo(() => {
    const race = dragGesture(piece, drag.hand, scrollAxis);
    for (const pan of race.toGestureArray()) pan.enabled(isMovable);
    return race;
  }, [piece, drag, scrollAxis, isMovable]);
  // A gesture that goes away with its piece never reports an end.
  useEffect(() => () => drag.abandon(id), [drag, id]);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Touchable
        testID={`${kind}-${id}`}
        aria-label={label}
        disabled={readOnly && isEmpty}
        onPress={() => drag.press(piece)}
        className={`${'top' in style ? 'absolute' : IN_FLOW} ${isMovable ? 'web:cursor-grab' : ''}`}
        style={style}
      >
        {children}
      </Touchable>
    </GestureDetector>
  );
}
