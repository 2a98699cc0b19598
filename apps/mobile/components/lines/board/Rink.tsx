import { isSpare, lineTitle, type SpotKey } from '@hlm/shared';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Box, Touchable } from '../../kit';
import type { Piece } from '../drag/pieces';
import type { Frame } from './frames';
import { LineLabel } from './LineLabel';
import { Magnet } from './Magnet';
import { faceAt, spokenSpot, type Face, type Placement } from './placement';
import { RinkDrawing } from './RinkDrawing';
import type { PlacedFormation, RinkLayout } from './rinkLayout';
import { EmptyTile, Tile } from './Tile';

interface Pressing {
  readOnly: boolean;
  onPress: (piece: Piece) => void;
}

interface SpotProps extends Face, Pressing {
  spot: SpotKey;
  frame: Frame;
  discSize: number;
  isLeft: boolean;
}

function Spot(props: SpotProps) {
  const { spot, frame, discSize, isLeft, readOnly, onPress } = props;
  // Named one by one, so that the compiler redraws only the spots whose face has changed.
  const { player, name, isOffPosition, isOut } = props;
  const face = { player, name, isOffPosition, isOut };
  return (
    <Touchable
      testID={`slot-${spot}`}
      aria-label={spokenSpot(spot, face)}
      disabled={readOnly && !player}
      onPress={() => onPress({ kind: 'spot', spot })}
      className={isSpare(spot) ? 'absolute p-0.5' : 'absolute items-center justify-center'}
      style={frame}
    >
      {!isSpare(spot) ? (
        <Magnet {...face} spot={spot} discSize={discSize} isLeft={isLeft} />
      ) : isLeft ? (
        <EmptyTile isLeft />
      ) : (
        <Tile {...face} spot={spot} />
      )}
    </Touchable>
  );
}

function Handle({ formation, readOnly, onPress }: Pressing & { formation: PlacedFormation }) {
  const { label, line, handle, isOffIce } = formation;
  if (!line || readOnly)
    return (
      <Box className="absolute" style={handle}>
        <LineLabel label={label} isOnIce={!isOffIce} />
      </Box>
    );
  return (
    <Touchable
      testID={`line-${line}`}
      aria-label={`Move ${lineTitle(line)}`}
      onPress={() => onPress({ kind: 'line', line })}
      className="absolute"
      style={handle}
    >
      <LineLabel label={label} isOnIce isHandle />
    </Touchable>
  );
}

interface RinkProps extends Pressing {
  layout: RinkLayout;
  placement: Placement;
  /** The spots whose players are being dragged. */
  leftSpots: readonly SpotKey[];
  litSpots: readonly SpotKey[];
}

export function Rink({ layout, placement, leftSpots, litSpots, readOnly, onPress }: RinkProps) {
  const { formations, discSize } = layout;
  const lit = formations
    .flatMap(({ spots }) => spots)
    .filter(({ spot }) => litSpots.includes(spot));
  return (
    <>
      <RinkDrawing ice={layout.ice} rowHeight={layout.rowHeight} />
      {lit.map(({ spot, frame }) => (
        <View
          key={spot}
          testID={`lit-${spot}`}
          className="absolute rounded-lg border-2 border-purple bg-purple/40"
          style={frame}
        />
      ))}
      {formations.map((formation) => (
        <Fragment key={formation.label}>
          <Handle formation={formation} readOnly={readOnly} onPress={onPress} />
          {formation.spots.map(({ spot, frame }) => (
            <Spot
              key={spot}
              {...faceAt(placement, spot)}
              spot={spot}
              frame={frame}
              discSize={discSize}
              isLeft={leftSpots.includes(spot)}
              readOnly={readOnly}
              onPress={onPress}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
