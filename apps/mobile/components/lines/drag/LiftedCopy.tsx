import { LINE_SLOTS } from '@hlm/shared';
import { View } from 'react-native';
import { LineHandle } from '../board/LineHandle';
import { tileOf, type Lineup } from '../board/lineup';
import { Tile } from '../board/Tile';
import { Box } from '../../kit';
import type { Lifted } from './pieces';

const SHADOW = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.6)' };

export function LiftedCopy({ lifted, lineup }: { lifted: Lifted; lineup: Lineup }) {
  return (
    <View className="flex-1 flex-row rounded-md bg-card" style={SHADOW}>
      {lifted.kind === 'player' ? (
        <Tile {...tileOf(lineup, lifted.id)} isLifted />
      ) : (
        <>
          <Box className="w-11">
            <LineHandle label={lifted.id} hasGrip />
          </Box>
          <Box className="flex-1 flex-row gap-1.5">
            {LINE_SLOTS[lifted.id].map((slot) => (
              <Box key={slot} className="flex-1">
                <Tile {...tileOf(lineup, lineup.slots[slot])} slot={slot} isLifted />
              </Box>
            ))}
          </Box>
        </>
      )}
    </View>
  );
}
