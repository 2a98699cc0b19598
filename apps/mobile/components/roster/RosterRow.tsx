import { numberAndName, playerName, statsLine, type Player } from '@hlm/shared';
import { memo, type ReactNode } from 'react';
import { JerseyCircle, PositionChip, Row } from '../kit';
import { CardSlice, type SlicePlace } from './CardSlice';
import { RestoreButton } from './RestoreButton';
import { SwipeToArchive } from './SwipeToArchive';

interface RosterRowProps extends SlicePlace {
  player: Player;
  mayEdit: boolean;
  onOpen: (playerId: string) => void;
}

export const RosterRow = memo(function RosterRow({
  player,
  mayEdit,
  onOpen,
  ...place
}: RosterRowProps) {
  const stats = statsLine(player);
  const drawRow = (grip?: ReactNode) => (
    <Row
      grip={grip}
      title={playerName(player)}
      titleTone={player.archived ? 'muted' : 'white'}
      tag={<PositionChip position={player.position} />}
      detail={stats}
      leading={<JerseyCircle jersey={player.jersey} />}
      spokenLabel={`${numberAndName(player)}, ${player.position}, ${stats}${player.archived ? ', archived' : ''}`}
      onPress={() => onOpen(player.id)}
      control={player.archived && <RestoreButton player={player} onNumberTaken={onOpen} />}
    />
  );
  return (
    <CardSlice {...place}>
      {mayEdit && !player.archived ? (
        <SwipeToArchive player={player} drawRow={drawRow} />
      ) : (
        drawRow()
      )}
    </CardSlice>
  );
});
