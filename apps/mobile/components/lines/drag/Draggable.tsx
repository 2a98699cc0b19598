import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../kit';
import type { Axis } from '../board/layout';
import { dragGesture } from './gesture';
import type { Piece } from './pieces';
import type { DragControls } from './useDrag';

export interface PieceProps {
  drag: DragControls;
  /** The way that the piece's part of the board scrolls, if it does. */
  scrollAxis: Axis | undefined;
  readOnly: boolean;
}

type DraggableProps = Piece &
  PieceProps & { label: string; isEmpty?: boolean; children: ReactNode };

/** A button that can also be dragged. It fills its parent. */
export function Draggable(props: DraggableProps) {
  const { kind, id, drag, scrollAxis, readOnly, label, isEmpty, children } = props;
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
      <View collapsable={false} className="flex-1">
        <Touchable
          testID={`${kind}-${id}`}
          aria-label={label}
          disabled={readOnly && isEmpty}
          onPress={() => drag.press(piece)}
          className={`flex-1 ${isMovable ? 'web:cursor-grab' : ''}`}
        >
          {/* A touch stays with the button when its content is redrawn mid-drag. */}
          <View pointerEvents="none" className="flex-1">
            {children}
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}
