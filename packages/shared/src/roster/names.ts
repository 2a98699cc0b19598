import type { Player } from '../schemas/player';

type Named = Pick<Player, 'firstName' | 'lastName'>;

export const REMOVED_PLAYER = 'Removed player';

export const playerName = (player: Named | undefined): string =>
  player ? `${player.firstName} ${player.lastName}` : REMOVED_PLAYER;

/** "12 Ana Novak". */
export const numberAndName = (player: (Named & Pick<Player, 'jersey'>) | undefined): string =>
  player ? `${player.jersey} ${playerName(player)}` : REMOVED_PLAYER;

/** "1 shift", "2 shifts". */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** For the rink and the bench: the last name, after an initial if a team-mate shares it. */
export function shortName(player: Player | undefined, roster: readonly Player[]): string {
  if (!player) return 'Removed';
  const isShared = roster.some(
    (other) => other.id !== player.id && !other.archived && other.lastName === player.lastName,
  );
  return isShared ? `${[...player.firstName][0]}. ${player.lastName}` : player.lastName;
}
