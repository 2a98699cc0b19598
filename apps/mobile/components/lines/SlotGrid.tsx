import { numberAndName, slotMark, type SpotKey } from '@hlm/shared';
import { Box, Text, Touchable } from '../kit';
import { LineLabel } from './board/LineLabel';
import { formationsInUse, type Formation } from './board/pages';
import { faceAt, faceOf, spokenSpot, type Placement } from './board/placement';
import { EmptyTile, Tile } from './board/Tile';

const CELL = 'h-12 w-1/3 px-0.5';

interface SlotGridProps {
  placement: Placement;
  /** By default, the lines and the units that are in use. */
  formations?: readonly Formation[];
  /** Listed under the lines. */
  spareIds?: readonly string[];
  /** Makes every spot a button. */
  onPick?: (spot: SpotKey) => void;
  /** The spot that is being left. */
  from?: SpotKey;
}

/** Lines and units without the ice: to read at a glance, or to pick a spot from. */
export function SlotGrid({ placement, formations, spareIds = [], onPick, from }: SlotGridProps) {
  const spares = spareIds.map((id) => faceOf(placement, id)).filter(({ player }) => player);
  const cell = (spot: SpotKey) => {
    const face = faceAt(placement, spot);
    const label = spokenSpot(spot, face);
    const tile =
      spot === from ? <EmptyTile label={slotMark(spot)} isLeft /> : <Tile {...face} spot={spot} />;
    return onPick ? (
      <Touchable
        key={spot}
        aria-label={`Move to ${label}`}
        disabled={spot === from}
        onPress={() => onPick(spot)}
        className={CELL}
      >
        {tile}
      </Touchable>
    ) : (
      <Box key={spot} role="img" aria-label={label} className={CELL}>
        {tile}
      </Box>
    );
  };
  return (
    <Box className="gap-1">
      {(formations ?? formationsInUse(placement.spots)).map(({ label, rows }) => (
        <Box key={label} className="flex-row">
          <Box className="w-8">
            <LineLabel label={label} />
          </Box>
          <Box className="flex-1 gap-1">
            {rows.map((row) => (
              <Box key={row[0]} className="flex-row">
                {row.map(cell)}
              </Box>
            ))}
          </Box>
        </Box>
      ))}
      {spares.length > 0 && (
        <>
          <Text variant="detail" tone="soft" className="pt-1 font-bold">
            Spares
          </Text>
          <Box className="flex-row flex-wrap gap-y-1 pl-8">
            {spares.map((face) => (
              <Box
                key={face.player?.id}
                role="img"
                aria-label={`Spare: ${numberAndName(face.player)}`}
                className={CELL}
              >
                <Tile {...face} />
              </Box>
            ))}
          </Box>
        </>
      )}
    </Box>
  );
}
