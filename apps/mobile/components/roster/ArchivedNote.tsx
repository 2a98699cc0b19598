import { jerseyTakenMessage, nearestFreeJersey, takenJerseys, type Player } from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';
import { Text } from '../kit';

/** Says what stands between an archived player and the roster. */
export function ArchivedNote({ player }: { player: Player }) {
  const taken = takenJerseys(useSeasonRecords('players', player.seasonId));
  if (!taken.has(player.jersey))
    return <Text tone="muted">Archived: off the roster and out of every line.</Text>;
  const free = nearestFreeJersey(player.jersey, taken);
  const advice =
    free === undefined
      ? 'Every number is in use.'
      : `To restore this player, choose another: ${free} is free.`;
  return <Text tone="amber">{`${jerseyTakenMessage(player.jersey)}. ${advice}`}</Text>;
}
