import type { SlotKey } from '@hlm/shared';
import { Box, Touchable } from '../kit';
import { LineHandle } from './board/LineHandle';
import { spokenSlot, tileOf, type Lineup } from './board/lineup';
import { SLOT_ROWS } from './board/rows';
import { Ghost, Tile } from './board/Tile';

interface SlotGridProps {
  lineup: Lineup;
  /** Makes every slot a button. */
  onPick?: (slot: SlotKey) => void;
  /** The slot that is being left. */
  from?: SlotKey;
}

/** All the lines without the rink: to read at a glance, or to pick a slot from. */
export function SlotGrid({ lineup, onPick, from }: SlotGridProps) {
  const cell = (slot: SlotKey) => {
    const tile = tileOf(lineup, lineup.slots[slot]);
    const label = spokenSlot(slot, tile.player);
    const face = slot === from ? <Ghost slot={slot} /> : <Tile {...tile} slot={slot} />;
    const classes = 'h-[52px] w-1/3 px-0.5';
    return onPick ? (
      <Touchable
        key={slot}
        aria-label={`Move to ${label}`}
        disabled={slot === from}
        onPress={() => onPick(slot)}
        className={classes}
      >
        {face}
      </Touchable>
    ) : (
      <Box key={slot} role="img" aria-label={label} className={classes}>
        {face}
      </Box>
    );
  };
  return (
    <Box className="gap-1">
      {SLOT_ROWS.map(({ label, slots }) => (
        <Box key={label} className="flex-row">
          <Box className="w-7">
            <LineHandle label={label} hasGrip={false} />
          </Box>
          <Box className="flex-1 flex-row">{slots.map(cell)}</Box>
        </Box>
      ))}
    </Box>
  );
}
