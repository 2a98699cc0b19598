import { MAX_JERSEY, type Player } from '../schemas/player';

export const jerseyTakenMessage = (jersey: number): string => `Number ${jersey} is already taken`;

/** Archived players hold no number. */
export const takenJerseys = (roster: readonly Player[]): Set<number> =>
  new Set(roster.filter((player) => !player.archived).map((player) => player.jersey));

export const sortByJersey = (players: readonly Player[]): Player[] =>
  [...players].sort((a, b) => a.jersey - b.jersey);

/** The free number closest to `wanted`, the higher of two. It never offers 0, which few leagues allow. */
export function nearestFreeJersey(wanted: number, taken: ReadonlySet<number>): number | undefined {
  for (let distance = 0; distance <= MAX_JERSEY; distance++) {
    const free = [wanted + distance, wanted - distance].find(
      (jersey) => jersey > 0 && jersey <= MAX_JERSEY && !taken.has(jersey),
    );
    if (free) return free;
  }
  return undefined;
}
