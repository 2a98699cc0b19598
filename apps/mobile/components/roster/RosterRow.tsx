import { numberAndName, playerName, statsLine, type Player } from '@hlm/shared';
import { JerseyCircle, PositionChip, Row } from '../kit';
import { CardSlice, type SlicePlace } from './CardSlice';
import { RestoreButton } from './RestoreButton';
import { SwipeToArchive } from './SwipeToArchive';

interface RosterRowProps extends SlicePlace {
  player: Player;
  mayEdit: boolean;
  onOpen: (playerId: string) => void;
}

export function RosterRow({ player, mayEdit, onOpen, ...place }: RosterRowProps) {
  const { wantedJersey, callUp } = player;
  const detail = [
    wantedJersey !== null && `Number ${wantedJersey} was taken`,
    callUp && 'Call-up',
    statsLine(player),
  ]
    .filter(Boolean)
    .join(' · ');
  const row = (
    <Row
      title={playerName(player)}
      titleTone={player.archived ? 'muted' : 'white'}
      tag={<PositionChip position={player.position} />}
      detail={detail}
      detailTone={wantedJersey === null ? undefined : 'amber'}
      leading={<JerseyCircle jersey={player.jersey} />}
      spokenLabel={`${numberAndName(player)}, ${player.position}, ${detail}${player.archived ? ', archived' : ''}`}
      onPress={() => onOpen(player.id)}
      control={player.archived && <RestoreButton player={player} onNumberTaken={onOpen} />}
    />
  );
  return (
    <CardSlice {...place}>
      {mayEdit && !player.archived ? <SwipeToArchive player={player}>{row}</SwipeToArchive> : row}
    </CardSlice>
  );
}
