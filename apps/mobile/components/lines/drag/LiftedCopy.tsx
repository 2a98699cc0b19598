import { spotsOfLine } from '@hlm/shared';
import { View } from 'react-native';
import { Box } from '../../kit';
import { LineLabel } from '../board/LineLabel';
import { faceOf, type Placement } from '../board/placement';
import { HANDLE_WIDTH } from '../board/rinkLayout';
import { Tile } from '../board/Tile';
import type { Lifted } from './pieces';

const SHADOW = '0 6px 16px rgba(0, 0, 0, 0.5)';
const PLAYER = { width: 88, height: 48 };
const LINE_TILE_WIDTH = 84;
const WIDEST_LINE = 320;

/** Its size, and the point of it that the finger holds: a player's middle, or a line's handle. */
export function shapeOf(lifted: Lifted) {
  const { width, height } = PLAYER;
  if (lifted.kind === 'player') return { width, height, x: width / 2, y: height / 2 };
  const tiles = spotsOfLine(lifted.line).length * LINE_TILE_WIDTH;
  return {
    width: HANDLE_WIDTH + Math.min(tiles, WIDEST_LINE),
    height,
    x: HANDLE_WIDTH / 2,
    y: height / 2,
  };
}

export function LiftedCopy({ lifted, placement }: { lifted: Lifted; placement: Placement }) {
  return (
    <View className="flex-1 flex-row rounded-md bg-card" style={{ boxShadow: SHADOW }}>
      {lifted.kind === 'player' ? (
        <Tile {...faceOf(placement, lifted.playerId)} isLifted />
      ) : (
        <>
          <Box style={{ width: HANDLE_WIDTH }}>
            <LineLabel label={lifted.line} isHandle />
          </Box>
          {spotsOfLine(lifted.line).map((spot) => (
            <Box key={spot} className="flex-1 pl-0.5">
              <Tile {...faceOf(placement, placement.spots[spot])} spot={spot} isLifted />
            </Box>
          ))}
        </>
      )}
    </View>
  );
}
