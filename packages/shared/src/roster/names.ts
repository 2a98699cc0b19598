import type { Player } from '../schemas/player';

type Named = Pick<Player, 'firstName' | 'lastName'>;

const REMOVED_PLAYER = 'Removed player';

export const playerName = (player: Named | undefined): string =>
  player ? `${player.firstName} ${player.lastName}`.trimStart() : REMOVED_PLAYER;

/** "12 Ana Novak". */
export const numberAndName = (player: (Named & Pick<Player, 'jersey'>) | undefined): string =>
  player ? `${player.jersey} ${playerName(player)}` : REMOVED_PLAYER;

/** A name typed in one field. One word alone is the last name, which the rink and the bench show. */
export function splitCallUpName(name: string): Named {
  const [firstName = '', ...rest] = name.split(' ');
  return rest.length > 0
    ? { firstName, lastName: rest.join(' ') }
    : { firstName: '', lastName: firstName };
}

/** A call-up may have one word for a name. Earlier releases put "Call-up" before it. */
export const hasFullName = ({ firstName }: Named): boolean => !['', 'Call-up'].includes(firstName);

/** "1 shift", "2 shifts". */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Equal for spellings that differ only in case, accents, spaces and punctuation. */
export const looseSpelling = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\p{P}`ʼ]/gu, '')
    .toLowerCase();

/** The first letter, with the marks that belong to it. */
const initialOf = ({ firstName }: Named) => /^.\p{M}*/u.exec(firstName)?.[0].toUpperCase();

/** For the rink and the bench: the last name, and as much more as tells team-mates apart. */
export function shortName(player: Player | undefined, roster: readonly Player[]): string {
  if (!player) return 'Removed';
  const lastName = player.lastName.toLowerCase();
  const sharers = roster.filter(
    (other) =>
      other.id !== player.id && !other.archived && other.lastName.toLowerCase() === lastName,
  );
  if (sharers.length === 0) return player.lastName;
  const initial = initialOf(player);
  return !initial || sharers.some((other) => initialOf(other) === initial)
    ? playerName(player)
    : `${initial}. ${player.lastName}`;
}
