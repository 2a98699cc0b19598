import { slotMark, type SpotKey } from '@hlm/shared';
import { Box, Touchable } from '../kit';
import { LineLabel } from './board/LineLabel';
import { formationsInUse, type Formation } from './board/pages';
import { faceAt, spokenSpot, type Placement } from './board/placement';
import { EmptyTile, Tile } from './board/Tile';

interface SlotGridProps {
  placement: Placement;
  /** By default, the lines and the units that are in use. */
  formations?: readonly Formation[];
  /** Makes every spot a button. */
  onPick?: (spot: SpotKey) => void;
  /** The spot that is being left. */
  from?: SpotKey;
}

/** Lines and units without the ice: to read at a glance, or to pick a spot from. */
export function SlotGrid({ placement, formations, onPick, from }: SlotGridProps) {
  const cell = (spot: SpotKey) => {
    const face = faceAt(placement, spot);
    const label = spokenSpot(spot, face);
    const tile =
      spot === from ? <EmptyTile label={slotMark(spot)} isLeft /> : <Tile {...face} spot={spot} />;
    const classes = 'h-12 w-1/3 px-0.5';
    return onPick ? (
      <Touchable
        key={spot}
        aria-label={`Move to ${label}`}
        disabled={spot === from}
        onPress={() => onPick(spot)}
        className={classes}
      >
        {tile}
      </Touchable>
    ) : (
      <Box key={spot} role="img" aria-label={label} className={classes}>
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
    </Box>
  );
}
