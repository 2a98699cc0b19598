import { numberAndName, shortName, spotOfPlayer, type Player } from '@hlm/shared';
import { Box, Touchable } from '../../kit';
import type { Piece } from '../drag/pieces';
import { fillsColumns, type DrawerLayout } from './drawerLayout';
import type { Size } from './frames';
import { spotsOnPage, type RinkPage } from './pages';
import { withoutSlotTitle, type Placement } from './placement';
import { EmptyTile, Tile } from './Tile';

interface DrawerTileProps {
  player: Player;
  roster: readonly Player[];
  isOut: boolean;
  /** What the drawer's players are, such as "Unassigned". */
  role: string;
  size: Size;
  isLeft: boolean;
  isPlaced: boolean;
  onPress: (piece: Piece) => void;
}

function DrawerTile({
  player,
  roster,
  isOut,
  role,
  size,
  isLeft,
  isPlaced,
  onPress,
}: DrawerTileProps) {
  // Here, it is worked out again only when the roster changes, and not at every drop.
  const name = shortName(player, roster);
  const standing = isPlaced ? 'In a unit' : role;
  return (
    <Touchable
      testID={`spare-${player.id}`}
      aria-label={`${standing}: ${numberAndName(player)}, ${player.position}${isOut ? ', out' : ''}`}
      onPress={() => onPress({ kind: 'drawer', playerId: player.id })}
      style={size}
    >
      {isLeft ? (
        <EmptyTile isLeft />
      ) : (
        <Tile player={player} name={name} isOut={isOut} isPlaced={isPlaced} />
      )}
    </Touchable>
  );
}

interface DrawerTilesProps {
  layout: DrawerLayout;
  page: RinkPage;
  players: readonly Player[];
  placement: Placement;
  /** The player whose tile is being dragged. */
  leftId: string | undefined;
  onPress: (piece: Piece) => void;
}

/** They flow into the frames of `drawerTileFrame`, so that one leaving redraws none of the rest. */
export function DrawerTiles({
  layout,
  page,
  players,
  placement,
  leftId,
  onPress,
}: DrawerTilesProps) {
  const direction = fillsColumns(layout, players.length) ? 'flex-col' : 'flex-row';
  const onPage = spotsOnPage(page);
  return (
    <Box className={`flex-1 flex-wrap content-start gap-1.5 pl-3 ${direction}`}>
      {players.map((player) => (
        <DrawerTile
          key={player.id}
          player={player}
          roster={placement.roster}
          isOut={placement.outIds.includes(player.id)}
          role={page === 'lines' ? withoutSlotTitle(placement) : 'Skater'}
          size={layout.tile}
          isLeft={player.id === leftId}
          isPlaced={page !== 'lines' && !!spotOfPlayer(placement.spots, player.id, onPage)}
          onPress={onPress}
        />
      ))}
    </Box>
  );
}
